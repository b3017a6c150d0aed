import type { SqlConnection, SqlValue } from './database.types';

/** Runs a query that always yields one row, such as an aggregate. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  if (row === undefined) throw new Error(`Query returned no row: sql=${sql}`);
  return row;
}
