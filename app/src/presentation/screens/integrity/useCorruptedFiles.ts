import type { FileItem } from '@homestow/contract';
import { useEffect } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useAccount } from '../../providers/AccountProvider';

export function useCorruptedFiles(): PagedQuery<FileItem> {
  const { integrity } = useAccount();
  const filesQuery = usePagedQuery(['files', 'corrupted'], cursor =>
    integrity.listCorruptedFiles(cursor),
  );
  const { refetch } = filesQuery;

  // The CLI sends no event when it finds or repairs a file, but the drive's count changes.
  const fileCount = useDevice().data?.verification.corruptedFileCount;
  useEffect(() => {
    void refetch();
  }, [fileCount, refetch]);

  return filesQuery;
}
