import { formatCount } from '../format-count';

export const reviews = {
  heading: (count: number) => (count > 0 ? formatCount(count, 'review') : 'Reviews'),
  empty: 'No reviews yet. They come only from people who were there.',
  showMore: 'More reviews',
  visitedIn: (month: string) => `Visited in ${month}`,
  hidden: 'This review was reported, and other visitors no longer see it.',
  thumbs: { up: 'Worth the walk', down: 'Not for me' },
  editRating: (title: string, thumb: string) => `${thumb}. Edit your review of ${title}`,

  rate: 'Rate',
  rateExhibition: (title: string) => `Rate ${title}`,
  edit: 'Edit review',
  editOwn: 'Edit your review',
  yourReview: 'Your review',
  question: { before: 'How was\n', after: '?' },
  thumbLabel: 'Your rating',
  thumbRequired: 'Choose thumbs up or thumbs down first.',
  textLabel: 'A few words (optional)',
  textHint: 'Shown without your name',
  counter: (count: number, limit: number) => `${count} / ${limit}`,
  save: 'Save review',
  saved: 'Review saved',
  savedOffline: 'Saved. It will be sent when you’re back online.',
  delete: 'Delete review',
  deleted: 'Review deleted',
  confirmDelete: {
    title: 'Delete your review?',
    message: 'Your rating and text go. The show stays in My Visits.',
    confirmLabel: 'Delete',
  },
  confirmDiscard: {
    title: 'Discard what you wrote?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
  },
  visitRequired: {
    title: 'See it first',
    message: 'Only people who came in person can review a show.',
    action: 'Open the show',
  },

  report: 'Report this review',
  confirmReport: {
    title: 'Report this review?',
    message: 'You won’t see it again, and we’ll check it for abuse or spam.',
    confirmLabel: 'Report',
  },
  reported: 'Thanks. We’ll take a look.',
};
