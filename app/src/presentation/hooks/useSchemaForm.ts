import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeError, describeIssue } from '../i18n/error-text';

interface SchemaFormOptions<Values, Output> {
  initialValues: Values;
  /** Built from the contract's schemas, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  onSubmit(output: Output): Promise<unknown>;
}

export interface SchemaForm<Values> extends FormikProps<Values> {
  /** The text for the error that the last `onSubmit` threw. */
  submitError?: string;
}

export function useSchemaForm<Values extends Record<string, string>, Output>({
  initialValues,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values> {
  const { t } = useTranslation();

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
        setStatus(describeError(t, error));
      }
    },
  });

  return { ...formik, submitError: formik.status };
}
