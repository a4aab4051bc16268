import { getSuccessBody } from './test-client';

export async function joinCircle(client, { inviteCode }) {
  return getSuccessBody(await client.post('/circles/join', { inviteCode }));
}

/** The members join in the order given. */
export async function createCircle(creator, members = [], name = 'Family') {
  const circle = getSuccessBody(await creator.post('/circles', { name }));
  for (const member of members) {
    await joinCircle(member, circle);
  }
  return circle;
}

export async function getCircle(client, circle) {
  return getSuccessBody(await client.get(`/circles/${circle.id}`));
}

export async function removeMember(client, circle, member) {
  getSuccessBody(await client.delete(`/circles/${circle.id}/members/${member.userId}`));
}

export function leaveCircle(client, circle) {
  return removeMember(client, circle, client);
}

export async function createPost(author, circle, files = [], text = 'Hello') {
  const fileItemIds = files.map(file => file.id);
  return getSuccessBody(await author.post('/posts', { circleId: circle.id, fileItemIds, text }));
}

export async function listPosts(client, circle) {
  return getSuccessBody(await client.get(`/posts?circleId=${circle.id}`)).items;
}

export async function createComment(author, post, text = 'Lovely') {
  return getSuccessBody(await author.post('/comments', { postId: post.id, text }));
}

export async function listUnreadNotifications(client) {
  return getSuccessBody(await client.get('/notifications?unreadOnly=true')).items;
}
