import { useEffect } from 'react';
import type { z } from 'zod';
import type { FailureReason } from '../../../../domain/errors';
import { useSchemaForm, type SchemaForm } from '../../../hooks/useSchemaForm';
import { useAccount } from '../../../providers/AccountProvider';

interface DraftFormOptions {
  draftKey: string;
  schema: z.ZodType<{ text: string }>;
  errorTexts?: Partial<Record<FailureReason, string>>;
  sendText(text: string): Promise<void>;
}

/** A form with one text that is kept until it is sent, so closing the form does not lose it. */
export function useDraftForm({
  draftKey,
  sendText,
  ...formOptions
}: DraftFormOptions): SchemaForm<{ text: string }> {
  const { draftTexts } = useAccount().circles;
  const form = useSchemaForm({
    ...formOptions,
    initialValues: { text: draftTexts.get(draftKey) ?? '' },
    onSubmit: async ({ text }) => {
      await sendText(text);
      draftTexts.delete(draftKey);
    },
  });

  const { text } = form.values;
  useEffect(() => {
    draftTexts.set(draftKey, text);
  }, [draftTexts, draftKey, text]);

  return form;
}
