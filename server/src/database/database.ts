import { Mutex } from 'async-mutex';
import { QueryTypes, Sequelize, Transaction, type Model, type ModelStatic } from 'sequelize';
import sqlite3 from 'sqlite3';

/** The Sequelize model of a table whose rows have the type `Row`. */
export type TableModel<Row extends object> = ModelStatic<Model<Row>>;

/** Values of a statement's `$name` parameters. An array is bound as JSON, for `json_each`. */
export type BindParameters = Record<string, string | number | null | readonly unknown[]>;

function encodeParameters(parameters: BindParameters): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      Array.isArray(value) ? JSON.stringify(value) : value,
    ]),
  );
}

/**
 * Sequelize inlines the values of a model's `where` option and of `bulkCreate` into the SQL and
 * scans the result for `$`. Use those only with ids that were read from the database or validated
 * as UUIDs. Filter by any other value with the bind parameters of this class.
 */
export class Database {
  readonly sequelize: Sequelize;
  private readonly writeMutex = new Mutex();

  constructor(databasePath: string, { mustExist = false }: { mustExist?: boolean } = {}) {
    this.sequelize = new Sequelize({
      dialect: 'sqlite',
      storage: databasePath,
      dialectOptions: mustExist ? { mode: sqlite3.OPEN_READWRITE } : {},
      logging: false,
      define: { timestamps: false },
      transactionType: Transaction.TYPES.IMMEDIATE,
      // The CLI is a second writer. The driver waits 1 s for SQLite's lock on each attempt.
      retry: { match: [/SQLITE_BUSY/], max: 30 },
    });
    // After a failed COMMIT or ROLLBACK, Sequelize destroys the connection through a pool that its
    // SQLite dialect does not use. The connection would stay open and could keep the write lock.
    const { connectionManager } = this.sequelize;
    connectionManager.destroyConnection = async connection =>
      connectionManager.releaseConnection(connection);
  }

  /** If this fails, do not call `close`: it never resolves for a file that did not open. */
  async connect(): Promise<void> {
    await this.sequelize.connectionManager.getConnection({ type: 'read' });
  }

  selectRows<Row extends object>(
    sql: string,
    parameters: BindParameters = {},
    transaction?: Transaction,
  ): Promise<Row[]> {
    const bind = encodeParameters(parameters);
    return this.sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind, transaction });
  }

  /**
   * Selects the columns `columnNames` from the rows of `sql`, in their order. For a page of wide
   * rows: the driver converts each value with a call of its own, which takes four times as long as
   * parsing one JSON text.
   */
  async selectColumns<Row extends object>(
    columnNames: readonly (keyof Row & string)[],
    sql: string,
    parameters: BindParameters,
  ): Promise<Row[]> {
    const members = columnNames.map(name => `'${name}', ${name}`).join(', ');
    const result = await this.selectRow<{ json: string }>(
      `SELECT json_group_array(json_object(${members})) AS json FROM (${sql})`,
      parameters,
    );
    return JSON.parse(result?.json ?? '[]');
  }

  async selectRow<Row extends object>(
    sql: string,
    parameters: BindParameters = {},
    transaction?: Transaction,
  ): Promise<Row | undefined> {
    const [row] = await this.selectRows<Row>(sql, parameters, transaction);
    return row;
  }

  /** Returns the only column of the first row, such as a COUNT or a SUM; NULL becomes 0. */
  async selectNumber(
    sql: string,
    parameters: BindParameters = {},
    transaction?: Transaction,
  ): Promise<number> {
    const row = await this.selectRow<Record<string, number | null>>(sql, parameters, transaction);
    return Object.values(row ?? {})[0] ?? 0;
  }

  /** Runs an INSERT, UPDATE or DELETE and returns the number of changed rows. */
  executeStatement(
    sql: string,
    parameters: BindParameters,
    transaction: Transaction,
  ): Promise<number> {
    const bind = encodeParameters(parameters);
    return this.sequelize.query(sql, { type: QueryTypes.BULKUPDATE, bind, transaction });
  }

  /** The same in a transaction of its own. */
  commitStatement(sql: string, parameters: BindParameters): Promise<number> {
    return this.runTransaction(transaction => this.executeStatement(sql, parameters, transaction));
  }

  /**
   * Runs `operation` in a transaction and resolves once the commit is on disk. Every write goes
   * through here, one at a time: concurrent SQLite writers exhaust the libuv thread pool. Calls do
   * not nest, and `operation` must not transfer or convert a file.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.writeMutex.runExclusive(() => this.sequelize.transaction(operation));
  }

  async close(): Promise<void> {
    await this.writeMutex.runExclusive(() => this.sequelize.close());
  }
}
