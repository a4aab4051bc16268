import type { FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FileSequence, type FileSource } from '../../infrastructure/services/file-sequence';
import { useAccount } from '../providers/AccountProvider';
import { useViewerStore } from '../providers/ViewerProvider';
import type { PagedQuery } from './usePagedQuery';

type ViewerList = FileItem[] | PagedQuery<FileItem> | FileSource;

function createPagedSource(query: PagedQuery<FileItem>): FileSource {
  let { hasNextPage } = query;
  return {
    files: query.data ?? [],
    loadNext: async () => {
      if (!hasNextPage) {
        return null;
      }
      const result = await query.fetchNextPage({ throwOnError: true });
      hasNextPage = result.hasNextPage;
      return result.data ?? null;
    },
  };
}

function createSource(list: ViewerList): FileSource {
  if (Array.isArray(list)) {
    return { files: list };
  }
  return 'files' in list ? list : createPagedSource(list);
}

/**
 * Returns a function that opens `file` in the Viewer. From a photo or a video, the user swipes
 * through the photos and videos of `list`, including pages that are not loaded yet. Music
 * continues with the loaded music of `list`.
 */
export function useOpenViewer(): (file: FileItem, list?: ViewerList) => void {
  const navigation = useNavigation();
  const viewerStore = useViewerStore();
  const { audioPlayer } = useAccount();
  return useCallback(
    (file, list = [file]) => {
      const source = createSource(list);
      if (file.category === 'music') {
        audioPlayer.playFile(file, source.files);
        navigation.navigate('AudioPlayer');
      } else {
        viewerStore.setState({ sequence: new FileSequence(file, source) });
        navigation.navigate('Viewer');
      }
    },
    [navigation, viewerStore, audioPlayer],
  );
}
