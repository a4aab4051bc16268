import { randomUUID } from 'node:crypto';
import type { CreateCommentRequest, PostComment } from '@homestow/contract';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { UserService } from '../users/user.service';
import type { CircleEventService } from './circle-event.service';
import type { CircleRepository } from './circle.repository';
import { defineCommentModel, type CommentRow } from './post.model';

export class CommentService {
  private readonly commentModel: TableModel<CommentRow>;

  constructor(
    private readonly database: Database,
    private readonly circleRepository: CircleRepository,
    private readonly circleEventService: CircleEventService,
    private readonly userService: UserService,
  ) {
    this.commentModel = defineCommentModel(database.writeConnection);
  }

  async createComment(
    authorId: string,
    { postId, text }: CreateCommentRequest,
  ): Promise<PostComment> {
    const author = await this.userService.getUser(authorId);
    const commentId = randomUUID();
    const comment = { id: commentId, postId, authorId, text, createdAt: getTimestamp() };
    await this.database.runTransaction(async transaction => {
      const { circleId } = await this.circleRepository.getVisiblePost(
        authorId,
        postId,
        transaction,
      );
      await transaction.insertRow(this.commentModel, comment);
      await this.circleEventService.publishActivity(
        { type: 'circle_comment', refId: postId, circleId, postId, commentId, actorId: authorId },
        transaction,
      );
    });
    return { ...comment, authorUsername: author.username };
  }

  deleteComment(userId: string, commentId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const comment = await this.database.selectRow<CommentRow & { circleId: string }>(
        `SELECT comments.*, circleId FROM comments JOIN posts ON posts.id = postId
         JOIN circle_members USING (circleId) WHERE comments.id = $commentId AND userId = $userId`,
        { userId, commentId },
        transaction,
      );
      if (!comment) {
        throw new ApiError('not_found', `commentId ${commentId} does not exist`);
      }
      if (comment.authorId !== userId) {
        throw new ApiError('forbidden', `userId ${userId} did not write commentId ${commentId}`);
      }
      await transaction.deleteRows(this.commentModel, { id: comment.id });
      await this.circleEventService.publishChange(comment.circleId, transaction);
    });
  }
}
