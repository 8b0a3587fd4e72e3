import { formatCount } from '../format-count';

export const exhibition = {
  viewWalls: 'View walls',
  openWalls: 'See the walls at true scale',
  readMore: 'Read more',
  readLess: 'Show less',
  dates: 'Dates',
  today: 'Today',
  hours: 'Hours',
  visitors: 'Visitors',
  noRatings: 'No ratings yet',
  ratingCount: (count: number) => formatCount(count, 'rating'),
  tally: (thumbsUp: number, thumbsDown: number) =>
    `Visitors: ${thumbsUp} thumbs up, ${thumbsDown} thumbs down`,
  workCount: (count: number) => formatCount(count, 'work'),
  visit: 'Plan your visit',
  atFair: (fairName: string) => `Part of ${fairName}`,
  arrived: "You're here",
  draft: { title: 'Draft', message: 'Only this venue’s editors can see this show.' },
  ended: (date: string) => `This show ended on ${date}.`,
  upcoming: (date: string) => `This show opens on ${date}.`,
  notFound: {
    title: 'No longer listed',
    message: 'This show has been taken off the map, or the link is wrong.',
    action: 'See what’s on now',
  },
};
