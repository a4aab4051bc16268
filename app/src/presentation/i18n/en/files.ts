export const files = {
  categories: {
    all: 'All',
    photo: 'Photos',
    video: 'Videos',
    music: 'Music',
    document: 'Documents',
    other: 'Other',
  },
  directory: 'Folder',
  emptyTitle: 'No files yet',
  emptyText: 'Turn on backup, and your photos will appear here.',
};
