export const backup = {
  toggle: 'Automatic backup',
  runNow: 'Back up now',
  running: 'Backing up…',
  idle: 'Nothing backed up yet',
  complete: 'Everything is backed up',
  waitingForWifi: 'Waiting for Wi-Fi',
  permissionDenied: 'Homestow needs access to your photos to back them up.',
  queuedCount: '{{count}} waiting',
  failedCount: '{{count}} couldn’t be backed up',
  lastSuccess: 'Last backup {{time}}',
};
