import type { CirclePost } from '@homestow/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listAvailableFiles } from '../../../../domain/post-layout';
import type { SheetAction } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useIsReadOnly } from '../../../hooks/useConnection';
import { useFileActions } from '../../../hooks/useFileActions';
import { useOverlay } from '../../../hooks/useOverlay';
import { useAccount } from '../../../providers/AccountProvider';

export function usePostActions(post: CirclePost, onDeleted?: () => void): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { circles, userId } = useAccount();
  const { openSheet } = useOverlay();
  const isReadOnly = useIsReadOnly();
  const createFileActions = useFileActions();
  const files = listAvailableFiles(post);
  const hasAllItems = post.items.length === post.itemCount;

  const actions: SheetAction[] = [];
  if (post.itemCount > 1) {
    actions.push({
      icon: 'format-list-bulleted',
      label: t('posts.allFiles', { count: post.itemCount }),
      onPress: () => navigation.navigate('PostFiles', { postId: post.id }),
    });
  }
  if (post.authorId === userId) {
    actions.push({
      icon: 'trash-can-outline',
      label: t('posts.delete'),
      isDestructive: true,
      isDisabled: isReadOnly,
      onPress: () =>
        openSheet(
          <ConfirmSheet
            title={t('posts.deleteTitle')}
            message={t('posts.deleteText')}
            confirmLabel={t('posts.delete')}
            onConfirm={() => circles.deletePost(post.id).then(onDeleted)}
          />,
        ),
    });
  } else if (hasAllItems && files.length > 0) {
    actions.push(...createFileActions(files));
  }
  return actions;
}
