import type { Circle, CirclePost, PostComment } from '@homestow/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../providers/AccountProvider';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCircles(): PagedQuery<Circle> {
  const { circles } = useAccount();
  return usePagedQuery(['circles', 'list'], cursor => circles.listCircles(cursor));
}

export function useTotalUnreadCount(): number {
  return useCircles().data?.reduce((sum, circle) => sum + circle.unreadCount, 0) ?? 0;
}

export function useCircle(circleId: string): UseQueryResult<Circle> {
  const { circles } = useAccount();
  return useQuery({
    queryKey: ['circles', 'details', circleId],
    queryFn: () => circles.getCircle(circleId),
  });
}

export function usePosts(circleId: string): PagedQuery<CirclePost> {
  const { circles } = useAccount();
  return usePagedQuery(['circles', 'feed', circleId], cursor =>
    circles.listPosts(circleId, cursor),
  );
}

export function usePost(postId: string): UseQueryResult<CirclePost> {
  const { circles } = useAccount();
  return useQuery({
    queryKey: ['circles', 'post', postId],
    queryFn: () => circles.getPost(postId),
  });
}

export function useComments(postId: string): PagedQuery<PostComment> {
  const { circles } = useAccount();
  return usePagedQuery(['circles', 'comments', postId], cursor =>
    circles.listComments(postId, cursor),
  );
}
