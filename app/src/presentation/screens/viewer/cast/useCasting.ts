import type { CastTargetInfo, FileItem } from '@homestow/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getScreenImagePath } from '../../../../domain/image-paths';
import { useAccount } from '../../../providers/AccountProvider';

export interface Casting {
  /** Whether a TV can show the current file. */
  isCastable: boolean;
  target: CastTargetInfo | null;
  /** The failure of the last attempt to show the current file. */
  error: Error | null;
  selectTarget(target: CastTargetInfo | null): void;
}

/**
 * Shows `file` on the selected TV. The selection ends with the Viewer, so that a photo which the
 * user opens later never appears on a TV unasked.
 */
export function useCasting(file: FileItem): Casting {
  const { castTarget } = useAccount();
  const [target, selectTarget] = useState<CastTargetInfo | null>(null);
  const { mutate, error } = useMutation({ mutationFn: (url: string) => castTarget.show(url) });
  const isCastable = file.category === 'photo' && file.previewable;
  const photoUrl = isCastable ? getScreenImagePath(file) : null;

  useEffect(() => {
    if (target && photoUrl) {
      castTarget.select(target.id);
      mutate(photoUrl);
    }
  }, [castTarget, mutate, target, photoUrl]);

  return { isCastable, target, error: isCastable ? error : null, selectTarget };
}
