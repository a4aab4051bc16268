import type { User } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatQuotaText, quotaTextSchema } from '../../../domain/quota-text';
import { BottomSheet } from '../../components/BottomSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccount } from '../../providers/AccountProvider';
import { QuotaField } from './QuotaField';

const quotaFormSchema = z.object({ quota: quotaTextSchema });

export function QuotaSheet({ user }: { user: User }): React.JSX.Element {
  const { t } = useTranslation();
  const { admin } = useAccount();
  const { closeSheet } = useOverlay();
  const form = useSchemaForm({
    initialValues: { quota: formatQuotaText(user.quotaBytes) },
    schema: quotaFormSchema,
    onSubmit: async ({ quota }) => {
      await admin.updateQuota(user.id, quota);
      closeSheet();
    },
  });

  return (
    <BottomSheet title={t('users.quotaTitle', { username: user.username })}>
      <QuotaField form={form} usedBytes={user.usedBytes} autoFocus />
      <SubmitButton form={form} label={t('users.saveQuota')} />
    </BottomSheet>
  );
}
