import { describeRule, deviceCodeSchema, parseLocalUrl } from '@homestow/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DiscoveredDevice } from '../../../infrastructure/services/discovery.service';
import { BottomSheet } from '../../components/BottomSheet';
import { FormField } from '../../components/FormField';
import { SubmitButton } from '../../components/SubmitButton';
import { CODE_INPUT_PROPS } from '../../constants/input-props';
import { useOverlay } from '../../hooks/useOverlay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../providers/AppContext';

const manualEntrySchema = z.object({
  codeOrAddress: z
    .string()
    .refine(
      text => parseLocalUrl(text) !== null || deviceCodeSchema.safeParse(text).success,
      describeRule('invalid_format', 'must be a device code or a private IP address'),
    ),
});

interface ManualEntrySheetProps {
  onDeviceFound(device: DiscoveredDevice): void;
}

export function ManualEntrySheet({ onDeviceFound }: ManualEntrySheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { discovery, signIn } = useServices();
  const { closeSheet } = useOverlay();
  const form = useSchemaForm({
    initialValues: { codeOrAddress: '' },
    schema: manualEntrySchema,
    onSubmit: async ({ codeOrAddress }) => {
      const endpoint = parseLocalUrl(codeOrAddress);
      const device = endpoint
        ? await discovery.findDeviceByUrl(endpoint.url)
        : await signIn.findDevice(deviceCodeSchema.parse(codeOrAddress));
      closeSheet();
      onDeviceFound(device);
    },
  });

  return (
    <BottomSheet title={t('discovery.enterByHand')}>
      <FormField
        form={form}
        name="codeOrAddress"
        label={t('discovery.codeOrAddress')}
        hint={t('discovery.codeOrAddressHint')}
        autoFocus
        {...CODE_INPUT_PROPS}
      />
      <SubmitButton form={form} label={t('discovery.connect')} />
    </BottomSheet>
  );
}
