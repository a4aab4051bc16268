import type { SchemaForm } from '../hooks/useSchemaForm';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values> extends TextFieldProps {
  form: SchemaForm<Values>;
  name: keyof Values & string;
}

/**
 * A `TextField` that is bound to one value of a `useSchemaForm` form. In a single-line field, Return
 * moves to the next field or, from the last one, submits the form.
 */
export function FormField<Values extends object>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values>): React.JSX.Element {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  const fieldNames = Object.keys(form.initialValues);
  const nextName = fieldNames[fieldNames.indexOf(name) + 1];
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.inputs.get(nextName)?.focus(),
      }
    : { returnKeyType: 'go', onSubmitEditing: () => !form.isSubmitting && form.submitForm() };

  return (
    <TextField
      ref={input => {
        form.inputs.set(name, input);
      }}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
    />
  );
}
