import type { CastTargetInfo } from '@homestow/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListEmptyState } from '../../../components/ListEmptyState';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SettingsRow } from '../../../components/SettingsRow';
import { SheetRows } from '../../../components/SheetRows';
import { TextButton } from '../../../components/TextButton';
import { ThemedText } from '../../../components/ThemedText';
import { useOverlay } from '../../../hooks/useOverlay';
import { useAccount } from '../../../providers/AccountProvider';
import { ProgressNotice } from '../ProgressNotice';

interface CastSheetProps {
  onSelect(target: CastTargetInfo): void;
}

function TargetList({ onSelect }: CastSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { castTarget } = useAccount();
  const { closeSheet } = useOverlay();
  // A TV that was on during an earlier search may be off now, so no result is kept.
  const query = useQuery({
    queryKey: ['device', 'castTargets'],
    queryFn: () => castTarget.list(),
    persister: undefined,
    gcTime: 0,
  });
  const searchAction = { label: t('cast.searchAgain'), onPress: query.refetch };

  if (query.isFetching) {
    return <ProgressNotice title={t('cast.searching')} />;
  }
  if (!query.isSuccess) {
    return <QueryPlaceholder query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <ListEmptyState
        icon="television-off"
        title={t('cast.emptyTitle')}
        message={t('cast.emptyText')}
        action={searchAction}
      />
    );
  }
  return (
    <>
      <ThemedText color="textSecondary">{t('cast.hint')}</ThemedText>
      <SheetRows>
        {query.data.map(target => (
          <SettingsRow
            key={target.id}
            icon="television"
            title={target.name}
            onPress={() => {
              closeSheet();
              onSelect(target);
            }}
          />
        ))}
      </SheetRows>
      <TextButton {...searchAction} />
    </>
  );
}

export function CastSheet(props: CastSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('cast.title')}>
      <TargetList {...props} />
    </BottomSheet>
  );
}
