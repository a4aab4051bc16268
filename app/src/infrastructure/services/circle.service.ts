import {
  MAX_PAGE_SIZE,
  type Circle,
  type CirclePost,
  type CreatePostRequest,
  type Page,
  type PostComment,
} from '@homestow/contract';
import type { ApiClient } from '../../data/api-client';
import type { QueryCache } from '../../data/query-cache';
import type { NotificationService } from './notifications/notification.service';

const POSTS_PER_PAGE = 20;

export class CircleService {
  /** The texts of posts and comments that the user has typed and not sent. */
  readonly draftTexts = new Map<string, string>();

  constructor(
    private readonly apiClient: ApiClient,
    private readonly queryCache: QueryCache,
    private readonly notifications: NotificationService,
  ) {}

  listCircles(cursor: string | null): Promise<Page<Circle>> {
    return this.apiClient.get('/circles', { cursor });
  }

  getCircle(circleId: string): Promise<Circle> {
    return this.apiClient.get(`/circles/${circleId}`);
  }

  createCircle(name: string): Promise<Circle> {
    return this.applyChange(this.apiClient.post('/circles', { name }));
  }

  joinCircle(inviteCode: string): Promise<Circle> {
    return this.applyChange(this.apiClient.post('/circles/join', { inviteCode }));
  }

  regenerateInviteCode(circleId: string): Promise<Circle> {
    return this.applyChange(this.apiClient.post(`/circles/${circleId}/invite-code`));
  }

  /** With the user's own id, the user leaves. */
  removeMember(circleId: string, userId: string): Promise<void> {
    return this.applyChange(this.apiClient.delete(`/circles/${circleId}/members/${userId}`));
  }

  deleteCircle(circleId: string): Promise<void> {
    return this.applyChange(this.apiClient.delete(`/circles/${circleId}`));
  }

  async markCircleRead(circleId: string): Promise<void> {
    await this.applyChange(this.apiClient.post(`/circles/${circleId}/read`));
    await this.notifications.checkNotifications();
  }

  listPosts(circleId: string, cursor: string | null): Promise<Page<CirclePost>> {
    return this.apiClient.get('/posts', { circleId, cursor, limit: POSTS_PER_PAGE });
  }

  getPost(postId: string): Promise<CirclePost> {
    return this.apiClient.get(`/posts/${postId}`);
  }

  createPost(post: CreatePostRequest): Promise<CirclePost> {
    return this.applyChange(this.apiClient.post('/posts', post));
  }

  deletePost(postId: string): Promise<void> {
    return this.applyChange(this.apiClient.delete(`/posts/${postId}`));
  }

  listComments(postId: string, cursor: string | null): Promise<Page<PostComment>> {
    return this.apiClient.get('/comments', { postId, cursor, limit: MAX_PAGE_SIZE });
  }

  createComment(postId: string, text: string): Promise<PostComment> {
    return this.applyChange(this.apiClient.post('/comments', { postId, text }));
  }

  deleteComment(commentId: string): Promise<void> {
    return this.applyChange(this.apiClient.delete(`/comments/${commentId}`));
  }

  /** Also refetches after a failure: only the response may have been lost. */
  private applyChange<Result>(request: Promise<Result>): Promise<Result> {
    return request.finally(() => {
      void this.queryCache.invalidateTopic('circles');
    });
  }
}
