export const notifications = {
  channels: { backup: 'Backup', circle: 'Circles' },
  circle_post: { title: '{{circleName}}', body: '{{actorUsername}} shared something new' },
  circle_comment: { title: '{{circleName}}', body: '{{actorUsername}} commented on a post' },
  circle_join: { title: '{{circleName}}', body: '{{actorUsername}} joined the circle' },
  backup_failed: {
    title: 'Backup needs attention',
    body: 'Some photos or videos couldn’t be backed up.',
  },
  backupStopped: {
    title: 'Backup has stopped',
    body: 'You were signed out of your drive. Sign in again to continue.',
  },
  dismiss: 'Dismiss notification',
  offTitle: 'Notifications are off',
  offText: 'Hear about new posts while the app is closed.',
  turnOn: 'Turn on',
};
