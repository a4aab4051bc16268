import { z } from 'zod';
import {
  countCharacters,
  createNameSchema,
  describeRule,
  idSchema,
  MAX_IDS_PER_REQUEST,
  pageQuerySchema,
} from './common';
import { deviceCodeSchema, normalizeCrockfordText } from './device-code';
import type { FileItem } from './files';

export const MAX_CIRCLE_NAME_LENGTH = 60;
export const MAX_CIRCLE_MEMBERS = 50;
export const MAX_FILES_PER_POST = 500;
export const MAX_TEXT_LENGTH = 2_000;
/** The number of items that each entry of a list of posts or links includes. */
export const LISTED_ITEM_COUNT = 12;

export interface CircleMember {
  /** The user's id. */
  id: string;
  username: string;
  joinedAt: string;
}

export interface Circle {
  id: string;
  name: string;
  creatorId: string;
  inviteCode: string;
  /** Both lists start with the oldest member. */
  memberIds: string[];
  members: CircleMember[];
  /** The posts and comments of other members since the caller last opened the circle. */
  unreadCount: number;
  latestPost: Pick<CirclePost, 'authorUsername' | 'text' | 'itemCount'> | null;
  lastActivityAt: string;
  createdAt: string;
}

export interface PostItem {
  fileItemId: string;
  /** Null once its owner has deleted it or left the circle. */
  fileItem: FileItem | null;
}

export interface CirclePost {
  id: string;
  circleId: string;
  authorId: string;
  authorUsername: string;
  text: string;
  itemCount: number;
  /** In a list, these two hold only the first `LISTED_ITEM_COUNT` items. */
  fileItemIds: string[];
  items: PostItem[];
  commentCount: number;
  /** The last two comments, oldest first. */
  latestComments: PostComment[];
  createdAt: string;
}

export interface PostComment {
  id: string;
  postId: string;
  authorId: string;
  authorUsername: string;
  text: string;
  createdAt: string;
}

/** Accepts an invite code as typed and yields its 8 characters in upper case. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeCrockfordText)
  .regex(/^[0-9A-Z]{8}$/, 'must have 8 letters and digits');

const textSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine(
    text => countCharacters(text) <= MAX_TEXT_LENGTH,
    describeRule('too_big', `must have at most ${MAX_TEXT_LENGTH} characters`),
  )
  .refine(
    text => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text),
    describeRule('control_character', 'must not contain control characters or lone surrogates'),
  );

export const createCircleSchema = z.object({ name: createNameSchema(MAX_CIRCLE_NAME_LENGTH) });

export const joinCircleSchema = z.object({ inviteCode: inviteCodeSchema });

export const postTextSchema = z.object({ text: textSchema.default('') });

export const createPostSchema = postTextSchema
  .extend({
    circleId: idSchema,
    fileItemIds: z.array(idSchema).max(MAX_IDS_PER_REQUEST).default([]),
  })
  .refine(post => post.fileItemIds.length > 0 || post.text !== '', {
    ...describeRule('empty', 'must not be empty in a post without text'),
    path: ['fileItemIds'],
  });
export type CreatePostRequest = z.output<typeof createPostSchema>;

export const listPostsQuerySchema = pageQuerySchema.extend({ circleId: idSchema });
export type ListPostsQuery = z.output<typeof listPostsQuerySchema>;

export const commentTextSchema = z.object({
  text: textSchema.refine(text => text !== '', describeRule('empty', 'must not be empty')),
});

export const createCommentSchema = commentTextSchema.extend({ postId: idSchema });
export type CreateCommentRequest = z.output<typeof createCommentSchema>;

export const listCommentsQuerySchema = pageQuerySchema.extend({ postId: idSchema });
export type ListCommentsQuery = z.output<typeof listCommentsQuerySchema>;

/** The content of an invitation's QR code. */
export interface CircleInvitation {
  deviceCode: string;
  inviteCode: string;
}

export function formatCircleInvitation({ deviceCode, inviteCode }: CircleInvitation): string {
  return `homestow:circle:${deviceCode}:${inviteCode}`;
}

/** Returns null when `text` is not an invitation. */
export function parseCircleInvitation(text: string): CircleInvitation | null {
  const [, deviceText, inviteText] = /^homestow:circle:([\w-]+):(\w+)$/i.exec(text.trim()) ?? [];
  const deviceCode = deviceCodeSchema.safeParse(deviceText).data;
  const inviteCode = inviteCodeSchema.safeParse(inviteText).data;
  return deviceCode && inviteCode ? { deviceCode, inviteCode } : null;
}
