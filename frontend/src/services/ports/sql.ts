export type SqlValue = string | number | null;

export interface Sql {
  /** Runs a script of one or more statements, with no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  transaction(work: () => Promise<void>): Promise<void>;
}
