import { MAX_CIRCLE_MEMBERS, MAX_FILES_PER_POST } from '@homestow/contract';

export const circles = {
  emptyTitle: 'No circles yet',
  emptyText: 'A circle is a private group for sharing photos and files.',
  fallbackTitle: 'Circle',
  tabLabel: 'Circles, {{count, number}} unread',
  unreadCount: '{{count, number}} unread',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  latestFiles_one: '{{authorUsername}} shared a file',
  latestFiles_other: '{{authorUsername}} shared {{count, number}} files',
  latestText: '{{authorUsername}}: {{text}}',
  unavailableTitle: 'This circle isn’t available',
  unavailableText: 'It was deleted, or you’re no longer a member.',
  backToCircles: 'Back to circles',

  create: 'Create a circle',
  createSubmit: 'Create circle',
  name: 'Circle name',
  namePlaceholder: 'For example, Family',

  join: 'Join a circle',
  joinSubmit: 'Join circle',
  inviteCode: 'Invite code',
  inviteCodeHint: 'Ask a member of the circle for its 8-character code.',
  scan: 'Scan a QR code',
  scanHint: 'Point the camera at the invitation on a member’s phone.',
  notAnInvitation: 'That QR code isn’t an invitation to a circle.',
  otherDevice: 'That invitation is for another drive. You can join only circles on your own drive.',
  joinErrors: {
    not_found: 'No circle on this drive has that code. Check it, or ask for a new one.',
    member_limit_exceeded: `That circle is full. A circle has at most ${MAX_CIRCLE_MEMBERS} members.`,
  },
};

export const circleInvitation = {
  title: 'Invite',
  inviteMembers: 'Invite people',
  explanation: 'They open Circles, choose “Join a circle”, then scan this or type the code.',
  accountNeeded:
    'They need an account on this drive. They’ll see every post, including earlier ones.',
  qrLabel: 'QR code of the invitation',
  copy: 'Copy code',
  copied: 'Code copied',
  regenerate: 'Get a new code',
  regenerateTitle: 'Replace the invite code?',
  regenerateText: 'The current code and QR code stop working. Members stay in the circle.',
  regenerateConfirm: 'Replace code',
};

export const circleMembers = {
  title: 'Members',
  open: 'Members and settings',
  capacity: `{{count, number}} of ${MAX_CIRCLE_MEMBERS} members`,
  self: '{{username}} (you)',
  creator: 'Creator',
  joined: 'Joined {{date}}',
  remove: 'Remove {{username}}',
  removeTitle: 'Remove {{username}}?',
  removeText:
    'They lose access to this circle, and the files they shared are removed from it. The invite code changes.',
  removeConfirm: 'Remove member',
  leave: 'Leave circle',
  leaveTitle: 'Leave “{{name}}”?',
  leaveText: 'You lose access to its posts, and the files you shared are removed from it.',
  leaveAsCreatorText:
    '{{username}} takes over the circle. You lose access to its posts, and the files you shared are removed from it.',
  leaveAsLastText: 'You’re its only member, so the circle is deleted. Your files stay in Files.',
  delete: 'Delete circle',
  deleteTitle: 'Delete “{{name}}”?',
  deleteText: 'Its posts and comments are deleted for everyone. Each member keeps their own files.',
};

export const posts = {
  title: 'Post',
  emptyTitle: 'No posts yet',
  emptyText: 'Share photos, videos or documents with everyone in this circle.',
  unavailableTitle: 'This post isn’t available',
  unavailableText: 'It was deleted, or you’re no longer in its circle.',
  addFiles: 'Add files',
  removedByOwner: 'Removed by owner',
  allFiles: 'See all {{count, number}} files',
  fileCount_one: '{{count, number}} file',
  fileCount_other: '{{count, number}} files',
  menuTitle: 'Post by {{username}}',
  menu: 'Options for the post by {{username}}',
  delete: 'Delete post',
  deleteTitle: 'Delete this post?',
  deleteText: 'The post and its comments are deleted for everyone. Your files stay in Files.',

  newPost: 'New post',
  sendToCircle: 'Send to a circle',
  chooseCircle: 'Choose a circle',
  message: 'Message (optional)',
  directoryHint: 'A folder shares the files that are in it now, not those you add later.',
  send: 'Send',
  sent: 'Sent to {{name}}',
  view: 'View',
  sendErrors: {
    not_found: 'One of these files, or the circle, is no longer available.',
    selection_empty: 'There are no files in what you selected.',
    selection_too_large: `A post holds at most ${MAX_FILES_PER_POST} files. Select fewer and try again.`,
  },
};

export const comments = {
  add: 'Comment',
  count_one: '{{count, number}} comment',
  count_other: '{{count, number}} comments',
  empty: 'No comments yet. Write the first one.',
  field: 'Write a comment',
  send: 'Send comment',
  delete: 'Delete comment',
  deleteTitle: 'Delete this comment?',
  deleteText: 'It’s deleted for everyone in the circle.',
};
