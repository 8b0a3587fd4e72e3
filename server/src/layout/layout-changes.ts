// A wall that is laid out evenly stays so as works come, go and change size. Once an editor has
// moved a work by hand, the other works keep their positions.
import {
  findFreePosition,
  getDefaultYCm,
  isEvenLayout,
  layOutEvenly,
  type LayoutWork,
  occupiesWall,
  type Position,
  roundToMillimeter,
  type WallSize,
} from './wall-layout.js';

type PlacedWork = LayoutWork & Position & { id: string };

/** Returns the works that move when `id` leaves the wall. `works` run from left to right. */
export function removeFromLayout(wall: WallSize, works: PlacedWork[], id: string): PlacedWork[] {
  const remainingWorks = works.filter((work) => work.id !== id);
  return isEvenLayout(wall, works) ? layOutEvenly(wall, remainingWorks) : [];
}

function resizeAroundCenter(
  wall: WallSize,
  previous: PlacedWork & WallSize,
  work: PlacedWork & WallSize,
) {
  const fields = ['widthCm', 'heightCm', 'displayType'] as const;
  if (fields.every((field) => previous[field] === work[field])) return previous;
  const xCm = previous.xCm + (previous.widthCm - work.widthCm) / 2;
  const yCm =
    previous.displayType === work.displayType
      ? previous.yCm + (previous.heightCm - work.heightCm) / 2
      : getDefaultYCm(wall, work);
  return { ...work, xCm: roundToMillimeter(xCm), yCm: roundToMillimeter(Math.max(0, yCm)) };
}

/**
 * Returns the works that move when `work` joins the wall or changes, `work` included. `works` are
 * the wall's works before the change, from left to right.
 */
export function placeInLayout(
  wall: WallSize,
  works: PlacedWork[],
  work: PlacedWork,
  requested: Partial<Position>,
): PlacedWork[] {
  const previous = works.filter(occupiesWall).find(({ id }) => id === work.id);
  const otherWorks = works.filter(({ id }) => id !== work.id);
  const isAutomatic = requested.xCm === undefined && requested.yCm === undefined;
  if (isAutomatic && isEvenLayout(wall, works)) {
    const index = previous ? works.indexOf(previous) : otherWorks.length;
    return layOutEvenly(wall, otherWorks.toSpliced(index, 0, work));
  }

  const position =
    previous && occupiesWall(work)
      ? resizeAroundCenter(wall, previous, work)
      : findFreePosition(wall, otherWorks, work);
  const { xCm = position.xCm, yCm = position.yCm } = requested;
  return [{ ...work, xCm, yCm: work.displayType === 'floor' ? 0 : yCm }];
}
