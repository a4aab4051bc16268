import type { CreationAttributes, Model, ModelStatic, WhereOptions } from 'sequelize';

/** The Sequelize model of a table whose rows have the type `Row`. */
export type TableModel<Row extends object> = ModelStatic<Model<Row>>;

/** The schema enforces the constraints, and no model has a hook. */
const MODEL_OPTIONS = { validate: false, hooks: false };

/**
 * A handle to the write connection, valid until the `operation` of `Database.runTransaction` settles.
 *
 * Sequelize inlines the values of `where` into the SQL and scans the result for `$`. Pass only ids
 * that were read from the database or validated as UUIDs, and use `Database.executeStatement` to
 * filter by any other value.
 */
export class Transaction {
  private readonly commitCallbacks: (() => void)[] = [];
  private isActive = true;

  async insertRow<Row extends object>(
    model: TableModel<Row>,
    row: CreationAttributes<Model<Row>>,
  ): Promise<void> {
    this.assertActive();
    await model.create(row, MODEL_OPTIONS);
  }

  async updateRows<Row extends object>(
    model: TableModel<Row>,
    where: WhereOptions<Row>,
    values: Partial<Row>,
  ): Promise<void> {
    this.assertActive();
    await model.update(values, { where, ...MODEL_OPTIONS });
  }

  async deleteRows<Row extends object>(
    model: TableModel<Row>,
    where: WhereOptions<Row>,
  ): Promise<void> {
    this.assertActive();
    await model.destroy({ where, ...MODEL_OPTIONS });
  }

  /** `callback` runs only if the changes are stored. */
  afterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  /** A late statement would become part of another caller's transaction. */
  assertActive(): void {
    if (!this.isActive) {
      throw new Error('transaction was used after its operation had settled');
    }
  }

  deactivate(): void {
    this.isActive = false;
  }

  runCommitCallbacks(): void {
    this.commitCallbacks.forEach(callback => callback());
  }
}
