import type { PhotoAlbum } from '../../../domain/adapters/photo-library';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../providers/AppContext';

/** The phone's albums, largest first. It needs photo permission. */
export function useAlbums(): PagedQuery<PhotoAlbum> {
  const { photoLibrary } = useServices().adapters;
  return usePagedQuery(['phone', 'albums'], async () => {
    const albums = await photoLibrary.listAlbums();
    const items = albums.sort((first, second) => second.assetCount - first.assetCount);
    return { items, nextCursor: null };
  });
}
