import { MAX_FILES_PER_LINK } from '@homestow/contract';

export const shareLinks = {
  title: 'Share Links',
  action: 'Share link',
  tooManyFiles: `A link holds at most ${MAX_FILES_PER_LINK.toLocaleString()} files. Select fewer.`,
  homeOnlyTitle: 'This link opens only at home',
  homeOnlyText:
    'Your drive has no remote access, so people must be on your home network to open it. The drive’s owner can set up remote access.',
  shareAnyway: 'Share anyway',
  emptyTitle: 'No links yet',
  emptyText:
    'Select files or photos and choose “Share link”. Anyone with the link can open it, without an account.',
  openFiles: 'Go to Files',
  viewCount_one: '{{count, number}} view',
  viewCount_other: '{{count, number}} views',
  nameAndMore: '{{name}} and {{count, number}} more',
  filesDeleted: 'Its files were deleted',
  revoked: 'Revoked',
  withLocation: 'Includes locations',
  copy: 'Copy',
  copied: 'Link copied',
  shareAgain: 'Share again',
  revoke: 'Revoke',
  revokeTitle: 'Revoke this link?',
  revokeText: 'It stops working for everyone at once. Your files stay on the drive.',
  revokeConfirm: 'Revoke link',
  location: 'Show where photos and videos were taken',
  locationOn: 'Anyone with the link can see the locations.',
  locationOff: 'Locations are removed from what people get.',
  locationTitle: 'Location',
};
