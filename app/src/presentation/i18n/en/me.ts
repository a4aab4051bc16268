export const me = {
  role: { owner: 'Owner of {{deviceName}}', member: 'Member of {{deviceName}}' },
  adminText: 'Drive status and users',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutText:
    'Backup and uploads from this phone stop until you sign in again. Your files stay on the drive.',
  version: 'Homestow {{version}}',
};

export const usage = {
  used: '{{used}} used',
  usedOfLimit: '{{used}} of {{limit}} used',
  usedWithoutLimit: '{{used}} used · No limit',
  free: '{{size}} free',
  categories: {
    photo: 'Photos',
    video: 'Videos',
    music: 'Music',
    document: 'Documents',
    other: 'Other',
    trash: 'Trash',
  },
  nearlyFullTitle: 'You’re running out of space',
  nearlyFullText: 'Empty Trash, delete large files, or ask the owner for a larger quota.',
};

export const password = {
  title: 'Change password',
  explanation: 'You’ll stay signed in on this phone. Your other phones will be signed out.',
  current: 'Current password',
  new: 'New password',
  confirmation: 'Confirm new password',
  submit: 'Save password',
  currentIsWrong: 'Your current password isn’t right. Check it and try again.',
  changed: 'Password changed',
  promptTitle: 'Choose your own password',
  promptText: {
    member: 'The owner knows your current one.',
    owner: 'Your current one is temporary.',
  },
  promptAction: 'Change',
};

export const sessions = {
  title: 'Signed-in phones',
  explanation:
    'These phones can open your files. Sign out any that you’ve lost or don’t recognize.',
  unknownModel: 'Unknown phone',
  current: 'This phone',
  activity: 'Last used {{lastActiveDate}}\nSigned in {{signInTime}}',
  revoke: 'Sign out {{model}}',
  revokeTitle: 'Sign out {{model}}?',
  revokeText:
    'It loses access to the drive at once. If someone else may know your password, change that too.',
};
