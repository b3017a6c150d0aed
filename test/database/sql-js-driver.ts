import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';

import type { DatabaseDriver, SqlConnection, SqlValue } from '@/services/database/database.types';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM)\b/i;

type StatementListener = (sql: string, parameters: SqlValue[]) => void;

/**
 * One in-memory database file. Calling `connect` while a connection is open simulates a kill and a
 * relaunch: the old connection loses its uncommitted writes and rejects further statements.
 */
export interface SqlJsDriver extends DatabaseDriver {
  /** While true, every statement that writes rejects, as on a full disk. */
  setWritesFailing(isFailing: boolean): void;
  /** Calls `listener` before each statement; if it throws, the statement rejects. */
  setStatementListener(listener: StatementListener | null): void;
  isConnected(): boolean;
  /** Closes the connection and returns the bytes of the file. */
  exportFile(): Buffer;
}

/** Instantiates synchronously, so that loading needs no I/O callback under fake timers. */
function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({
    instantiateWasm(imports, onInstantiated) {
      const wasmBytes = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      const instance = new WebAssembly.Instance(new WebAssembly.Module(wasmBytes), imports);
      onInstantiated(instance);
      return instance.exports;
    },
  });
}

function selectRows<Row>(sqlite: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Closes `sqlite` and returns its committed contents. */
function exportAndClose(sqlite: SqlJsDatabase): Uint8Array {
  // The savepoint opens a transaction if none is active, so that ROLLBACK is always valid.
  sqlite.run('SAVEPOINT closing; ROLLBACK');
  const fileBytes = sqlite.export();
  sqlite.close();
  return fileBytes;
}

export function createSqlJsDriver(): SqlJsDriver {
  let fileBytes: Uint8Array | null = null;
  let openSqlite: SqlJsDatabase | null = null;
  let areWritesFailing = false;
  let statementListener: StatementListener | null = null;

  function closeFile(): void {
    if (openSqlite) fileBytes = exportAndClose(openSqlite);
    openSqlite = null;
  }

  function createConnection(sqlite: SqlJsDatabase): SqlConnection {
    function checkStatement(sql: string, parameters: SqlValue[]): void {
      if (sqlite !== openSqlite) throw new Error(`Connection is closed: sql=${sql}`);
      statementListener?.(sql, parameters);
      if (areWritesFailing && WRITE_STATEMENT.test(sql)) {
        throw new Error('database or disk is full');
      }
    }

    return {
      async execAsync(sql) {
        checkStatement(sql, []);
        sqlite.run(sql);
      },
      async runAsync(sql, parameters) {
        checkStatement(sql, parameters);
        sqlite.run(sql, parameters);
        return { changes: sqlite.getRowsModified() };
      },
      async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
        checkStatement(sql, parameters);
        return selectRows<Row>(sqlite, sql, parameters);
      },
      async closeAsync() {
        if (sqlite === openSqlite) closeFile();
      },
    };
  }

  return {
    async connect() {
      const { Database } = await loadSqlJs();
      closeFile();
      openSqlite = new Database(fileBytes);
      return createConnection(openSqlite);
    },
    createUuid: randomUUID,
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
    isConnected: () => openSqlite !== null,
    exportFile() {
      closeFile();
      return Buffer.from(fileBytes ?? []);
    },
  };
}
