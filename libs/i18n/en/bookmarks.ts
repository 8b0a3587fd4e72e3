export const bookmarks = {
  title: 'Saved shows',
  add: 'Save this show',
  remove: 'Remove from saved shows',
  emptyTitle: 'Nothing saved yet',
  emptyMessage: 'Tap the bookmark on a show to keep it here, or plan a walk from what’s nearby.',
};
