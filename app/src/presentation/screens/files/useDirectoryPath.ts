import type { FileAncestor } from '@homestow/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../domain/errors';
import { useFileDetails } from '../../hooks/useFiles';
import { useOverlay } from '../../hooks/useOverlay';

/**
 * Returns the path down to `directory`, which is only the directory itself until it is loaded.
 * Leaves the screen if the directory was deleted, since its cached list would otherwise stay.
 */
export function useDirectoryPath(directory: FileAncestor | undefined): FileAncestor[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useOverlay();
  const { data: details, error, isFetching } = useFileDetails(directory?.id);
  const mustLeave = useIsFocused() && !isFetching && isApiError(error, 'not_found');

  useEffect(() => {
    if (mustLeave) {
      showMessage(t('files.directoryDeleted'));
      navigation.goBack();
    }
  }, [mustLeave, navigation, showMessage, t]);

  if (details) {
    return [...details.ancestors, details];
  }
  return directory ? [directory] : [];
}
