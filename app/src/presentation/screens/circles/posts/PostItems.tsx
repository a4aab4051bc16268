import type { CirclePost, FileItem } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createPostLayout, listAvailableFiles } from '../../../../domain/post-layout';
import { FileRow } from '../../../components/FileRow';
import { TextButton } from '../../../components/TextButton';
import { useOpenViewer } from '../../../hooks/useOpenViewer';
import { useAccount } from '../../../providers/AccountProvider';
import { PhotoMosaic } from './PhotoMosaic';
import { RemovedItemRow } from './RemovedItemRow';

export function PostItems({ post }: { post: CirclePost }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circles } = useAccount();
  const openViewer = useOpenViewer();
  const { mosaicRows, listedFiles, hasRemovedItems, hiddenItemCount } = createPostLayout(post);

  function openFile(file: FileItem): void {
    let loadedPost = post;
    openViewer(file, {
      files: listAvailableFiles(post),
      loadNext: async () => {
        if (loadedPost.items.length === loadedPost.itemCount) {
          return null;
        }
        loadedPost = await circles.getPost(post.id);
        return listAvailableFiles(loadedPost);
      },
    });
  }

  return (
    <>
      {mosaicRows.length > 0 && <PhotoMosaic rows={mosaicRows} onFilePress={openFile} />}
      {listedFiles.map(file => (
        <FileRow key={file.id} file={file} onPress={() => openFile(file)} />
      ))}
      {hasRemovedItems && <RemovedItemRow />}
      {hiddenItemCount > 0 && (
        <TextButton
          label={t('posts.allFiles', { count: post.itemCount })}
          onPress={() => navigation.navigate('PostFiles', { postId: post.id })}
        />
      )}
    </>
  );
}
