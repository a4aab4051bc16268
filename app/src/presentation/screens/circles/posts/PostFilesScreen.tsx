import type { FileItem } from '@homestow/contract';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { listAvailableFiles } from '../../../../domain/post-layout';
import { ActionBar } from '../../../components/ActionBar';
import { ActionSheet } from '../../../components/ActionSheet';
import { FileRow } from '../../../components/FileRow';
import type { IconButtonProps } from '../../../components/IconButton';
import { usePost } from '../../../hooks/useCircles';
import { useFileActions } from '../../../hooks/useFileActions';
import { useOpenViewer } from '../../../hooks/useOpenViewer';
import { useOverlay } from '../../../hooks/useOverlay';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useSelection } from '../../../hooks/useSelection';
import { useSelectionHeader } from '../../../hooks/useSelectionHeader';
import { useShareAction } from '../../../hooks/useShareAction';
import type { AccountScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/AccountProvider';
import { SharedContentLayout } from '../SharedContentLayout';
import { RemovedItemRow } from './RemovedItemRow';

/** Every item of a post. Its author gets no file actions here: "Delete" would mean the original. */
export function PostFilesScreen({ route }: AccountScreenProps<'PostFiles'>): React.JSX.Element {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { openSheet } = useOverlay();
  const openViewer = useOpenViewer();
  const createFileActions = useFileActions();
  const postQuery = usePost(route.params.postId);
  const refreshProps = usePullToRefresh(postQuery.refetch);
  const selection = useSelection<FileItem>();
  const selectionActions = createFileActions(selection.selectedItems, selection.endSelection);
  const shareAction = useShareAction(selectionActions);
  const post = postQuery.data;
  const files = post ? listAvailableFiles(post) : [];
  const hasFileActions = files.length > 0 && post?.authorId !== userId;

  const selectAllAction: IconButtonProps = {
    icon: 'checkbox-multiple-marked-outline',
    label: t('selection.selectAll'),
    onPress: () => selection.selectItems(files),
  };

  function renderFile(file: FileItem): React.JSX.Element {
    return (
      <FileRow
        file={file}
        isSelected={selection.isActive ? selection.isSelected(file.id) : undefined}
        onPress={() => (selection.isActive ? selection.toggleItem(file) : openViewer(file, files))}
        {...(hasFileActions && {
          onLongPress: () => selection.toggleItem(file),
          onMenuPress: () =>
            openSheet(<ActionSheet title={file.name} actions={createFileActions([file])} />),
        })}
      />
    );
  }

  return (
    <SharedContentLayout
      resource="posts"
      query={postQuery}
      title={post ? t('posts.fileCount', { count: post.itemCount }) : t('posts.title')}
      {...useSelectionHeader(selection)}
      trailingActions={hasFileActions ? [selectAllAction] : []}
    >
      {({ items }) => (
        <>
          <FlashList
            data={items}
            keyExtractor={item => item.fileItemId}
            renderItem={({ item }) =>
              item.fileItem ? renderFile(item.fileItem) : <RemovedItemRow />
            }
            {...refreshProps}
          />
          {selection.isActive && (
            <ActionBar
              actions={[shareAction, ...selectionActions.filter(({ kind }) => kind !== 'share')]}
            />
          )}
        </>
      )}
    </SharedContentLayout>
  );
}
