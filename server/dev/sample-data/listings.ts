import { z } from 'zod';
import { createRandom, getCyclicItem } from '../random.js';
import { readCsv } from './read-csv.js';
import { createSampleId } from './sample-id.js';
import { allSeries, type SampleWork } from './series.js';

export interface SampleVenue {
  id: string;
  name: string;
  kind: 'gallery' | 'art_space' | 'museum' | 'fair';
  lat: number;
  lng: number;
  address: string;
  city: string;
  countryCode: string;
  openingHours: string;
  parentFairId?: string;
}

export interface SampleExhibition {
  venue: SampleVenue;
  title: string;
  text: string;
  works: SampleWork[];
  /** Days from today; negative in the past. */
  startDayOffset: number;
  endDayOffset: number;
  isDraft?: boolean;
  fairId?: string;
}

/** The first rows of venues.csv. */
const HELSINKI_VENUE_COUNT = 50;

const OPENING_HOURS = [
  'Mo-Su 10:00-20:00',
  'Tu-Fr 11:00-18:00; Sa-Su 12:00-16:00',
  'We-Su 12:00-18:00',
  'Tue-Sun 11am-7pm',
  'Mo-Sa 10:00-18:00; Su 12:00-17:00',
  'Tu-Sa 10:00-14:00,16:30-20:00',
  'Tu-Su 11:00-17:00; Th 11:00-21:00',
  'By appointment',
  'Mo-Su 09:00-22:00',
  'Th-Su 12:00-19:00',
  'Tuesday to Saturday 11-18',
];

function createVenue(venue: Omit<SampleVenue, 'id' | 'openingHours'>, index: number): SampleVenue {
  return {
    ...venue,
    id: createSampleId('venue', venue.city, venue.name),
    openingHours: getCyclicItem(OPENING_HOURS, index),
  };
}

/**
 * A current exhibition of the series at `index`; every seventh is in its last week. The dates
 * stay two days clear of today, so that it is current in every time zone.
 */
export function createSoloExhibition(venue: SampleVenue, index: number): SampleExhibition {
  const { title: seriesTitle, text, works } = getCyclicItem(allSeries, index);
  // A series that is shown again elsewhere takes the title of one of its works.
  const workTitle = getCyclicItem(works, Math.floor(index / allSeries.length)).title;
  const title = index < HELSINKI_VENUE_COUNT ? seriesTitle : workTitle;
  const random = createRandom(venue.id);
  const startDayOffset = -random.getInteger(12, 45);
  const endDayOffset = index % 7 === 0 ? random.getInteger(2, 5) : random.getInteger(9, 60);
  return { venue, title, text, works, startDayOffset, endDayOffset };
}

/** The first 30 are in one district of Helsinki. */
export const sampleVenues = readCsv('venues.csv', {
  name: z.string(),
  kind: z.enum(['gallery', 'art_space', 'museum']),
  city: z.string(),
  countryCode: z.string(),
  address: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
}).map(createVenue);

export function getVenue(name: string): SampleVenue {
  const venue = sampleVenues.find((candidate) => candidate.name === name);
  if (!venue) throw new Error(`venues.csv has no row with name ${name}`);
  return venue;
}
