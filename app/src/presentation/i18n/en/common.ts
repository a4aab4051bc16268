export const common = {
  appName: 'Homestow',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  hidePassword: 'Hide password',
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  loading: 'Loading',
  loadFailed: 'Couldn’t load this',
  openSettings: 'Open settings',
  retry: 'Retry',
  showMore: 'Show more',
  showPassword: 'Show password',
};

export const tabs = {
  Files: 'Files',
  Photos: 'Photos',
  Circles: 'Circles',
  Backup: 'Backup',
  Me: 'Me',
};

export const connection = {
  offline: 'Drive unreachable',
  phone_offline: 'Your phone is offline',
  readOnly: 'You can browse what you opened before.',
  notCachedTitle: 'Not available offline',
  notCachedText: {
    offline: 'Check that your drive is switched on and connected.',
    phone_offline: 'This appears when your phone is back online.',
  },
  remote: 'Connected away from home',
};

export const scanner = {
  permission_denied: {
    title: 'Camera access is off',
    message: 'Allow Homestow to use the camera in your phone’s settings, or type the code instead.',
  },
  unavailable: {
    title: 'The camera isn’t available',
    message: 'Go back and type the code instead.',
  },
};
