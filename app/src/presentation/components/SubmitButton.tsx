import type { SchemaForm } from '../hooks/useSchemaForm';
import { ActionButton } from './ActionButton';
import { NoticeBanner } from './NoticeBanner';

interface SubmitButtonProps<Values> {
  form: SchemaForm<Values>;
  label: string;
  isDisabled?: boolean;
}

/** Submits a `useSchemaForm` form, and shows the error of a failed submission above the button. */
export function SubmitButton<Values>({
  form,
  label,
  isDisabled,
}: SubmitButtonProps<Values>): React.JSX.Element {
  return (
    <>
      {form.submitError !== undefined && (
        <NoticeBanner tone="danger" icon="alert-circle-outline" title={form.submitError} />
      )}
      <ActionButton
        label={label}
        isBusy={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
