import type { FileItem } from '@homestow/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isApiError } from '../../domain/errors';
import { useAccount } from '../providers/AccountProvider';

interface FileHolder {
  replaceFile(updatedFile: FileItem): void;
  removeFile(fileItemId: string): void;
}

/** Tells `holder` when the file changes or can no longer be read, on this phone or on another. */
export function useFileUpdates(fileItemId: string | undefined, holder: FileHolder): void {
  const { files } = useAccount();
  const { data: file, error } = useQuery({
    queryKey: ['files', 'open', fileItemId],
    queryFn: fileItemId ? () => files.getFile(fileItemId) : skipToken,
    // The holder's copy is newer than any cached one.
    persister: undefined,
    gcTime: 0,
  });

  useEffect(() => {
    if (fileItemId && isApiError(error, 'not_found')) {
      holder.removeFile(fileItemId);
    } else if (file && !error) {
      holder.replaceFile(file);
    }
  }, [holder, fileItemId, file, error]);
}
