import { formatCount } from '../format-count';

export const common = {
  appName: 'Vernimap',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  retry: 'Retry',
  loading: 'Loading',
  offlineBanner: 'Offline — showing saved data',
  takeMeThere: 'Take me there',
  visited: 'Visited',
  thumbsUpCount: (count: number) => formatCount(count, 'thumb up', 'thumbs up'),
  tabs: { map: 'Map', visits: 'My Visits', settings: 'Settings' },
  errorTitle: 'That didn’t load',
  errors: {
    network_unreachable: 'Vernimap can’t be reached. Check your connection and try again.',
    timeout: 'This is taking too long. Check your connection and try again.',
    rateLimited: 'That was a lot at once. Wait a moment and try again.',
    unknown: 'Something went wrong on our side. Please try again.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here hasn’t been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
  },
  notFound: {
    title: 'Nothing hangs here',
    message: 'This link doesn’t lead anywhere in Vernimap.',
    action: 'Go to the map',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your visits and saved shows are safe.',
    action: 'Try again',
  },
};
