import type { FileItem } from '@homestow/contract';
import { useDevice } from '../../hooks/useDevice';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useAccount } from '../../providers/AccountProvider';

export function useCorruptedFiles(): PagedQuery<FileItem> {
  const { integrity } = useAccount();
  // The CLI sends no event when it finds or repairs a file, but the drive's count changes.
  const fileCount = useDevice().data?.verification.corruptedFileCount;
  return usePagedQuery(['files', 'corrupted', fileCount], cursor =>
    integrity.listCorruptedFiles(cursor),
  );
}
