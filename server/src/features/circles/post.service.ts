import { randomUUID } from 'node:crypto';
import { MAX_FILES_PER_POST, type CirclePost, type CreatePostRequest } from '@homestow/contract';
import type { Database } from '../../database/database';
import { getTimestamp } from '../../database/timestamp';
import type { TableModel } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { FileSelectionService } from '../files/file-selection.service';
import type { TranscodeService } from '../playback/transcode.service';
import type { CircleEventService } from './circle-event.service';
import type { CircleRepository } from './circle.repository';
import type { FeedService } from './feed.service';
import { definePostModel, type PostRow } from './post.model';

export class PostService {
  private readonly postModel: TableModel<PostRow>;

  constructor(
    private readonly database: Database,
    private readonly circleRepository: CircleRepository,
    private readonly circleEventService: CircleEventService,
    private readonly feedService: FeedService,
    private readonly fileSelectionService: FileSelectionService,
    private readonly transcodeService: TranscodeService,
  ) {
    this.postModel = definePostModel(database.writeConnection);
  }

  async createPost(
    authorId: string,
    { circleId, fileItemIds, text }: CreatePostRequest,
  ): Promise<CirclePost> {
    const postId = randomUUID();
    await this.database.runTransaction(async transaction => {
      await this.circleRepository.getVisibleCircle(authorId, circleId, transaction);
      const files = await this.fileSelectionService.expandSelection(
        authorId,
        fileItemIds,
        MAX_FILES_PER_POST,
        transaction,
      );
      const fileIds = files.map(file => file.id);
      await transaction.insertRow(this.postModel, {
        id: postId,
        circleId,
        authorId,
        text,
        itemCount: files.length,
        createdAt: getTimestamp(),
      });
      await this.database.executeStatement(
        `INSERT INTO post_items (postId, itemIndex, fileItemId)
         SELECT $postId, key, value FROM json_each($fileIds)`,
        { postId, fileIds },
        transaction,
      );
      await this.transcodeService.queueSharedVideos(fileIds, transaction);
      await this.circleEventService.publishActivity(
        { type: 'circle_post', refId: postId, circleId, postId, actorId: authorId },
        transaction,
      );
    });
    return this.feedService.getPost(authorId, postId);
  }

  /** Foreign keys delete its items, comments and notifications. The files are not affected. */
  deletePost(userId: string, postId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const post = await this.circleRepository.getVisiblePost(userId, postId, transaction);
      if (post.authorId !== userId) {
        throw new ApiError('forbidden', `userId ${userId} is not the author of postId ${postId}`);
      }
      await transaction.deleteRows(this.postModel, { id: post.id });
      await this.circleEventService.publishChange(post.circleId, transaction);
    });
  }
}
