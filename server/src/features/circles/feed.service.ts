import {
  LISTED_ITEM_COUNT,
  MAX_FILES_PER_POST,
  type CirclePost,
  type ListCommentsQuery,
  type ListPostsQuery,
  type Page,
  type PostComment,
  type PostItem,
} from '@homestow/contract';
import type { Database } from '../../database/database';
import { createSequencePage, decodeSequenceCursor } from '../../database/sequence-page';
import { ApiError } from '../../http/api-error';
import { LISTED_COLUMNS, serializeFileItem, type ListedFileRow } from '../files/file-item.model';
import type { CircleRepository } from './circle.repository';
import type { PostRow } from './post.model';

const LATEST_COMMENT_COUNT = 2;

const POST_COLUMNS = `posts.id, circleId, authorId, username AS authorUsername, text, itemCount,
  posts.createdAt, (SELECT COUNT(*) FROM comments WHERE postId = posts.id) AS commentCount`;

const COMMENT_COLUMNS = `comments.id, postId, authorId, username AS authorUsername, text,
  comments.createdAt`;

type FeedRow = PostRow & Pick<CirclePost, 'authorUsername' | 'commentCount'>;

interface ItemKey {
  postId: string;
  fileItemId: string;
}

/** The file's columns are null for a removed item. */
type ItemRow = ItemKey & (ListedFileRow | { id: null });

function serializePostItem(row: ItemRow, readerId: string): PostItem {
  if (row.id === null) {
    return { fileItemId: row.fileItemId, fileItem: null };
  }
  const parentId = row.ownerId === readerId ? row.parentId : null;
  return { fileItemId: row.fileItemId, fileItem: { ...serializeFileItem(row), parentId } };
}

/** Reads posts and comments. A page takes the same number of queries whatever its length. */
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly circleRepository: CircleRepository,
  ) {}

  /** Newest first. */
  async listPosts(
    userId: string,
    { circleId, cursor, limit }: ListPostsQuery,
  ): Promise<Page<CirclePost>> {
    await this.circleRepository.getVisibleCircle(userId, circleId);
    const sequence = decodeSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER;
    const rows = await this.database.selectRows<FeedRow & { sequence: number }>(
      `SELECT sequence, ${POST_COLUMNS} FROM posts CROSS JOIN users ON users.id = authorId
       WHERE circleId = $circleId AND sequence < $sequence ORDER BY sequence DESC LIMIT $rowCount`,
      { circleId, sequence, rowCount: limit + 1 },
    );
    const page = createSequencePage(rows, limit);
    return { ...page, items: await this.completePosts(userId, page.items, LISTED_ITEM_COUNT) };
  }

  async getPost(userId: string, postId: string): Promise<CirclePost> {
    const rows = await this.database.selectRows<FeedRow>(
      `SELECT ${POST_COLUMNS} FROM posts JOIN users ON users.id = authorId
       JOIN circle_members USING (circleId) WHERE posts.id = $postId AND userId = $userId`,
      { userId, postId },
    );
    const [post] = await this.completePosts(userId, rows, MAX_FILES_PER_POST);
    if (!post) {
      throw new ApiError('not_found', `postId ${postId} does not exist`);
    }
    return post;
  }

  /** Oldest first. */
  async listComments(
    userId: string,
    { postId, cursor, limit }: ListCommentsQuery,
  ): Promise<Page<PostComment>> {
    await this.circleRepository.getVisiblePost(userId, postId);
    const rows = await this.database.selectRows<PostComment & { sequence: number }>(
      `SELECT sequence, ${COMMENT_COLUMNS} FROM comments CROSS JOIN users ON users.id = authorId
       WHERE postId = $postId AND sequence > $sequence ORDER BY sequence LIMIT $rowCount`,
      { postId, sequence: decodeSequenceCursor(cursor) ?? 0, rowCount: limit + 1 },
    );
    return createSequencePage(rows, limit);
  }

  private async completePosts(
    readerId: string,
    rows: FeedRow[],
    maxItemCount: number,
  ): Promise<CirclePost[]> {
    const posts = new Map<string, CirclePost>(
      rows.map(row => [row.id, { ...row, fileItemIds: [], items: [], latestComments: [] }]),
    );
    const postIds = [...posts.keys()];
    for (const itemRow of await this.selectItems(postIds, maxItemCount)) {
      const post = posts.get(itemRow.postId);
      post?.fileItemIds.push(itemRow.fileItemId);
      post?.items.push(serializePostItem(itemRow, readerId));
    }
    for (const comment of await this.selectLatestComments(postIds)) {
      posts.get(comment.postId)?.latestComments.push(comment);
    }
    return [...posts.values()];
  }

  private selectItems(postIds: string[], maxItemCount: number): Promise<ItemRow[]> {
    return this.database.selectColumns<ItemKey & ListedFileRow>(
      ['postId', 'fileItemId', ...LISTED_COLUMNS],
      `SELECT postId, fileItemId, file_items.* FROM post_items
       LEFT JOIN file_items ON file_items.id = fileItemId AND removedAt IS NULL
       WHERE postId IN (SELECT value FROM json_each($postIds)) AND itemIndex < $maxItemCount
       ORDER BY postId, itemIndex`,
      { postIds, maxItemCount },
    );
  }

  private selectLatestComments(postIds: string[]): Promise<PostComment[]> {
    return this.database.selectRows(
      `SELECT ${COMMENT_COLUMNS} FROM json_each($postIds) AS post
       CROSS JOIN comments ON comments.sequence IN (
         SELECT sequence FROM comments WHERE postId = post.value
         ORDER BY sequence DESC LIMIT ${LATEST_COMMENT_COUNT}
       )
       CROSS JOIN users ON users.id = authorId ORDER BY comments.sequence`,
      { postIds },
    );
  }
}
