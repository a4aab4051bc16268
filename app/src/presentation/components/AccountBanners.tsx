import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../hooks/useConnection';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { HealthBanner } from './HealthBanner';
import { NoticeBanner } from './NoticeBanner';

/** The conditions that need the user's action, shown on every tab until they are resolved. */
export function AccountBanners(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser().data;
  const isReadOnly = useIsReadOnly();
  return (
    <>
      {user?.role === 'owner' && <HealthBanner />}
      {user?.hasInitialPassword && !isReadOnly && (
        <NoticeBanner
          isFullWidth
          tone="warning"
          icon="key-outline"
          title={t('password.promptTitle')}
          message={t(`password.promptText.${user.role}`)}
          action={{
            label: t('password.promptAction'),
            onPress: () => navigation.navigate('ChangePassword'),
          }}
        />
      )}
    </>
  );
}
