import type { CirclePost, PostComment } from '@homestow/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import type { TableModel } from '../../database/transaction';

export type PostRow = Pick<
  CirclePost,
  'id' | 'circleId' | 'authorId' | 'text' | 'itemCount' | 'createdAt'
>;

export type CommentRow = Omit<PostComment, 'authorUsername'>;

export function definePostModel(sequelize: Sequelize): TableModel<PostRow> {
  return sequelize.define(
    'Post',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      circleId: DataTypes.TEXT,
      authorId: DataTypes.TEXT,
      text: DataTypes.TEXT,
      itemCount: DataTypes.INTEGER,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'posts' },
  );
}

export function defineCommentModel(sequelize: Sequelize): TableModel<CommentRow> {
  return sequelize.define(
    'Comment',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      postId: DataTypes.TEXT,
      authorId: DataTypes.TEXT,
      text: DataTypes.TEXT,
      createdAt: DataTypes.TEXT,
    },
    { tableName: 'comments' },
  );
}
