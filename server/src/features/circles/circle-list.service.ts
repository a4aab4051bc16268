import type { Circle, CircleMember, Page, PageQuery } from '@homestow/contract';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { createPage, decodeCursor } from '../../database/keyset-page';
import { ApiError } from '../../http/api-error';
import type { CircleRow } from './circle.model';

const SELECT_JOINED_CIRCLES = `SELECT circles.*,
  (SELECT COUNT(*) FROM notifications WHERE circleId = circles.id AND userId = $userId
   AND isRead = 0 AND type IN ('circle_post', 'circle_comment')) AS unreadCount,
  (SELECT json_group_array(
     json_object('id', users.id, 'username', username, 'joinedAt', joinedAt) ORDER BY sequence
   ) FROM circle_members JOIN users ON users.id = userId
   WHERE circleId = circles.id) AS membersJson,
  (SELECT json_object('authorUsername', username, 'text', text, 'itemCount', itemCount)
   FROM posts JOIN users ON users.id = authorId
   WHERE circleId = circles.id ORDER BY posts.sequence DESC LIMIT 1) AS latestPostJson
  FROM circle_members AS membership JOIN circles ON circles.id = membership.circleId
  WHERE membership.userId = $userId`;

interface JoinedCircleRow extends CircleRow {
  unreadCount: number;
  membersJson: string;
  latestPostJson: string | null;
}

const cursorSchema = z.object({ lastActivityAt: z.string(), id: z.string() });

function serializeCircle({ membersJson, latestPostJson, ...fields }: JoinedCircleRow): Circle {
  const members: CircleMember[] = JSON.parse(membersJson);
  return {
    ...fields,
    memberIds: members.map(member => member.id),
    members,
    latestPost: JSON.parse(latestPostJson ?? 'null'),
  };
}

/** Reads circles as one of their members sees them. */
export class CircleListService {
  constructor(private readonly database: Database) {}

  /** The most recently active circle is first. */
  async listCircles(userId: string, query: PageQuery): Promise<Page<Circle>> {
    const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    const rows = await this.database.selectRows<JoinedCircleRow>(
      `${SELECT_JOINED_CIRCLES} ${cursor ? 'AND (lastActivityAt, id) < ($lastActivityAt, $id)' : ''}
       ORDER BY lastActivityAt DESC, id DESC LIMIT $rowCount`,
      { userId, rowCount: query.limit + 1, ...cursor },
    );
    const page = createPage(rows, query.limit, ({ lastActivityAt, id }) => ({
      lastActivityAt,
      id,
    }));
    return { ...page, items: page.items.map(serializeCircle) };
  }

  async getCircle(userId: string, circleId: string): Promise<Circle> {
    const row = await this.database.selectRow<JoinedCircleRow>(
      `${SELECT_JOINED_CIRCLES} AND membership.circleId = $circleId`,
      { userId, circleId },
    );
    if (!row) {
      throw new ApiError('not_found', `circleId ${circleId} does not exist`);
    }
    return serializeCircle(row);
  }
}
