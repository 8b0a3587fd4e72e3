import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.js';
import { assertSameParent, authorizeExhibition, authorizeWall } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { getEditorWall } from '../editors/editors.service.js';
import { isEvenLayout, layOutEvenly } from '../layout/wall-layout.js';
import { assertCapacity } from './capacity.js';
import {
  deleteRow,
  findWallRows,
  findWorkRows,
  hasRow,
  insertWalls,
  savePositions,
  saveWallOrder,
  updateWallSize,
} from './works-editing.repository.js';
import type { WallInput, WallPatch } from './works-editing.schemas.js';

async function findOtherWallIds(database: Database, wall: { id: string; exhibitionId: string }) {
  const walls = await findWallRows(database, wall.exhibitionId);
  return walls.map(({ id }) => id).filter((id) => id !== wall.id);
}

/** An evenly laid out wall stays so at its new size. */
export async function updateWall({ database, user }: EditingContext, id: string, patch: WallPatch) {
  const wall = await authorizeWall(database, user, id);
  assertSameParent('exhibitionId', wall.exhibitionId, patch.exhibitionId);
  const updated = { ...wall, ...patch };
  await updateWallSize(database, updated);
  const works = await findWorkRows(database, id);
  if (isEvenLayout(wall, works)) await savePositions(database, layOutEvenly(updated, works));
  if (patch.order !== undefined) {
    const otherIds = await findOtherWallIds(database, wall);
    await saveWallOrder(database, otherIds.toSpliced(patch.order, 0, id));
  }
  return getEditorWall(database, id);
}

export async function createWall(context: EditingContext, exhibitionId: string, input: WallInput) {
  const { database, user } = context;
  const { id = randomUUID(), ...fields } = input;
  await authorizeExhibition(database, user, exhibitionId);
  if (!(await hasRow(database, 'walls', id))) {
    const order = await assertCapacity(database, exhibitionId, { wallCount: 1, workCount: 0 });
    await insertWalls(database, [{ ...fields, id, exhibitionId, order }]);
  }
  return updateWall(context, id, { ...fields, exhibitionId });
}

export async function deleteWall({ database, user }: EditingContext, id: string): Promise<void> {
  const wall = await authorizeWall(database, user, id);
  await deleteRow(database, 'walls', id);
  await saveWallOrder(database, await findOtherWallIds(database, wall));
}

export async function layOutWall({ database, user }: EditingContext, id: string) {
  const wall = await authorizeWall(database, user, id);
  await savePositions(database, layOutEvenly(wall, await findWorkRows(database, id)));
  return getEditorWall(database, id);
}
