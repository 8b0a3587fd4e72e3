import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.js';
import { assertIsEditor, assertSameParent, authorizeVenue } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { getReferencedFair } from '../editors/editing-rules.js';
import { grantEditor } from '../editors/editors.repository.js';
import { deleteFair } from '../fairs/fairs-editing.service.js';
import { createValidationError, HttpError } from '../http/problem.js';
import {
  deleteVenueRows,
  lockExhibitionIds,
  insertVenues,
  type NewVenue,
  selectEditionIds,
  updateVenueRow,
} from './venues-editing.repository.js';
import type { VenueInput, VenuePatch } from './venues-editing.schemas.js';
import { findVenueRow } from './venues.repository.js';
import { getVenue } from './venues.service.js';

function assertBoothIsNotFair({ kind, parentFairId }: VenuePatch): void {
  if (kind !== 'fair' || !parentFairId) return;
  const message = `kind "fair" is not allowed with parentFairId ${parentFairId}`;
  throw createValidationError({ parameter: 'kind', message });
}

async function applyBoothDefaults(database: Database, input: VenueInput): Promise<NewVenue> {
  const { parentFairId } = input;
  const fair = parentFairId && (await getReferencedFair(database, 'parentFairId', parentFairId));
  const fairVenue = fair ? await findVenueRow(database, fair.venueId) : undefined;

  function getRequiredField<Field extends 'lat' | 'lng' | 'countryCode'>(parameter: Field) {
    const value = input[parameter] ?? fairVenue?.[parameter];
    if (value !== undefined) return value;
    throw createValidationError({ parameter, message: `${parameter} is required` });
  }
  return {
    city: fairVenue?.city,
    openingHours: fairVenue?.openingHours,
    ...input,
    lat: getRequiredField('lat'),
    lng: getRequiredField('lng'),
    countryCode: getRequiredField('countryCode'),
  };
}

/** A fair's pin shows its editions and any other pin its exhibitions, so either would vanish. */
async function assertKindCanChange(
  database: Database,
  venue: { id: string; kind: string },
  kind: string,
): Promise<void> {
  if ((venue.kind === 'fair') === (kind === 'fair')) return;
  const records =
    kind === 'fair'
      ? await lockExhibitionIds(database, [venue.id])
      : await selectEditionIds(database, venue.id).execute();
  if (records.length === 0) return;
  const recordType = kind === 'fair' ? 'exhibitions' : 'fairs';
  const detail = `kind cannot change from ${venue.kind} to ${kind} while the venue has ${recordType}`;
  throw new HttpError(409, 'venue_kind_in_use', detail);
}

export async function updateVenue(context: EditingContext, id: string, patch: VenuePatch) {
  const { database, user, now } = context;
  const venue = await authorizeVenue(database, user, id);
  assertSameParent('parentFairId', venue.parentFairId, patch.parentFairId);
  assertBoothIsNotFair({ ...venue, ...patch });
  await assertKindCanChange(database, venue, patch.kind ?? venue.kind);
  await updateVenueRow(database, venue, patch);
  return getVenue(database, id, now);
}

export async function createVenue(context: EditingContext, input: VenueInput) {
  const { database, user, now } = context;
  const { id = randomUUID(), ...fields } = input;
  assertIsEditor(user);
  assertBoothIsNotFair(fields);
  const venue = await applyBoothDefaults(database, { ...fields, id });
  const insertedIds = await insertVenues(database, [venue]);
  if (insertedIds.length === 0) return updateVenue(context, id, fields);
  await grantEditor(database, user.id, id);
  return getVenue(database, id, now);
}

export async function deleteVenue(context: EditingContext, id: string): Promise<void> {
  const { database, user, now } = context;
  await authorizeVenue(database, user, id);
  for (const fair of await selectEditionIds(database, id).execute()) {
    await deleteFair(context, fair.id);
  }
  await deleteVenueRows(database, [id], now);
}
