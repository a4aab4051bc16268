import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { TextButton } from '../../components/TextButton';
import { ThemedText } from '../../components/ThemedText';
import { useOverlay } from '../../hooks/useOverlay';

export function ForgotPasswordButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();

  function showInstructions(): void {
    Keyboard.dismiss();
    openSheet(
      <BottomSheet title={t('signIn.forgotPassword')}>
        <ThemedText color="textSecondary">{t('signIn.forgotPasswordText')}</ThemedText>
        <ThemedText selectable variant="bodyStrong">
          {t('signIn.resetCommand')}
        </ThemedText>
      </BottomSheet>,
    );
  }

  return <TextButton label={t('signIn.forgotPassword')} onPress={showInstructions} />;
}
