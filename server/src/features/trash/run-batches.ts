import type { Transaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';

/** The row limit of one step. */
export const BATCH_ROW_COUNT = 250;
const MAX_STEPS_PER_BATCH = 20;

/** Returns the number of rows that it changed, or null if no work is left. */
export type BatchStep = (transaction: Transaction) => Promise<number | null>;

/** Returns whether work may be left. Small steps share a transaction, since a commit is slow. */
async function runBatch(runStep: BatchStep, transaction: Transaction): Promise<boolean> {
  let rowCount = 0;
  for (let index = 0; index < MAX_STEPS_PER_BATCH && rowCount < BATCH_ROW_COUNT; index++) {
    const changedRowCount = await runStep(transaction);
    if (changedRowCount === null) {
      return false;
    }
    rowCount += changedRowCount;
  }
  return true;
}

/** Repeats `runStep` in short transactions, between which other writers run. Throws at shutdown. */
export async function runBatches(context: ServerContext, runStep: BatchStep): Promise<void> {
  do {
    context.tasks.shutdownSignal.throwIfAborted();
  } while (await context.database.runTransaction(transaction => runBatch(runStep, transaction)));
}
