import { MAX_IDS_PER_REQUEST, type Page } from '@homestow/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { readPages, type PageReader } from '../../data/read-pages';
import type { ScreenHeaderProps } from '../components/ScreenHeader';
import { useBackHandler } from './useBackHandler';
import { useIsReadOnly } from './useConnection';
import { useOverlay } from './useOverlay';
import type { Selection } from './useSelection';

/**
 * Returns the header of a screen in selection mode, or null outside it. Android's back button ends
 * the mode. With `readPage`, "Select all" selects the whole list, not only its loaded pages.
 */
export function useSelectionHeader<Item>(
  selection: Selection<Item>,
  readPage?: PageReader<Item>,
): ScreenHeaderProps | null {
  const { t } = useTranslation();
  const { showMessage, showError } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const isFocused = useIsFocused();
  const { isActive, selectedItems, selectItems, endSelection } = selection;
  useBackHandler(isFocused && isActive, endSelection);

  const { mutate, reset, isPending } = useMutation({
    mutationFn: (reader: PageReader<Item>) => readPages(reader, MAX_IDS_PER_REQUEST),
    onError: showError,
  });
  // A list that arrives after the mode has ended must not start it again.
  useEffect(() => reset(), [isActive, reset]);

  function selectList({ items, nextCursor }: Page<Item>): void {
    selectItems(items);
    if (nextCursor) {
      showMessage(t('selection.limitReached', { limit: items.length }));
    }
  }

  if (!isActive) {
    return null;
  }
  return {
    title: t('selection.title', { count: selectedItems.length }),
    leadingAction: { icon: 'close', label: t('selection.cancel'), onPress: endSelection },
    trailingActions: readPage && [
      {
        icon: 'checkbox-multiple-marked-outline',
        label: t('selection.selectAll'),
        isDisabled: isPending || isReadOnly,
        onPress: () => mutate(readPage, { onSuccess: selectList }),
      },
    ],
  };
}
