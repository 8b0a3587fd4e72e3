import { randomUUID } from 'node:crypto';
import type { Database } from '../database/connection.js';
import { authorizeWall, authorizeWork } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { resolveImageName } from '../editors/editing-rules.js';
import { getEditorWork } from '../editors/editors.service.js';
import { HttpError } from '../http/problem.js';
import { placeInLayout, removeFromLayout } from '../layout/layout-changes.js';
import { assertCapacity } from './capacity.js';
import {
  deleteRow,
  findWallRows,
  findWorkRows,
  hasRow,
  insertWorks,
  savePositions,
  updateWorkRow,
} from './works-editing.repository.js';
import type { WorkInput, WorkPatch } from './works-editing.schemas.js';

type AuthorizedWork = Awaited<ReturnType<typeof authorizeWork>>;

/** The rights to a work extend to the walls of its exhibition and to no others. */
async function loadSiblingWall(database: Database, work: AuthorizedWork, wallId: string) {
  const wall = (await findWallRows(database, work.exhibitionId)).find(({ id }) => id === wallId);
  if (wall) return { ...wall, works: await findWorkRows(database, wallId) };
  const detail = `wallId ${wallId} is not a wall of exhibition ${work.exhibitionId}`;
  throw new HttpError(403, 'parent_immutable', detail);
}

async function removeFromWallLayout(database: Database, work: AuthorizedWork): Promise<void> {
  const wall = await loadSiblingWall(database, work, work.wallId);
  await savePositions(database, removeFromLayout(wall, wall.works, work.id));
}

export async function updateWork({ database, user }: EditingContext, id: string, patch: WorkPatch) {
  const work = await authorizeWork(database, user, id);
  const { imageUrl, xCm, yCm, wallId = work.wallId, ...changes } = patch;
  const wall = await loadSiblingWall(database, work, wallId);
  const imageName = await resolveImageName(database, 'imageUrl', imageUrl);
  if (wallId !== work.wallId) await removeFromWallLayout(database, work);
  await updateWorkRow(database, id, { ...changes, wallId, imageName });
  const movedWorks = placeInLayout(wall, wall.works, { ...work, ...changes }, { xCm, yCm });
  await savePositions(database, movedWorks);
  return getEditorWork(database, id);
}

export async function createWork(context: EditingContext, wallId: string, input: WorkInput) {
  const { database, user } = context;
  const { id = randomUUID(), ...fields } = input;
  const wall = await authorizeWall(database, user, wallId);
  if (!(await hasRow(database, 'works', id))) {
    await assertCapacity(database, wall.exhibitionId, { wallCount: 0, workCount: 1 });
    await insertWorks(database, [{ id, wallId, title: fields.title }]);
  }
  return updateWork(context, id, { ...fields, wallId });
}

export async function deleteWork({ database, user }: EditingContext, id: string): Promise<void> {
  await removeFromWallLayout(database, await authorizeWork(database, user, id));
  await deleteRow(database, 'works', id);
}
