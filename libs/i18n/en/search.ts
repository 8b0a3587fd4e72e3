import { formatCount } from '../format-count';

export const search = {
  label: 'Search a city',
  sections: { nearby: 'Near you', worldwide: 'Worldwide', recent: 'Recent' },
  clearRecent: 'Clear recent searches',
  exhibitionCount: (count: number) => `${formatCount(count, 'show')} on now`,
  nameWithMatch: (name: string, matchedName: string) => `${name} (${matchedName})`,
  locked: 'Locked, sign in to open',
  noExhibitions: (city: string) => `Nothing is on in ${city} right now.`,
  awaitingPosition: 'Cities near you unlock as soon as your phone finds its position.',
  start: {
    title: 'Where to next?',
    message: 'Type a city, and we’ll take you to the heart of its art scene.',
  },
  noResults: {
    title: 'No city found',
    message: (query: string) =>
      `Nothing matches “${query}”. Check the spelling, or try a larger city nearby.`,
  },
  noLocation: {
    title: 'Search needs a location or an account',
    message: 'Guests can search within 50 km of where they are. Sign in to search anywhere.',
  },
  offer: {
    title: 'Every city, free',
    message: 'Sign in with your e-mail to search anywhere and keep your visits.',
  },
};
