import { DAY_MS, type VerificationStatus } from '@homestow/contract';
import type { BindParameters } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { RequestActivity } from '../../http/request-activity';
import type { ServerContext } from '../../server-context';
import { forEachConcurrently } from '../../storage/for-each-concurrently';
import type { CorruptionService } from '../files/corruption.service';
import { iterateOriginals } from '../files/originals';
import type { ReplicaService } from '../replica/replica.service';
import type { OriginalVerifier, VerificationOutcome } from './original-verifier';

const PASS_INTERVAL_MS = 30 * DAY_MS;
/** After this long, a pass continues on a drive that is never idle. */
const PASS_DEADLINE_MS = 14 * DAY_MS;
/** Bounds the work that a restart repeats. */
const FILES_PER_CHECKPOINT = 500;

interface VerificationStateRow {
  /** The `sequence` of the last verified file of the running pass; null between passes. */
  lastSequence: number | null;
  startedAt: string | null;
  completedAt: string | null;
}

/** Decides when originals are verified. A pass hashes each of them once. */
export class VerificationService {
  constructor(
    private readonly context: ServerContext,
    private readonly verifier: OriginalVerifier,
    private readonly corruptionService: CorruptionService,
    private readonly replicaService: ReplicaService,
    private readonly requestActivity: RequestActivity,
  ) {}

  start(): void {
    const { tasks } = this.context;
    tasks.scheduleTask('verify checksums', '* * * * *', () => this.verifyWhileIdle());
    tasks.scheduleTask('repair originals', '0 4 * * *', () => this.retryRepairs());
  }

  async getStatus(): Promise<VerificationStatus> {
    return {
      lastVerifiedAt: (await this.readState()).completedAt,
      corruptedFileCount: await this.corruptionService.countCorruptedFiles(),
    };
  }

  /** Runs a whole pass now, and reports the outcome of each file to `onOutcome`. */
  async verifyAllOriginals(onOutcome?: (outcome: VerificationOutcome) => void): Promise<void> {
    const startedAt = getTimestamp();
    const replica = await this.replicaService.findConnectedReplica();
    await forEachConcurrently(iterateOriginals(this.context.database), async original => {
      const outcome = await this.verifier.verifyOriginal(original, replica);
      onOutcome?.(outcome);
    });
    await this.updateState({ lastSequence: null, startedAt, completedAt: getTimestamp() });
  }

  /** Starts a pass if one is due, and continues it until a request arrives. */
  async verifyWhileIdle(): Promise<void> {
    const { lastSequence, startedAt } = await this.startPassIfDue();
    const isOverdue = startedAt !== null && startedAt < getTimestamp(-PASS_DEADLINE_MS);
    const canContinue = (): boolean => isOverdue || this.requestActivity.isIdle();
    if (lastSequence === null || !canContinue()) {
      return;
    }
    const replica = await this.replicaService.findConnectedReplica();
    let fileCount = 0;
    for await (const original of iterateOriginals(this.context.database, lastSequence)) {
      await this.verifier.verifyOriginal(original, replica);
      const isInterrupted = !canContinue();
      if (isInterrupted || ++fileCount % FILES_PER_CHECKPOINT === 0) {
        await this.updateState({ lastSequence: original.sequence });
      }
      if (isInterrupted) {
        return;
      }
    }
    await this.updateState({ lastSequence: null, completedAt: getTimestamp() });
  }

  /** The replica may have been unplugged when the corruption was found. */
  async retryRepairs(): Promise<void> {
    for (const original of await this.corruptionService.listCorruptedOriginals()) {
      const replica = await this.replicaService.findConnectedReplica();
      await this.verifier.verifyOriginal(original, replica);
    }
  }

  private async startPassIfDue(): Promise<VerificationStateRow> {
    const { lastSequence, startedAt } = await this.readState();
    // The absolute value also ends the wait after a clock that ran ahead was corrected.
    const isDue = !startedAt || Math.abs(Date.now() - Date.parse(startedAt)) >= PASS_INTERVAL_MS;
    if (lastSequence === null && isDue) {
      await this.updateState({ lastSequence: 0, startedAt: getTimestamp() });
    }
    return this.readState();
  }

  private async readState(): Promise<VerificationStateRow> {
    const state = await this.context.database.selectRow<VerificationStateRow>(
      'SELECT * FROM verification_state',
    );
    return state ?? { lastSequence: null, startedAt: null, completedAt: null };
  }

  private async updateState(values: Partial<VerificationStateRow> & BindParameters): Promise<void> {
    const { database } = this.context;
    const assignments = Object.keys(values).map(column => `${column} = $${column}`);
    await database.commitStatement(
      `UPDATE verification_state SET ${assignments.join(', ')}`,
      values,
    );
  }
}
