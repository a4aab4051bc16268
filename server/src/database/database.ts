import { SECOND_MS } from '@homestow/contract';
import { QueryTypes, Sequelize } from 'sequelize';
import sqlite3 from 'sqlite3';
import { ReadPool } from './read-pool';
import { Transaction } from './transaction';
import { WriteQueue } from './write-queue';

/** With the write connection, as many as libuv's thread pool can run at once. */
const READ_CONNECTION_COUNT = 3;
/** A statement waits at least this long for the lock of the other process: the server or the CLI. */
const LOCK_TIMEOUT_MS = 30 * SECOND_MS;
/** In a longer attempt SQLite polls too rarely to find the gaps between an import's commits. */
const LOCK_ATTEMPT_MS = 5;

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

/** Outside `sequelize.transaction()`, a Sequelize instance has exactly one SQLite connection. */
function createConnection(databasePath: string, mustExist: boolean): Sequelize {
  return new Sequelize({
    dialect: 'sqlite',
    storage: databasePath,
    dialectOptions: mustExist ? { mode: sqlite3.OPEN_READWRITE } : {},
    logging: false,
    define: { timestamps: false },
    retry: { match: [/SQLITE_BUSY/], max: LOCK_TIMEOUT_MS / LOCK_ATTEMPT_MS, backoffBase: 0 },
  });
}

/** Reads outside a transaction have their own connections, so they see only committed changes. */
export class Database {
  /** Models are defined on this instance, and are written only through a `Transaction`. */
  readonly writeConnection: Sequelize;
  private readonly connections: Set<Sequelize>;
  private readonly readPool: ReadPool;
  private readonly writeQueue: WriteQueue;

  constructor(databasePath: string, { mustExist = false }: { mustExist?: boolean } = {}) {
    this.writeConnection = createConnection(databasePath, mustExist);
    // A second connection to `:memory:` would be another database.
    const readConnections =
      databasePath === ':memory:'
        ? [this.writeConnection]
        : Array.from({ length: READ_CONNECTION_COUNT }, () => createConnection(databasePath, true));
    this.connections = new Set([this.writeConnection, ...readConnections]);
    this.readPool = new ReadPool(readConnections);
    this.writeQueue = new WriteQueue(this.writeConnection);
  }

  /** If this fails, do not call `close`: it never resolves for a file that did not open. */
  async connect(): Promise<void> {
    for (const connection of this.connections) {
      await connection.query(`PRAGMA busy_timeout = ${LOCK_ATTEMPT_MS}`);
    }
  }

  selectRows<Row extends object>(
    sql: string,
    parameters: BindParameters = {},
    transaction?: Transaction,
  ): Promise<Row[]> {
    const options = { type: QueryTypes.SELECT, bind: encodeParameters(parameters) } as const;
    if (!transaction) {
      return this.readPool.runOperation(connection => connection.query<Row>(sql, options));
    }
    transaction.assertActive();
    return this.writeConnection.query<Row>(sql, options);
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
    const result = await this.selectRow<{ json: string }>(
      `SELECT json_group_array(json_array(${columnNames.join()})) AS json FROM (${sql})`,
      parameters,
    );
    const valueLists: unknown[][] = JSON.parse(result?.json ?? '[]');
    return valueLists.map(values => {
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      return row as Row;
    });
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
    transaction.assertActive();
    const bind = encodeParameters(parameters);
    return this.writeConnection.query(sql, { type: QueryTypes.BULKUPDATE, bind });
  }

  /** The same in a transaction of its own. */
  commitStatement(sql: string, parameters: BindParameters): Promise<number> {
    return this.runTransaction(transaction => this.executeStatement(sql, parameters, transaction));
  }

  /**
   * Runs `operation` atomically and resolves once the commit is on disk. Every write goes through
   * here, one at a time: concurrent SQLite writers exhaust the libuv thread pool. Calls do not
   * nest, and `operation` must not transfer or convert a file. A read that is not given
   * `transaction` can miss the changes of the preceding operation.
   */
  async runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const transaction = new Transaction();
    const result = await this.writeQueue.runOperation(() =>
      operation(transaction).finally(() => transaction.deactivate()),
    );
    transaction.runCommitCallbacks();
    return result;
  }

  async close(): Promise<void> {
    await this.writeQueue.waitUntilIdle();
    for (const connection of this.connections) {
      await connection.close();
    }
  }
}
