export const admin = {
  title: 'Admin',
  diskUsageLabel: 'Disk space used',
  status: 'Status',
  healthy: 'The disk is healthy',
  healthyText: 'Its own checks report no problems.',
  notMonitored: 'The disk is not monitored',
  notMonitoredText:
    'The drive can’t read the disk’s health, so you won’t be warned before it fails. Set up smartmontools on the drive.',
  missingPrograms: 'Some previews are unavailable',
  missingProgramsText: 'Install {{programs}} on the drive to preview every video and document.',
  connection: {
    connecting: { title: 'Connecting…', text: 'Last seen {{time}}' },
    local: { title: 'Online', text: 'Connected on your home network' },
    remote: { title: 'Online', text: 'Connected over the internet' },
    offline: { title: 'Offline', text: 'Last seen {{time}}' },
    phone_offline: { title: 'Not connected', text: 'Last seen {{time}}' },
  },
  firmware: 'Firmware',
  firmwareVersion: 'Version {{version}}',
  label: 'QR label',
  labelText: 'Connect another phone to this drive',
  labelImage: 'QR label of {{name}}',
  labelHint:
    'On the other phone, tap Sign in and scan this label or type the code. Everyone signs in with their own username and password.',
};

export const users = {
  title: 'Users',
  add: 'Add user',
  added: '{{username}} can now sign in',
  showLabel: 'QR label',
  you: '{{username}} (you)',
  usageLabel: 'Quota used',
  privacyNote: 'Everyone has a private space. You see how much they store, never what.',
  initialPassword: 'Initial password',
  initialPasswordHint: 'Tell them this password. They’ll be asked to change it.',
  quota: 'Quota',
  quotaPlaceholder: 'No limit',
  quotaHint: 'For example 50 GB or 1.5 TB. Leave it empty for no limit.',
  quotaPreview: 'Up to {{size}} can be stored.',
  quotaBelowUsage:
    '{{size}} is less than the {{used}} already stored. Nothing is deleted, but new uploads will stop.',
  changeQuota: 'Change quota',
  quotaTitle: 'Quota for {{username}}',
  saveQuota: 'Save quota',
  remove: 'Remove user',
  removeTitle: 'Remove {{username}}?',
  removeText:
    'This signs {{username}} out and permanently deletes their {{size}} of files, with their links and posts. It can’t be undone.',
  removeConfirm: 'Remove and delete {{size}}',
  removed: '{{username}} was removed',
};
