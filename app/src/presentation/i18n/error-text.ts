import { LOCKOUT_DURATION_MS, MINUTE_MS } from '@homestow/contract';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { getFailureReason, isApiError, type FailureReason } from '../../domain/errors';
import { formatTime } from './format';

export function describeFailure(t: TFunction, reason: FailureReason): string {
  return t(`errors.${reason}`, { defaultValue: t('errors.unexpected') });
}

/** The remaining time is bounded, because the drive's clock can differ from the phone's. */
function describeLockout(t: TFunction, retryAt: string): string {
  const remainingMs = Math.min(Math.max(Date.parse(retryAt) - Date.now(), 1), LOCKOUT_DURATION_MS);
  const retryMinute = new Date(Math.ceil((Date.now() + remainingMs) / MINUTE_MS) * MINUTE_MS);
  return t('errors.account_locked', {
    count: Math.ceil(remainingMs / MINUTE_MS),
    time: formatTime(retryMinute.toISOString()),
  });
}

export function describeError(t: TFunction, error: unknown): string {
  if (isApiError(error, 'account_locked') && error.details.retryAt) {
    return describeLockout(t, error.details.retryAt);
  }
  return describeFailure(t, getFailureReason(error));
}

/** Returns the text `validation.<field>.<reason>`, where the reason is a refinement's or zod's. */
export function describeIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  const reason = issue.code === 'custom' ? issue.params?.reason : issue.code;
  return t(`validation.${String(issue.path[0])}.${reason}`, {
    defaultValue: t('validation.invalid'),
    minimum: 'minimum' in issue ? issue.minimum : undefined,
    maximum: 'maximum' in issue ? issue.maximum : undefined,
  });
}
