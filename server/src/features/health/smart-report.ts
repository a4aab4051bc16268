import { z } from 'zod';
import type { DiskHealth } from './disk-health-reader';

/** No error sets bits 0 and 1 together, so smartctl(8) suggests this value for standby. */
export const STANDBY_EXIT_CODE = 3;

/** Bit 3: the disk reports failure. Bit 4: a prefailure attribute is at its threshold. */
const FAILED_EXIT_BITS = [3, 4];
/** Bit 5: an attribute was at its threshold. Bits 6 and 7: a log holds errors. */
const WARNING_EXIT_BITS = [5, 6, 7];

/** Reallocated sectors, uncorrectable errors, pending sectors and offline uncorrectable sectors. */
const SECTOR_ERROR_ATTRIBUTE_IDS = [5, 187, 197, 198];

const smartReportSchema = z.object({
  smart_status: z.object({ passed: z.boolean() }),
  ata_smart_attributes: z
    .object({ table: z.array(z.object({ id: z.number(), raw: z.object({ value: z.number() }) })) })
    .default({ table: [] }),
  nvme_smart_health_information_log: z
    .object({ critical_warning: z.number(), media_errors: z.number() })
    .default({ critical_warning: 0, media_errors: 0 }),
});

function hasAnyBit(value: number, bitIndexes: number[]): boolean {
  return bitIndexes.some(bitIndex => Math.floor(value / 2 ** bitIndex) % 2 === 1);
}

/** Interprets `smartctl --json`, which prints a report with most of its nonzero exit codes. */
export function interpretSmartReport(exitCode: number, output: unknown): DiskHealth {
  const report = smartReportSchema.safeParse(output).data;
  if (!report) {
    return exitCode === STANDBY_EXIT_CODE ? 'standby' : 'unreadable';
  }
  if (!report.smart_status.passed || hasAnyBit(exitCode, FAILED_EXIT_BITS)) {
    return 'failed';
  }
  const hasSectorErrors = report.ata_smart_attributes.table.some(
    ({ id, raw }) => SECTOR_ERROR_ATTRIBUTE_IDS.includes(id) && raw.value > 0,
  );
  const nvmeLog = report.nvme_smart_health_information_log;
  const hasNvmeErrors = nvmeLog.critical_warning > 0 || nvmeLog.media_errors > 0;
  return hasSectorErrors || hasNvmeErrors || hasAnyBit(exitCode, WARNING_EXIT_BITS)
    ? 'warning'
    : 'ok';
}
