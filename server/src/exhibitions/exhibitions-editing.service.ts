import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.js';
import { assertSameParent, authorizeExhibition, authorizeVenue } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { assertDateOrder, getReferencedFair, resolveImageName } from '../editors/editing-rules.js';
import { getEditorExhibition } from '../editors/editors.service.js';
import { createValidationError } from '../http/problem.js';
import { getLocalDate } from '../venues/local-time.js';
import {
  deleteExhibitionRows,
  insertExhibition,
  updateExhibitionRow,
} from './exhibitions-editing.repository.js';
import type { ExhibitionInput, ExhibitionPatch } from './exhibitions-editing.schemas.js';

type AuthorizedExhibition = Awaited<ReturnType<typeof authorizeExhibition>>;

async function resolveFairId(
  database: Database,
  { venueId, kind, parentFairId }: AuthorizedExhibition,
  fairId: string | null,
): Promise<string | null> {
  if (parentFairId) {
    assertSameParent('fairId', parentFairId, fairId ?? undefined);
    return parentFairId;
  }
  const fair = fairId ? await getReferencedFair(database, 'fairId', fairId) : undefined;
  // A fair's pin lists only exhibitions of its editions, so any other would be on no pin.
  if (kind === 'fair' && fair?.venueId !== venueId) {
    const message = `fairId ${fairId} is not an edition held at venue ${venueId}, whose kind is fair`;
    throw createValidationError({ parameter: 'fairId', message });
  }
  return fairId;
}

/** Whether an exhibition that is not a draft is published or archived follows from its endDate. */
function resolveStatus(isDraft: boolean, endDate: string, venueDate: string) {
  if (isDraft) return 'draft';
  return endDate < venueDate ? 'archived' : 'published';
}

function assertEnded(endDate: string, venueDate: string): void {
  if (endDate < venueDate) return;
  const message = `status "archived" requires an endDate before ${venueDate}, not ${endDate}`;
  throw createValidationError({ parameter: 'status', message });
}

export async function updateExhibition(
  { database, user, now }: EditingContext,
  id: string,
  patch: ExhibitionPatch,
) {
  const exhibition = await authorizeExhibition(database, user, id);
  const { venueId, coverImageUrl, ...changes } = patch;
  const updated = { ...exhibition, ...changes };
  assertSameParent('venueId', exhibition.venueId, venueId);
  assertDateOrder(updated);
  const venueDate = getLocalDate(now, exhibition.timeZone);
  if (patch.status === 'archived') assertEnded(updated.endDate, venueDate);
  await updateExhibitionRow(database, id, {
    ...changes,
    artistNames: updated.artistNames || null,
    coverImageName: await resolveImageName(database, 'coverImageUrl', coverImageUrl),
    fairId: await resolveFairId(database, exhibition, updated.fairId),
    status: resolveStatus(updated.status === 'draft', updated.endDate, venueDate),
  });
  return getEditorExhibition(database, id, now);
}

export async function createExhibition(context: EditingContext, input: ExhibitionInput) {
  const { id = randomUUID(), ...fields } = input;
  const { venueId, title, startDate, endDate } = fields;
  await authorizeVenue(context.database, context.user, venueId);
  assertDateOrder(fields);
  await insertExhibition(context.database, { id, venueId, title, startDate, endDate });
  return updateExhibition(context, id, fields);
}

export async function deleteExhibition({ database, user, now }: EditingContext, id: string) {
  await authorizeExhibition(database, user, id);
  await deleteExhibitionRows(database, [id], now);
}
