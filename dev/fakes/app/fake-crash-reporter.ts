import type { CrashReport, CrashReporter } from '../../../app/src/domain/adapters/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: CrashReport[] = [];

  recordNonFatal(report: CrashReport): void {
    this.reports.push(report);
  }
}
