export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseDriver {
  connect(): Promise<SqlConnection>;
  createUuid(): string;
}

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task that awaits another task deadlocks. */
export interface Database {
  withConnection<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits if `task` resolves and rolls back if it rejects. */
  withTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  createUuid(): string;
  /** Closes the connection after the queued tasks. */
  close(): Promise<void>;
}
