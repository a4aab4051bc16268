export const photos = {
  emptyTitle: 'No photos yet',
  emptyText: 'Back up this phone, and your photos will appear here.',
  setUpBackup: 'Set up backup',
};
