export const backup = {
  status: {
    off: {
      title: 'Backup is off',
      message: 'Turn it on to keep a copy of every photo and video on your drive.',
    },
    permission_denied: {
      title: 'Allow access to your photos',
      message:
        'Homestow needs to read your photos and videos to copy them to your drive. It never changes or deletes them.',
    },
    no_albums: {
      title: 'No albums chosen',
      message: 'Nothing is being backed up. Choose at least one album below.',
    },
    uploading: {
      title: 'Backing up…',
      message: 'Backup is fastest while this screen is open.',
    },
    scan_failed: {
      title: 'Couldn’t check your photos',
      message: 'Your phone didn’t list all of them. Backup tries again in a few minutes.',
    },
    checking: {
      title: 'Checking your photos…',
      message: 'Looking for anything that isn’t on your drive yet.',
    },
    failed: {
      title: 'Some items aren’t backed up',
      message: 'See which ones below, and try them again.',
    },
    retrying: {
      title: 'Almost there',
      message: 'Some items didn’t go through. Backup tries them again soon.',
    },
    up_to_date: { title: 'Backup is up to date' },
    complete: {
      title: 'Everything is backed up',
      message: 'Your photos and videos are safe on your drive.',
    },
  },
  /** By `PauseReason`. A reason without an entry shows `unexpected`. */
  paused: {
    waiting_for_wifi: {
      title: 'Waiting for Wi-Fi',
      message: 'Backup continues on Wi-Fi. To use mobile data, change the setting below.',
    },
    phone_offline: {
      title: 'Waiting for a connection',
      message: 'Backup continues when your phone is back online.',
    },
    unreachable: {
      title: 'Can’t reach your drive',
      message: 'Check that it’s switched on and connected. Backup continues by itself.',
    },
    quota_exceeded: {
      title: 'Not enough space',
      message: 'Your space on the drive is full. Empty Trash, or ask the drive’s owner for more.',
    },
    disk_full: {
      title: 'Not enough space',
      message: 'The drive is full. Delete files and empty Trash to make room.',
    },
    phone_storage_full: {
      title: 'Your phone is almost full',
      message: 'Each item needs some room on your phone while it’s sent. Free up space to go on.',
    },
    export_blocked: {
      title: 'Videos are waiting',
      message: 'Your phone is stuck on one video. If this stays, close Homestow and open it again.',
    },
    unexpected: {
      title: 'Backup is paused',
      message: 'Something went wrong. Backup tries again in a few minutes.',
    },
  },
  exclusions: {
    unselectedPhotos: 'Photos that Homestow can’t see are left out.',
    otherAlbums: 'Only the albums you chose are included.',
    videos: 'Videos are left out.',
    deletedItems: 'What you deleted from the drive is left out.',
  },
  storedCount: 'Backed up',
  queuedCount: 'Waiting',
  number: '{{count, number}}',
  lastSuccess: 'Last backup: {{time}}',
  noSuccess: 'No backup has finished yet',
  preparing: 'Comparing with your drive…',
  progress: '{{sent}} of {{total}}',
  progressLabel: 'Backing up {{name}}',
  turnOn: 'Turn on backup',
  runNow: 'Back up now',
  stop: 'Stop backing up',

  limitedAccess: {
    title: 'Only the photos you chose are covered',
    message: 'Allow full access to back up the rest, and every new photo.',
  },
  backgroundRefreshOff: {
    title: 'Backup runs only while Homestow is open',
    message: 'Turn on Background App Refresh to let it continue.',
  },
  missingAlbum: {
    title: 'An album you chose is missing',
    message: 'It’s empty, or it was renamed or deleted.',
    action: 'Review',
  },
  phoneSettings: 'Settings',

  options: 'Options',
  toggle: 'Automatic backup',
  toggleHint: 'Back up new photos as you take them',
  wifiOnly: 'Wi-Fi only',
  wifiOnlyHint: 'Never use mobile data',
  includeVideos: 'Include videos',
  includeVideosHint: 'At their full quality',
  destination: 'Folder on your drive',
  limits: {
    title: 'What gets backed up',
    originals:
      'Files are copied at full quality, with their date and location. Nothing on your phone is ever changed or deleted.',
    ios: 'An iPhone doesn’t hand over everything. A Live Photo is saved without its video, an edited photo without its original, and an edited video without your edits. Hidden photos, shared albums and unpicked burst shots aren’t included.',
    android:
      'Items in a locked folder, and items that are kept only in another app’s cloud, aren’t included.',
  },

  albums: {
    title: 'Albums',
    all: 'All photos and videos',
    allHint: 'Includes new albums, and items in no album',
    chosenCount_one: '{{count, number}} album',
    chosenCount_other: '{{count, number}} albums',
    listHint: 'An item is backed up if it’s in any album that is switched on.',
    emptyTitle: 'No albums',
    emptyText: 'Albums on this phone appear here.',
  },

  deleted: {
    title_one: '{{count, number}} item deleted from the drive',
    title_other: '{{count, number}} items deleted from the drive',
    hint: 'Still on this phone',
    message:
      'Backup leaves out what you deleted from your drive. Anything that’s still on this phone can be put back.',
    action: 'Back up again',
  },

  failures: {
    title: 'Not backed up',
    count_one: '{{count, number}} item couldn’t be backed up',
    count_other: '{{count, number}} items couldn’t be backed up',
    hint: 'See why and try again',
    photoFrom: 'Photo from {{date}}',
    videoFrom: 'Video from {{date}}',
    nextRetry: 'Next try: {{time}}',
    retry: 'Retry {{name}}',
    retryAll: 'Retry all',
    retryStarted: 'Added back to the queue',
    emptyTitle: 'No problems',
    emptyText: 'Anything that can’t be backed up appears here, with the reason.',
    /** By `BackupErrorReason`. A reason without an entry shows the app's general text for it. */
    reasons: {
      asset_missing: 'Your phone can’t find this item.',
      asset_unreadable: 'Your phone couldn’t open this item.',
      export_timeout: 'Your phone took too long to fetch this item.',
      unreachable: 'The connection kept dropping while this was sent.',
    },
  },

  reminder: {
    title: 'Some photos aren’t backed up',
    body: 'They’ve been waiting for three days. Open Homestow to finish the backup.',
  },
  progressNotification: {
    channelName: 'Backup progress',
    title: 'Backing up to your drive',
    body_one: '{{count, number}} item left',
    body_other: '{{count, number}} items left',
  },
};
