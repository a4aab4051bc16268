import type { SchemaForm } from '../hooks/useSchemaForm';
import { ActionButton } from './ActionButton';
import { ErrorBanner } from './ErrorBanner';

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
      {form.submitError !== undefined && <ErrorBanner text={form.submitError} />}
      <ActionButton
        label={label}
        isBusy={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
