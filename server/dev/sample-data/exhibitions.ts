import { boothExhibitions, IN_TOWN_PARTICIPANT_NAMES, sampleFair } from './fair.js';
import { createSoloExhibition, getVenue, sampleVenues, type SampleExhibition } from './listings.js';
import { getSeries, type SampleWork } from './series.js';

const unmeasuredWork = { widthCm: null, heightCm: null, artwork: null };

const videoWork: SampleWork = {
  ...unmeasuredWork,
  artist: 'Marit Lindeqvist',
  title: 'First Ferry',
  medium: 'Single-channel video, 14 min',
  displayType: 'unscaled',
};

function selectWorks(seriesTitles: string[], countPerSeries: number): SampleWork[] {
  return seriesTitles.flatMap((title) => getSeries(title).works.slice(0, countPerSeries));
}

const soloExhibitions = sampleVenues.map((venue, index) => ({
  ...createSoloExhibition(venue, index),
  fairId: IN_TOWN_PARTICIPANT_NAMES.includes(venue.name) ? sampleFair.id : undefined,
}));

const groupExhibition: SampleExhibition = {
  venue: getVenue('Lahdenranta Art Museum'),
  title: 'All the Light We Get: Colour in the North',
  text: [
    'In December, Helsinki has less than six hours of daylight. This exhibition brings together six artists who have made that shortage their subject, and who spend what light there is with great care.',
    'The rooms follow a single day. They open on the water before dawn, pass through a brief, blazing noon and end among lit windows, with a film that was shot from the first ferry of the morning.',
    'The works are on loan from the artists and from private collections. A bench stands in front of the largest: please use it.',
  ].join('\n\n'),
  works: [
    ...selectWorks(['Sea State', 'Deep Channel', 'Second Sun'], 3),
    ...selectWorks(['The Warm Hours', 'North of Evening', 'Lit Windows'], 3),
    videoWork,
  ],
  startDayOffset: -50,
  endDayOffset: 75,
};

const endedExhibitions: SampleExhibition[] = [
  {
    ...getSeries('Silver Rain'),
    venue: getVenue('Galleria Kajo'),
    startDayOffset: -90,
    endDayOffset: -48,
  },
  {
    ...getSeries('Fire Season'),
    title: 'Smoke Signals',
    venue: getVenue('Galleria Vire'),
    startDayOffset: -95,
    endDayOffset: -50,
  },
];

const futureExhibition: SampleExhibition = {
  venue: getVenue('Galleria Kajo'),
  title: 'Thread Count',
  text: 'Three weavers, three looms and about forty kilometres of yarn.',
  works: selectWorks(['Warp and Weather', 'Night Loom', 'Harbour Cloth'], 2),
  startDayOffset: 12,
  endDayOffset: 50,
};

const draftSeries = getSeries('Swimming Pools');
const draftExhibition: SampleExhibition = {
  ...draftSeries,
  venue: getVenue('Galleria Kajo'),
  works: [
    ...draftSeries.works,
    {
      ...unmeasuredWork,
      artist: draftSeries.artist,
      title: 'Diving Board',
      medium: 'Oil and sand on jute',
      displayType: 'wall',
    },
  ],
  startDayOffset: 55,
  endDayOffset: 90,
  isDraft: true,
};

export const sampleExhibitions: SampleExhibition[] = [
  ...soloExhibitions,
  groupExhibition,
  ...boothExhibitions,
  ...endedExhibitions,
  futureExhibition,
  draftExhibition,
];
