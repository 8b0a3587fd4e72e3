import { getCyclicItem } from '../random.js';
import type { SampleExhibition, SampleVenue } from './listings.js';
import { createSampleId } from './sample-id.js';
import { allSeries } from './series.js';

const BOOTH_NAMES = [
  'Andersby Contemporary',
  'Galerie Belmonde',
  'Brandvold & Lie',
  'Casa Oriel',
  'Dunmore Street',
  'Galerie Eisvogel',
  'Fjärde Rummet',
  'Galería Garza Azul',
  'Hanamura Fine Art',
  'Ísafold Projects',
  'Galerii Kajakas',
  'Lumen & Locke',
  'Maison Perrault-Ndiaye',
  'Noordlicht Editions',
  'Okapi Lagos',
  'Galeria Północ',
  'Quayside Works',
  'Studio Rovere',
  'Sørensen Vig',
  'Zeltiņa Gallery',
];

export const IN_TOWN_PARTICIPANT_NAMES = [
  'Galleria Hehku',
  'Galerie Anna Stråhle',
  'Galleria Pouta',
  'Galleria Kruunu',
];

export const fairVenue: SampleVenue = {
  id: createSampleId('venue', 'fair'),
  name: 'Northlight Hall',
  kind: 'fair',
  lat: 60.17274,
  lng: 24.94446,
  address: 'Itäinen teatterikuja 5',
  city: 'Helsinki',
  countryCode: 'FI',
  openingHours: 'Mo-Su 10:00-20:00',
};

export const sampleFair = {
  id: createSampleId('fair'),
  name: 'Northlight Art Fair',
  startDayOffset: -3,
  endDayOffset: 4,
};

export const boothExhibitions = BOOTH_NAMES.map((name, index): SampleExhibition => {
  const { artist, text, works } = getCyclicItem(allSeries, 14 + index * 3);
  return {
    venue: {
      ...fairVenue,
      id: createSampleId('booth', name),
      name,
      kind: 'gallery',
      address: `Hall ${index < 10 ? 'A' : 'B'}, booth ${(index % 10) + 1}`,
      parentFairId: sampleFair.id,
    },
    title: `${artist}: ${getCyclicItem(['New Works', 'In Focus', 'From the Studio'], index)}`,
    text,
    works: works.slice(-3).reverse(),
    startDayOffset: sampleFair.startDayOffset,
    endDayOffset: sampleFair.endDayOffset,
    fairId: sampleFair.id,
  };
});
