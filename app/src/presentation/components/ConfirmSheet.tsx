import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../hooks/useOverlay';
import { describeError } from '../i18n/error-text';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { ErrorBanner } from './ErrorBanner';
import { ThemedText } from './ThemedText';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): Promise<unknown>;
}

/** Asks before an action, which is destructive unless `variant` is `primary`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
}: ConfirmSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const confirmation = useMutation({ mutationFn: () => onConfirm() });
  return (
    <BottomSheet title={title}>
      <ThemedText color="textSecondary">{message}</ThemedText>
      {confirmation.isError && <ErrorBanner text={describeError(t, confirmation.error)} />}
      <ActionButton
        variant={variant}
        label={confirmLabel}
        isBusy={confirmation.isPending}
        onPress={() => confirmation.mutate(undefined, { onSuccess: closeSheet })}
      />
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </BottomSheet>
  );
}
