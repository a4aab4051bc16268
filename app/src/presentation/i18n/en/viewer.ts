export const viewer = {
  share: 'Share',
  details: 'Details',
  next: 'Next',
  previous: 'Previous',
  photoFailed: 'Couldn’t load this photo',
  opening: 'Opening…',
  preparingTitle: 'Preparing the preview…',
  preparingText: 'A long document can take a minute the first time.',
  page: 'Page {{pageNumber, number}}',
  pageCounter: 'Page {{pageNumber, number}} of {{pageCount, number}}',
  noPreview: 'Preview not available',
  noPreviewReasons: {
    unsupported: 'Homestow can’t show this kind of file. Download it to open it in another app.',
    undecodable:
      'Homestow can’t show this file. It’s stored on your drive just as it was uploaded.',
    password_protected: 'This file has a password. Download it to open it in another app.',
    too_large: 'This file is too large to show here. Download it to open it in another app.',
    program_missing:
      'The drive needs extra software to show this kind of file. Its owner can install it.',
  },
  fields: {
    name: 'Name',
    taken: 'Taken',
    resolution: 'Resolution',
    duration: 'Length',
    size: 'Size',
    modified: 'Last changed',
  },
};

export const playback = {
  play: 'Play',
  pause: 'Pause',
  replay: 'Play again',
  position: 'Playback position',
  positionOfDuration: '{{position}} of {{duration}}',
  failed: 'Couldn’t play this',
  convertingTitle: 'Preparing this video…',
  convertingText: 'Your drive is converting it for this phone. It starts when it’s ready.',
  quality: 'Video quality',
  qualityLabel: 'Video quality: {{quality}}',
  qualities: { original: 'Original', transcoded: '720p' },
  qualityOptions: { original: 'Original (best picture)', transcoded: '720p (smoother, less data)' },
  renditionPending: 'Preparing a smoother version…',
  nowPlaying: 'Now playing',
  nowPlayingTrack: 'Now playing: {{name}}',
  trackCounter: 'Track {{trackNumber, number}} of {{trackCount, number}}',
  nextTrack: 'Next track',
  previousTrack: 'Previous track',
  closePlayer: 'Stop playing',
};

export const cast = {
  title: 'Show on TV',
  searching: 'Looking for TVs at home…',
  hint: 'These TVs are on the same network as your drive.',
  emptyTitle: 'No TV found',
  emptyText:
    'Switch the TV on, connect it to the same network as your drive, and turn on DLNA or media sharing in its settings.',
  searchAgain: 'Search again',
  showing: 'Showing on {{name}}',
  failed: 'Couldn’t show this on {{name}}',
  photosOnly: 'Only photos are shown on {{name}}',
  stop: 'Stop',
  stopped: 'The last photo stays on the TV until you close it there.',
};
