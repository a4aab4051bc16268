import type { FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import type { IconButtonProps } from '../../components/IconButton';
import { ListEmptyState } from '../../components/ListEmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectionBar } from '../../components/SelectionBar';
import { useOverlay } from '../../hooks/useOverlay';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSelection } from '../../hooks/useSelection';
import { useSelectionHeader } from '../../hooks/useSelectionHeader';
import { useAccount } from '../../providers/AccountProvider';
import { MonthSheet } from './MonthSheet';
import { PhotoRoll, type PhotoRollHandle } from './PhotoRoll';

function PhotosEmptyState(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListEmptyState
      icon="image-multiple-outline"
      title={t('photos.emptyTitle')}
      message={t('photos.emptyText')}
      action={{
        label: t('photos.setUpBackup'),
        onPress: () => navigation.navigate('Home', { screen: 'Backup' }),
      }}
    />
  );
}

export function PhotosScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { photos, queryCache } = useAccount();
  const { openSheet } = useOverlay();
  const rollRef = useRef<PhotoRollHandle>(null);
  const selection = useSelection<FileItem>();
  const selectionHeader = useSelectionHeader(selection);
  const monthsQuery = useQuery({
    queryKey: ['files', 'photoMonths'],
    queryFn: () => photos.listMonths(),
  });
  const months = monthsQuery.data ?? [];
  const refreshProps = usePullToRefresh(() => queryCache.invalidateTopic('files'));
  const refreshControl = <RefreshControl {...refreshProps} />;

  const jumpToMonth = (month: string): void => rollRef.current?.scrollToMonth(month);
  const headerActions: IconButtonProps[] = [
    {
      icon: 'calendar-month-outline',
      label: t('photos.jumpToMonth'),
      onPress: () => openSheet(<MonthSheet months={months} onSelect={jumpToMonth} />),
    },
    {
      icon: 'checkbox-marked-circle-outline',
      label: t('photos.select'),
      onPress: () => selection.selectItems([]),
    },
  ];

  return (
    <ScreenLayout
      isTab
      title={t('tabs.Photos')}
      trailingActions={months.length > 0 ? headerActions : []}
      {...selectionHeader}
    >
      {months.length > 0 ? (
        <PhotoRoll
          ref={rollRef}
          months={months}
          selection={selection}
          refreshControl={refreshControl}
        />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          {monthsQuery.data ? <PhotosEmptyState /> : <QueryPlaceholder query={monthsQuery} />}
        </ScrollContent>
      )}
      <SelectionBar selection={selection} />
    </ScreenLayout>
  );
}
