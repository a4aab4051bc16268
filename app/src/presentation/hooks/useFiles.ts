import type { FileItem } from '@homestow/contract';
import type { FileFilter } from '../../infrastructure/services/file.service';
import { useAccount } from '../providers/AccountProvider';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useFiles(filter: FileFilter): PagedQuery<FileItem> {
  const { files } = useAccount();
  return usePagedQuery(['files', 'list', filter], cursor => files.listFiles(filter, cursor));
}
