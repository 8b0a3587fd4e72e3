import { randomUUID } from 'node:crypto';
import { assertSameParent, authorizeFair, authorizeVenue } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { assertDateOrder, getReferencedFair } from '../editors/editing-rules.js';
import { createValidationError, HttpError } from '../http/problem.js';
import { deleteVenueRows } from '../venues/venues-editing.repository.js';
import {
  deleteFairRow,
  findParticipants,
  insertFair,
  updateFairRow,
} from './fairs-editing.repository.js';
import type { FairInput, FairPatch } from './fairs-editing.schemas.js';

export async function updateFair({ database, user }: EditingContext, id: string, patch: FairPatch) {
  const fair = await authorizeFair(database, user, id);
  assertSameParent('venueId', fair.venueId, patch.venueId);
  assertDateOrder({ ...fair, ...patch });
  await updateFairRow(database, id, patch);
  return getReferencedFair(database, 'id', id);
}

export async function createFair(context: EditingContext, input: FairInput) {
  const { database, user } = context;
  const { id = randomUUID(), ...fields } = input;
  const venue = await authorizeVenue(database, user, fields.venueId);
  if (venue.kind !== 'fair') {
    const message = `venueId ${venue.id} has kind ${venue.kind}, not fair`;
    throw createValidationError({ parameter: 'venueId', message });
  }
  assertDateOrder(fields);
  const isInserted = await insertFair(database, { ...fields, id });
  return isInserted ? getReferencedFair(database, 'id', id) : updateFair(context, id, fields);
}

/** Deletes the user's own booths with the fair. Exhibitions at other venues become independent. */
export async function deleteFair({ database, user, now }: EditingContext, id: string) {
  await authorizeFair(database, user, id);
  const participants = await findParticipants(database, user, id);
  const otherCount = participants.filter(({ isEditable }) => !isEditable).length;
  if (otherCount > 0) {
    const detail = `fair ${id} holds booths or exhibitions of ${otherCount} venues of other editors`;
    throw new HttpError(409, 'fair_in_use', detail);
  }
  const booths = participants.filter(({ parentFairId }) => parentFairId === id);
  const boothIds = booths.map((booth) => booth.id);
  await deleteVenueRows(database, boothIds, now);
  await deleteFairRow(database, id);
}
