import { useTranslation } from 'react-i18next';
import { quotaTextSchema } from '../../../domain/quota-text';
import { FormField } from '../../components/FormField';
import { CODE_INPUT_PROPS } from '../../constants/input-props';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { formatBytes } from '../../i18n/format';

interface QuotaFieldProps<Values> {
  form: SchemaForm<Values>;
  usedBytes?: number;
  autoFocus?: boolean;
}

/** The form's `quota` field. Its hint shows how the typed text is understood. */
export function QuotaField<Values extends { quota: string }>({
  form,
  usedBytes = 0,
  autoFocus,
}: QuotaFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();

  function getHint(): string {
    const quotaBytes = quotaTextSchema.safeParse(form.values.quota).data;
    if (!quotaBytes) {
      return t('users.quotaHint');
    }
    const sizes = { size: formatBytes(quotaBytes), used: formatBytes(usedBytes) };
    return t(quotaBytes < usedBytes ? 'users.quotaBelowUsage' : 'users.quotaPreview', sizes);
  }

  return (
    <FormField
      form={form}
      name="quota"
      label={t('users.quota')}
      placeholder={t('users.quotaPlaceholder')}
      hint={getHint()}
      autoFocus={autoFocus}
      selectTextOnFocus
      {...CODE_INPUT_PROPS}
    />
  );
}
