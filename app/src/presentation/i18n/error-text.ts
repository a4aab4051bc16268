import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { getFailureReason, type FailureReason } from '../../domain/errors';

export function describeFailure(t: TFunction, reason: FailureReason): string {
  return t(`errors.${reason}`, { defaultValue: t('errors.unexpected') });
}

export function describeError(t: TFunction, error: unknown): string {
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
