import { formatCount } from '../format-count';

export const visits = {
  title: 'My Visits',
  summary: (visitCount: number, cityCount: number) =>
    `${formatCount(visitCount, 'show')} in ${formatCount(cityCount, 'city', 'cities')}`,
  empty: { message: 'No visits yet — find a show on the map.', action: 'Open the map' },
  signedOut: {
    title: 'Keep what you’ve seen',
    message: 'With a free account, every show you walk into is saved here, and you can rate it.',
  },
  yesterday: 'Yesterday',
  noLongerListed: 'No longer listed',
  waitingToSend: 'Waiting to send',
  moreFailed: 'Earlier visits didn’t load.',

  guestPrompt: 'Sign in to keep your visits and review the shows you see.',
  markVisited: 'Mark as visited',
  checkingPosition: 'Checking where you are…',
  markHint: 'Only people who came in person can review a show.',
  markHintAfterEntrance: 'You passed the entrance today, so this works indoors too.',
  needsLocation: 'Vernimap needs your location to check that you’re at the venue.',
  needsPreciseLocation:
    'Your location is approximate, so Vernimap can’t tell that you’re at the venue.',
  hereToday: (time: string) => `You were here today at ${time}.`,
  hereOn: (date: string) => `You were here on ${date}.`,
  alsoHere: 'Also on here',
  markOtherVisited: 'Saw it',
  markOtherVisitedLabel: (title: string) => `Saw it: ${title}`,

  tooFar: (distance: string) => `You’re ${distance} from the entrance. Try again at the door.`,
  fixFailures: {
    no_fix: 'Your phone couldn’t find its position. Try again just outside the entrance.',
    accuracy_too_low: 'Your position isn’t exact enough here. Try again just outside the entrance.',
    mocked: 'Your phone is using a simulated location, which doesn’t count as a visit.',
  },

  refusalTitles: {
    visit: (title: string) => `Your visit to “${title}” wasn’t saved`,
    'review-save': (title: string) => `Your review of “${title}” wasn’t saved`,
    'review-delete': (title: string) => `Your review of “${title}” wasn’t deleted`,
  },
  refusalToast: (title: string) => `${title}. My Visits says why.`,
  refusalReasons: {
    accuracy_too_low: 'Your position wasn’t exact enough.',
    too_far: 'You were too far from the entrance.',
    exhibition_not_started: 'The show hadn’t opened yet.',
    exhibition_ended: 'The show had already ended.',
    arrival_too_old: 'Your phone was offline for more than a week after the visit.',
    arrival_in_future: 'Your phone’s clock is ahead. Set it to automatic and try again.',
    visit_required: 'Only people who came in person can review a show.',
    not_found: 'The show is no longer listed.',
  },
  unknownRefusal: 'Vernimap couldn’t accept it.',
  keptText: (text: string) => `You wrote: “${text}”`,
  dismiss: 'Dismiss',
};
