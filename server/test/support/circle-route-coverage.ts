import { createCircle, createComment, createPost } from './test-circles';

async function createCircleId(client) {
  return (await createCircle(client)).id;
}

async function createPostId(client) {
  return (await createPost(client, await createCircle(client))).id;
}

async function createCommentId(client) {
  return (await createComment(client, { id: await createPostId(client) })).id;
}

/** The part of `REQUESTS_WITH_IDS` for circles, posts and comments. */
export const CIRCLE_REQUESTS_WITH_IDS = {
  'GET /circles/:id': async (caller, holder) =>
    caller.get(`/circles/${await createCircleId(holder)}`),
  'DELETE /circles/:id': async (caller, holder) =>
    caller.delete(`/circles/${await createCircleId(holder)}`),
  'POST /circles/:id/invite-code': async (caller, holder) =>
    caller.post(`/circles/${await createCircleId(holder)}/invite-code`),
  'POST /circles/:id/read': async (caller, holder) =>
    caller.post(`/circles/${await createCircleId(holder)}/read`),
  'DELETE /circles/:id/members/:userId': async (caller, holder) =>
    caller.delete(`/circles/${await createCircleId(holder)}/members/${holder.userId}`),

  'GET /posts circleId': async (caller, holder) =>
    caller.get(`/posts?circleId=${await createCircleId(holder)}`),
  'POST /posts circleId': async (caller, holder) =>
    caller.post('/posts', { circleId: await createCircleId(holder), text: 'Hello' }),
  'POST /posts fileItemIds': async (caller, holder) =>
    caller.post('/posts', {
      circleId: await createCircleId(caller),
      fileItemIds: [(await holder.uploadFile('notes.txt')).id],
    }),
  'GET /posts/:id': async (caller, holder) => caller.get(`/posts/${await createPostId(holder)}`),
  'DELETE /posts/:id': async (caller, holder) =>
    caller.delete(`/posts/${await createPostId(holder)}`),

  'GET /comments postId': async (caller, holder) =>
    caller.get(`/comments?postId=${await createPostId(holder)}`),
  'POST /comments postId': async (caller, holder) =>
    caller.post('/comments', { postId: await createPostId(holder), text: 'Lovely' }),
  'DELETE /comments/:id': async (caller, holder) =>
    caller.delete(`/comments/${await createCommentId(holder)}`),
};
