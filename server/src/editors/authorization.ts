// The only module that decides who may edit. Each function throws 404 for a missing record and for
// another editor's draft, and 403 for any other record that is not the user's. In a transaction it
// also locks the venue, fair or exhibition, so that writes to one of them run one at a time.
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { createNotFoundError, HttpError } from '../http/problem.js';
import type { SessionUser } from '../sessions/sessions.repository.js';

export function assertIsEditor(user: SessionUser): void {
  if (user.editorVenueIds.length > 0) return;
  throw new HttpError(403, 'not_editor', `user ${user.id} is not an editor of any venue`);
}

/** Refers to the table `venues` of the enclosing query. */
export function isVenueEditable(user: SessionUser): RawBuilder<boolean> {
  return sql`exists(select from venue_editors where venue_id = venues.id and user_id = ${user.id})`;
}

function checkAccess<Row extends { isEditable: boolean; status?: string }>(
  row: Row | undefined,
  recordType: string,
  id: string,
): Row {
  if (row?.isEditable) return row;
  if (!row || row.status === 'draft') throw createNotFoundError(recordType, id);
  throw new HttpError(403, 'not_editor', `${recordType} ${id} is not editable by this user`);
}

export async function authorizeVenue(database: Database, user: SessionUser, id: string) {
  const venue = await database
    .selectFrom('venues')
    .selectAll()
    .select(isVenueEditable(user).as('isEditable'))
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return checkAccess(venue, 'venue', id);
}

export async function authorizeFair(database: Database, user: SessionUser, id: string) {
  const fair = await database
    .selectFrom('fairs')
    .innerJoin('venues', 'venues.id', 'fairs.venueId')
    .selectAll('fairs')
    .select(isVenueEditable(user).as('isEditable'))
    .where('fairs.id', '=', id)
    .forUpdate('fairs')
    .executeTakeFirst();
  return checkAccess(fair, 'fair', id);
}

function selectExhibition(database: Database, user: SessionUser) {
  return database
    .selectFrom('exhibitions')
    .innerJoin('venues', 'venues.id', 'exhibitions.venueId')
    .selectAll('exhibitions')
    .select(['venues.kind', 'venues.parentFairId', 'venues.timeZone'])
    .select(isVenueEditable(user).as('isEditable'))
    .where('exhibitions.deletedAt', 'is', null)
    .forNoKeyUpdate('exhibitions');
}

export async function authorizeExhibition(database: Database, user: SessionUser, id: string) {
  const query = selectExhibition(database, user).where('exhibitions.id', '=', id);
  return checkAccess(await query.executeTakeFirst(), 'exhibition', id);
}

export async function authorizeWall(database: Database, user: SessionUser, id: string) {
  const wallQuery = database.selectFrom('walls').where('id', '=', id);
  const exhibition = await selectExhibition(database, user)
    .where('exhibitions.id', '=', wallQuery.select('exhibitionId'))
    .executeTakeFirst();
  checkAccess(exhibition, 'wall', id);
  // Read under the lock, because the write that held it may have changed the wall.
  return wallQuery.selectAll().executeTakeFirstOrThrow(() => createNotFoundError('wall', id));
}

export async function authorizeWork(database: Database, user: SessionUser, id: string) {
  const workQuery = database
    .selectFrom('works')
    .innerJoin('walls', 'walls.id', 'works.wallId')
    .where('works.id', '=', id)
    .select('walls.exhibitionId');
  const exhibition = await selectExhibition(database, user)
    .where('exhibitions.id', '=', workQuery)
    .executeTakeFirst();
  checkAccess(exhibition, 'work', id);
  return workQuery
    .selectAll('works')
    .executeTakeFirstOrThrow(() => createNotFoundError('work', id));
}

/** Rights follow a record's parent, so an update may repeat the parent's id but not change it. */
export function assertSameParent(
  parameter: string,
  currentId: string | null,
  requestedId: string | null | undefined,
): void {
  if (requestedId === undefined || requestedId === currentId) return;
  const detail = `${parameter} cannot change from ${currentId} to ${requestedId}`;
  throw new HttpError(403, 'parent_immutable', detail);
}
