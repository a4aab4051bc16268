import type { FileDetails, FileItem } from '@homestow/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { FileSort } from '../../infrastructure/services/file-view-settings';
import type { FileFilter } from '../../infrastructure/services/file.service';
import { useAccount } from '../providers/AccountProvider';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const CATEGORY_SORT: FileSort = { sortBy: 'date', sortOrder: 'desc' };

/**
 * Adds the user's sort; without one, a category is newest first. A search keeps the drive's order,
 * which is the only one whose cost does not depend on the number of matches.
 */
export function useSortedFilter(filter: FileFilter): FileFilter {
  const sort = useStore(useAccount().fileView.store, state => state.sort);
  const defaultSort = filter.category ? CATEGORY_SORT : null;
  return filter.search ? filter : { ...(sort ?? defaultSort), ...filter };
}

export function useFiles(filter: FileFilter): PagedQuery<FileItem> {
  const { files } = useAccount();
  return usePagedQuery(['files', filter.search ? 'search' : 'list', filter], cursor =>
    files.listFiles(filter, cursor),
  );
}

export function useFileDetails(fileItemId: string | undefined): UseQueryResult<FileDetails> {
  const { files } = useAccount();
  return useQuery({
    queryKey: ['files', 'details', fileItemId],
    queryFn: fileItemId ? () => files.getFile(fileItemId) : skipToken,
  });
}
