import { createCircleSchema, type Circle } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { SubmitButton } from '../../components/SubmitButton';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAccount } from '../../providers/AccountProvider';

const circleFormSchema = z.object({ circleName: createCircleSchema.shape.name });

interface CreateCircleSheetProps {
  onCreated(circle: Circle): void;
}

export function CreateCircleSheet({ onCreated }: CreateCircleSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { circles } = useAccount();
  const { closeSheet } = useOverlay();
  const form = useSchemaForm({
    initialValues: { circleName: '' },
    schema: circleFormSchema,
    onSubmit: async ({ circleName }) => {
      const circle = await circles.createCircle(circleName);
      closeSheet();
      onCreated(circle);
    },
  });

  return (
    <BottomSheet title={t('circles.create')}>
      <FormField
        form={form}
        name="circleName"
        label={t('circles.name')}
        placeholder={t('circles.namePlaceholder')}
        autoFocus
      />
      <SubmitButton form={form} label={t('circles.createSubmit')} />
    </BottomSheet>
  );
}
