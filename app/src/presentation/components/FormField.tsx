import type { SchemaForm } from '../hooks/useSchemaForm';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values> extends TextFieldProps {
  form: SchemaForm<Values>;
  name: keyof Values & string;
}

/** A `TextField` that is bound to one value of a `useSchemaForm` form. */
export function FormField<Values>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values>): React.JSX.Element {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
    />
  );
}
