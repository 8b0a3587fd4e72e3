import type { Database } from '../database/connection.js';
import { HttpError } from '../http/problem.js';
import { MAX_WALL_COUNT, MAX_WORK_COUNT } from './work-limits.js';
import { countWallsAndWorks } from './works-editing.repository.js';

export function assertWorkCount(workCount: number): void {
  if (workCount <= MAX_WORK_COUNT) return;
  const detail = `work count ${workCount} exceeds the limit of ${MAX_WORK_COUNT} in an exhibition`;
  throw new HttpError(422, 'too_many_works', detail);
}

/** Throws unless the exhibition has room for the added walls and works. Returns its wall count. */
export async function assertCapacity(
  database: Database,
  exhibitionId: string,
  added: { wallCount: number; workCount: number },
): Promise<number> {
  const existing = await countWallsAndWorks(database, exhibitionId);
  assertWorkCount(existing.workCount + added.workCount);
  const wallCount = existing.wallCount + added.wallCount;
  if (wallCount <= MAX_WALL_COUNT) return existing.wallCount;
  const detail = `wall count ${wallCount} exceeds the limit of ${MAX_WALL_COUNT} in an exhibition`;
  throw new HttpError(422, 'too_many_walls', detail);
}
