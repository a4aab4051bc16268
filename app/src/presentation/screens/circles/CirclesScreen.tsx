import { useTranslation } from 'react-i18next';
import { ListEmptyState } from '../../components/ListEmptyState';
import { ScreenLayout } from '../../components/ScreenLayout';

export function CirclesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenLayout isTab title={t('tabs.Circles')}>
      <ListEmptyState
        icon="account-group-outline"
        title={t('circles.emptyTitle')}
        message={t('circles.emptyText')}
      />
    </ScreenLayout>
  );
}
