import { formatCount } from '../format-count';

export const settings = {
  title: 'Settings',
  account: 'Account',
  guestTitle: 'Art in every city',
  guestMessage: 'A free account unlocks every city, and keeps your visits, ratings and reviews.',
  signedIn: 'Signed in',
  units: {
    label: 'Units',
    auto: 'Automatic',
    metric: 'Metric',
    imperial: 'Imperial',
    example: (near: string, far: string) => `Distances look like ${near} and ${far}.`,
  },
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  more: 'More',
  editor: 'Your venues',
  editorSubtitle: (count: number) => `Edit the shows and works of ${formatCount(count, 'venue')}`,
  listGallery: 'List your gallery',
  listGallerySubtitle: 'Write to us to put your shows on the map',
  listGalleryMailSubject: 'List my gallery on Vernimap',
  about: {
    title: 'About',
    subtitle: 'Data credits, and what we store',
    tagline: 'A map, the art and the route to it.',
    version: (version: string) => `Version ${version}`,
    storedLabel: 'What we store',
    stored: [
      {
        title: 'Without an account',
        text: 'Nothing about you. Settings, saved shows and recent searches stay on this phone.',
      },
      {
        title: 'With an account',
        text: 'Your e-mail address, units, visits, ratings, reviews and reports. With two-factor on, your phone number too. Deleting the account removes all of it.',
      },
      {
        title: 'Your location',
        text: 'Used only while the app is open, and sent to us to find routes and nearby cities. We keep it only as part of a visit, and show it to nobody else.',
      },
      {
        title: 'Your reviews',
        text: 'Others see the thumb, the text and the month of your visit, never your name or address.',
      },
      { title: 'No ads, no tracking', text: 'There are no analytics, and nothing is sold.' },
    ],
    creditsLabel: 'Data credits',
    credits: [
      {
        title: 'Streets and routes',
        text: '© OpenStreetMap contributors, ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
      { title: 'Cities', text: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
      {
        title: 'World map',
        text: 'Natural Earth, public domain',
        url: 'https://www.naturalearthdata.com',
      },
      { title: 'Map style', text: 'Protomaps, drawn by MapLibre', url: 'https://protomaps.com' },
    ],
    linkFailed: (url: string) => `No browser opened ${url}.`,
  },
};
