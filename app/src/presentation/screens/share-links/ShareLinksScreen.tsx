import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListEmptyState } from '../../components/ListEmptyState';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SPACE } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AccountScreenProps } from '../../navigation/route-params';
import { useAccount } from '../../providers/AccountProvider';
import { ShareLinkCard } from './ShareLinkCard';

export function ShareLinksScreen({
  navigation,
}: AccountScreenProps<'ShareLinks'>): React.JSX.Element {
  const { t } = useTranslation();
  const { shareLinks } = useAccount();
  const linksQuery = usePagedQuery(['shareLinks'], cursor => shareLinks.listLinks(cursor));

  return (
    <ScreenLayout title={t('shareLinks.title')}>
      <PagedList
        query={linksQuery}
        renderItem={({ item }) => <ShareLinkCard link={item} />}
        contentContainerStyle={styles.list}
        emptyContent={
          <ListEmptyState
            icon="link-variant"
            title={t('shareLinks.emptyTitle')}
            message={t('shareLinks.emptyText')}
            action={{
              label: t('shareLinks.openFiles'),
              onPress: () => navigation.popTo('Home', { screen: 'Files' }),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACE.sm } });
