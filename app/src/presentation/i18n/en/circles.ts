export const circles = {
  emptyTitle: 'No circles yet',
  emptyText: 'A circle is a private group for sharing photos and files.',
};
