import type { BackupRecord, BackupRecordGroup, HashedRecord } from '../../../domain/backup-record';
import type { PauseReason } from '../../../domain/backup-state';
import { AssetReader } from './asset-reader';
import type { BackupContext } from './backup-context';
import { HashChecker } from './hash-checker';
import { RecordUploader } from './record-uploader';
import { TransferGuard } from './transfer-guard';

/**
 * Each phase also takes the records of those before it. A long video cannot use up a background
 * task while photos wait, and an asset that failed before cannot block one that has not.
 */
const PHASES = ['photos', 'videos', 'retries'] as const;
type Phase = (typeof PHASES)[number];

/** One pass over the queue: hash, check with the drive, upload. */
export class TransferRun {
  private readonly guard: TransferGuard;
  private readonly hashChecker: HashChecker;
  private readonly uploader: RecordUploader;
  /** A run takes each record at most once. */
  private readonly takenAssetIds = new Set<string>();

  constructor(
    private readonly context: BackupContext,
    signal: AbortSignal,
  ) {
    this.guard = new TransferGuard(context, signal);
    const assetReader = new AssetReader(context, this.guard);
    this.hashChecker = new HashChecker(context, this.guard, assetReader);
    this.uploader = new RecordUploader(context, this.guard, assetReader);
  }

  /** Resolves to the reason why work remains, or to null. */
  async execute(): Promise<PauseReason | null> {
    const hasDueRecord = !this.iterateDueRecords('retries').next().done;
    if (hasDueRecord || this.hashChecker.isVerificationDue()) {
      await this.verifyAndUpload().catch(error => this.guard.pauseForError(error));
    }
    // The daily verification waits for Wi-Fi silently, since no photo is waiting with it.
    const { pauseReason } = this.guard;
    return !hasDueRecord && pauseReason === 'waiting_for_wifi' ? null : pauseReason;
  }

  private async verifyAndUpload(): Promise<void> {
    await this.guard.assertNetworkAllowed();
    if (!(await this.guard.probeDevice())) {
      this.guard.pause('unreachable');
      return;
    }
    this.context.store.setState({ pauseReason: null });
    if (this.hashChecker.isVerificationDue()) {
      await this.hashChecker.verifyFinishedRecords();
    }
    for (const phase of PHASES) {
      await this.runPhase(phase);
    }
  }

  /** Hashes the next batch while the current one uploads. */
  private async runPhase(phase: Phase): Promise<void> {
    const prepareBatch = (): Promise<HashedRecord[] | null> =>
      this.hashChecker.prepareBatch(this.takeDueRecords(phase)).catch(error => {
        this.guard.pauseForError(error);
        return null;
      });

    let batch = await prepareBatch();
    while (batch) {
      const [nextBatch] = await Promise.all([prepareBatch(), this.uploader.uploadBatch(batch)]);
      // A scan may have queued records during the upload.
      batch = nextBatch ?? (await prepareBatch());
    }
  }

  private *takeDueRecords(phase: Phase): Generator<BackupRecord> {
    for (const record of this.iterateDueRecords(phase)) {
      if (this.guard.signal.aborted) {
        return;
      }
      if (!this.takenAssetIds.has(record.localAssetId)) {
        this.takenAssetIds.add(record.localAssetId);
        yield record;
      }
    }
  }

  private *iterateDueRecords(phase: Phase): Generator<BackupRecord> {
    const groups: BackupRecordGroup[] = phase === 'retries' ? ['queued', 'retrying'] : ['queued'];
    const nowMs = Date.now();
    for (const record of this.context.queue.iterateRecords(...groups)) {
      if (record.retryAtMs <= nowMs && !(record.isVideo && phase === 'photos')) {
        yield record;
      }
    }
  }
}
