import { DateTime } from 'luxon';
import type { Database } from '../src/database/connection.js';
import { layOutEvenly } from '../src/layout/wall-layout.js';
import { createRandom } from './random.js';
import type { SampleExhibition } from './sample-data/listings.js';
import { createSampleId } from './sample-data/sample-id.js';
import { getImageName } from './sample-images.js';

const MAX_WORKS_PER_WALL = 3;
const WORK_GAP_CM = 56;
/** Added to the gap at both ends of a wall. */
const END_MARGIN_CM = 20;

export function getOffsetDate(today: string, dayOffset: number): DateTime {
  return DateTime.fromISO(today, { zone: 'utc' }).plus({ days: dayOffset });
}

export function getDateRange(
  today: string,
  period: Pick<SampleExhibition, 'startDayOffset' | 'endDayOffset'>,
) {
  return {
    startDate: getOffsetDate(today, period.startDayOffset).toFormat('yyyy-MM-dd'),
    endDate: getOffsetDate(today, period.endDayOffset).toFormat('yyyy-MM-dd'),
  };
}

export function getExhibitionId({ venue, title }: SampleExhibition): string {
  return createSampleId('exhibition', venue.id, title);
}

function getStatus({
  isDraft,
  endDayOffset,
}: SampleExhibition): 'draft' | 'archived' | 'published' {
  if (isDraft) return 'draft';
  return endDayOffset < 0 ? 'archived' : 'published';
}

function createWalls(exhibition: SampleExhibition, year: number) {
  const exhibitionId = getExhibitionId(exhibition);
  const random = createRandom(exhibitionId);
  const heightCm = exhibition.venue.kind === 'museum' ? 380 : random.pickItem([300, 320, 340]);
  const sizedWorkCount = exhibition.works.filter((work) => work.widthCm !== null).length;
  const wallCount = Math.ceil(sizedWorkCount / MAX_WORKS_PER_WALL);
  const worksPerWall = Math.ceil(sizedWorkCount / wallCount);

  return Array.from({ length: wallCount }, (_, order) => {
    const endIndex = order === wallCount - 1 ? undefined : (order + 1) * worksPerWall;
    const works = exhibition.works.slice(order * worksPerWall, endIndex);
    const spanCm = works.reduce(
      (sum, { widthCm }) => (widthCm ? sum + widthCm + WORK_GAP_CM : sum),
      WORK_GAP_CM,
    );
    const id = createSampleId('wall', exhibitionId, order);
    const wall = { id, exhibitionId, order, widthCm: spanCm + 2 * END_MARGIN_CM, heightCm };
    const workRows = layOutEvenly({ widthCm: spanCm, heightCm }, works).map(
      ({ artwork, ...work }, index) => ({
        ...work,
        id: createSampleId('work', id, index),
        wallId: id,
        xCm: work.xCm + END_MARGIN_CM,
        year: year - createRandom(work.title).getInteger(1, 3),
        imageName: artwork && getImageName(artwork),
      }),
    );
    return { wall, workRows };
  });
}

/** Inserts `exhibitions` with their walls and works. Their venues and images must exist. */
export async function insertExhibitions(
  database: Database,
  exhibitions: SampleExhibition[],
  today: string,
): Promise<void> {
  const rows = exhibitions.map((exhibition) => ({
    id: getExhibitionId(exhibition),
    venueId: exhibition.venue.id,
    fairId: exhibition.fairId,
    title: exhibition.title,
    text: exhibition.text,
    status: getStatus(exhibition),
    ...getDateRange(today, exhibition),
  }));
  const { year } = getOffsetDate(today, 0);
  const walls = exhibitions.flatMap((exhibition) => createWalls(exhibition, year));
  await database.insertInto('exhibitions').values(rows).execute();
  await database
    .insertInto('walls')
    .values(walls.map(({ wall }) => wall))
    .execute();
  await database
    .insertInto('works')
    .values(walls.flatMap(({ workRows }) => workRows))
    .execute();
}
