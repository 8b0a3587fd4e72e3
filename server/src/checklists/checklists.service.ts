import { randomUUID } from 'node:crypto';
import { assertSameParent, authorizeExhibition, authorizeWall } from '../editors/authorization.js';
import type { EditingContext } from '../editors/editing-context.js';
import { getEditorExhibition } from '../editors/editors.service.js';
import { distributeAcrossWalls } from '../layout/wall-layout.js';
import { assertCapacity } from '../works/capacity.js';
import { MAX_SIDE_CM } from '../works/work-limits.js';
import { hasRow, insertWalls, insertWorks } from '../works/works-editing.repository.js';
import type { ChecklistImport } from './checklists.schemas.js';

/** Appends the works on new walls. The first takes `id`, by which a repeated import is recognised. */
export async function importChecklist(
  { database, user, now }: EditingContext,
  exhibitionId: string,
  { id = randomUUID(), wallWidthCm, wallHeightCm, works }: ChecklistImport,
) {
  await authorizeExhibition(database, user, exhibitionId);
  if (await hasRow(database, 'walls', id)) {
    const firstWall = await authorizeWall(database, user, id);
    assertSameParent('exhibitionId', firstWall.exhibitionId, exhibitionId);
    return getEditorExhibition(database, exhibitionId, now);
  }

  const walls = distributeAcrossWalls(
    { widthCm: wallWidthCm, heightCm: wallHeightCm },
    works.map((work) => ({ widthCm: null, heightCm: null, ...work, displayType: 'wall' as const })),
    MAX_SIDE_CM,
  ).map((wall, index) => ({ ...wall, id: index === 0 ? id : randomUUID() }));
  const added = { wallCount: walls.length, workCount: works.length };
  const firstOrder = await assertCapacity(database, exhibitionId, added);
  await insertWalls(
    database,
    walls.map(({ works, ...wall }, index) => ({
      ...wall,
      exhibitionId,
      order: firstOrder + index,
    })),
  );
  await insertWorks(
    database,
    walls.flatMap((wall) => wall.works.map((work) => ({ ...work, wallId: wall.id }))),
  );
  return getEditorExhibition(database, exhibitionId, now);
}
