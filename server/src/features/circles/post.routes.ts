import {
  createCommentSchema,
  createPostSchema,
  listCommentsQuerySchema,
  listPostsQuerySchema,
} from '@homestow/contract';
import type { Router } from 'express';
import type { CommentService } from './comment.service';
import type { FeedService } from './feed.service';
import type { PostService } from './post.service';

export function addPostRoutes(
  router: Router,
  feedService: FeedService,
  postService: PostService,
  commentService: CommentService,
): void {
  router.get('/posts', async (request, response) => {
    const query = listPostsQuerySchema.parse(request.query);
    response.json(await feedService.listPosts(request.user.id, query));
  });

  router.post('/posts', async (request, response) => {
    const post = createPostSchema.parse(request.body);
    response.status(201).json(await postService.createPost(request.user.id, post));
  });

  router.get('/posts/:id', async (request, response) => {
    response.json(await feedService.getPost(request.user.id, request.params.id));
  });

  router.delete('/posts/:id', async (request, response) => {
    await postService.deletePost(request.user.id, request.params.id);
    response.sendStatus(204);
  });

  router.get('/comments', async (request, response) => {
    const query = listCommentsQuerySchema.parse(request.query);
    response.json(await feedService.listComments(request.user.id, query));
  });

  router.post('/comments', async (request, response) => {
    const comment = createCommentSchema.parse(request.body);
    response.status(201).json(await commentService.createComment(request.user.id, comment));
  });

  router.delete('/comments/:id', async (request, response) => {
    await commentService.deleteComment(request.user.id, request.params.id);
    response.sendStatus(204);
  });
}
