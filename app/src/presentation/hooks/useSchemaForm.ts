import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { getFailureReason, type FailureReason } from '../../domain/errors';
import { describeError, describeIssue } from '../i18n/error-text';
import { useReportError } from './useReportError';

interface SchemaFormOptions<Values, Output> {
  /** In the order in which the Return key moves through the fields. */
  initialValues: Values;
  /** Built from the contract's schemas, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  /** Replaces the general text of an error, where this form has a more exact one. */
  errorTexts?: Partial<Record<FailureReason, string>>;
  onSubmit(output: Output): Promise<unknown>;
}

export interface SchemaForm<Values> extends FormikProps<Values> {
  /** The text for the error that the last `onSubmit` threw. */
  submitError?: string;
  /** The mounted inputs, by field name. */
  inputs: Map<string, TextInput | null>;
}

export function useSchemaForm<Values extends Record<string, string>, Output>({
  initialValues,
  schema,
  errorTexts,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const { t } = useTranslation();
  const reportError = useReportError();
  const [inputs] = useState(() => new Map<string, TextInput | null>());

  const formik = useFormik<Values>({
    initialValues,
    validate: values => {
      const errors: Record<string, string> = {};
      for (const issue of schema.safeParse(values).error?.issues ?? []) {
        errors[String(issue.path[0])] ??= describeIssue(t, issue);
      }
      return errors as FormikErrors<Values>;
    },
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        reportError(error);
        setStatus(errorTexts?.[getFailureReason(error)] ?? describeError(t, error));
      }
    },
  });

  return { ...formik, submitError: formik.status, inputs };
}
