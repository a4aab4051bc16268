import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ThemedText } from '../../components/ThemedText';
import { useOverlay } from '../../hooks/useOverlay';

export function HomeOnlySheet({ onConfirm }: { onConfirm(): void }): React.JSX.Element {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  return (
    <BottomSheet title={t('shareLinks.homeOnlyTitle')}>
      <ThemedText color="textSecondary">{t('shareLinks.homeOnlyText')}</ThemedText>
      <ActionButton
        icon="link-variant"
        label={t('shareLinks.shareAnyway')}
        onPress={() => {
          closeSheet();
          onConfirm();
        }}
      />
    </BottomSheet>
  );
}
