import { Semaphore } from 'async-mutex';
import type { Sequelize } from 'sequelize';

/**
 * A connection runs one statement at a time, so with only one, a listing would wait for every
 * earlier read. Sequelize's own pool does not apply to SQLite.
 */
export class ReadPool {
  private readonly semaphore: Semaphore;
  /** A stack, so that the connection with the warmest page cache is used first. */
  private readonly idleConnections: Sequelize[];

  constructor(connections: Sequelize[]) {
    this.semaphore = new Semaphore(connections.length);
    this.idleConnections = [...connections];
  }

  runOperation<Result>(operation: (connection: Sequelize) => Promise<Result>): Promise<Result> {
    return this.semaphore.runExclusive(() => {
      const connection = this.idleConnections.pop() as Sequelize;
      return operation(connection).finally(() => this.idleConnections.push(connection));
    });
  }
}
