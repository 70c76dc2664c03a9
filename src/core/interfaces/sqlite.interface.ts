export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** One connection. Calls run in the order in which they are made. */
export interface SqlDriver {
  /** Returns each row as an array of column values. */
  executeQuery(statement: SqlStatement): Promise<unknown[][]>;
  /** Executes write statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  closeConnection(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqlDriver>;
  /** The database must be closed. */
  deleteDatabase(name: string): Promise<void>;
}
