import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../providers/AppContext';

export function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { session } = useServices();
  const { openSheet } = useOverlay();

  function confirmSignOut(): void {
    openSheet(
      <ConfirmSheet
        title={t('me.signOutTitle')}
        message={t('me.signOutText')}
        confirmLabel={t('me.signOut')}
        onConfirm={() => session.signOut()}
      />,
    );
  }

  return (
    <SettingsRow icon="logout" tone="danger" title={t('me.signOut')} onPress={confirmSignOut} />
  );
}
