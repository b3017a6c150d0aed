import type { FakeServices } from '@/test/fakes';

/** Makes every statement reject until the returned function is called. */
export function failStatements({ databaseDriver }: FakeServices): () => void {
  databaseDriver.setStatementListener(() => {
    throw new Error('disk I/O error');
  });
  return () => databaseDriver.setStatementListener(null);
}

/** On later connections, delays each query or script that matches `sqlPattern` by `delayMs`. */
export function delayStatements(
  { databaseDriver }: FakeServices,
  sqlPattern: RegExp,
  delayMs: number,
): void {
  const { connect } = databaseDriver;

  async function waitIfMatching(sql: string): Promise<void> {
    if (sqlPattern.test(sql)) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  databaseDriver.connect = async () => {
    const connection = await connect();
    return {
      ...connection,
      async execAsync(sql) {
        await waitIfMatching(sql);
        return connection.execAsync(sql);
      },
      async getAllAsync(sql, parameters) {
        await waitIfMatching(sql);
        return connection.getAllAsync(sql, parameters);
      },
    };
  };
}
