import type { Database } from '../database/connection.js';
import type { ExhibitionSummary } from '../exhibitions/exhibition-summary.schemas.js';
import { toExhibitionSummary } from '../exhibitions/exhibitions.repository.js';
import { getExhibition } from '../exhibitions/exhibitions.service.js';
import { selectFairs } from '../fairs/fairs.repository.js';
import { selectVenues } from '../venues/venues.repository.js';
import { toVenue } from '../venues/venues.service.js';
import { findEditorExhibitions, selectEditorWorks } from './editors.repository.js';
import type { ExhibitionPhase } from './editors.schemas.js';

function getPhase({ status, startsAt }: ExhibitionSummary, now: Date): ExhibitionPhase {
  if (status !== 'published') return status;
  return new Date(startsAt) > now ? 'upcoming' : 'current';
}

/** `venueIds` must not be empty. */
export async function getEditorListings(database: Database, venueIds: string[], now: Date) {
  const venueQuery = selectVenues(database).where('venues.id', 'in', venueIds);
  const [venues, fairs, exhibitions] = await Promise.all([
    venueQuery.orderBy('venues.name').execute(),
    selectFairs(database)
      .where((where) =>
        where('fairs.venueId', 'in', venueIds).or(
          'fairs.id',
          'in',
          venueQuery.clearSelect().select('venues.parentFairId'),
        ),
      )
      .execute(),
    findEditorExhibitions(database, venueIds),
  ]);
  return {
    venues: venues.map((venue) => ({
      ...toVenue(venue, now),
      fairs: fairs.filter(({ venueId }) => venueId === venue.id),
      parentFair: fairs.find(({ id }) => id === venue.parentFairId) ?? null,
    })),
    exhibitions: exhibitions.map((row) => {
      const summary = toExhibitionSummary(row, now);
      return { ...summary, phase: getPhase(summary, now) };
    }),
  };
}

export async function getEditorExhibition(database: Database, id: string, now: Date) {
  const exhibition = await getExhibition(database, id, now);
  const works = await selectEditorWorks(database).where('walls.exhibitionId', '=', id).execute();
  const worksByWallId = Map.groupBy(works, ({ wallId }) => wallId);
  const walls = exhibition.walls.map((wall) => ({
    ...wall,
    works: worksByWallId.get(wall.id) ?? [],
  }));
  return { ...exhibition, phase: getPhase(exhibition, now), walls };
}

export async function getEditorWall(database: Database, id: string) {
  const wall = await database
    .selectFrom('walls')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...wall, works: await selectEditorWorks(database).where('wallId', '=', id).execute() };
}

export function getEditorWork(database: Database, id: string) {
  return selectEditorWorks(database).where('works.id', '=', id).executeTakeFirstOrThrow();
}
