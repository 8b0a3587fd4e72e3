/** Galleries conventionally centre works at this height above the floor. */
const CENTER_LINE_CM = 150;
const PREFERRED_GAP_CM = 40;
const MIN_GAP_CM = 10;
const POSITION_TOLERANCE_CM = 0.2;

export interface WallSize {
  widthCm: number;
  heightCm: number;
}

export interface LayoutWork {
  displayType: 'wall' | 'floor' | 'unscaled';
  widthCm: number | null;
  heightCm: number | null;
}

export interface Position {
  xCm: number;
  yCm: number;
}

type Sized<Work> = Work & WallSize;

const ORIGIN: Position = { xCm: 0, yCm: 0 };

/** True if the work is drawn to scale and therefore takes up wall space. */
export function occupiesWall<Work extends LayoutWork>(work: Work): work is Sized<Work> {
  return work.displayType !== 'unscaled' && work.widthCm !== null && work.heightCm !== null;
}

export function roundToMillimeter(lengthCm: number): number {
  return Math.round(lengthCm * 10) / 10;
}

/** The bottom edge that centres a work on the centre line, kept between floor and ceiling. */
export function getDefaultYCm(wall: WallSize, work: LayoutWork): number {
  if (!occupiesWall(work) || work.displayType === 'floor') return 0;
  const centeredYCm = CENTER_LINE_CM - work.heightCm / 2;
  return roundToMillimeter(Math.max(0, Math.min(centeredYCm, wall.heightCm - work.heightCm)));
}

/**
 * Positions works from left to right with equal gaps between them and at both ends of the wall.
 * Works that are too wide in total extend past the right edge instead of overlapping.
 */
export function layOutEvenly<Work extends LayoutWork>(
  wall: WallSize,
  works: readonly Work[],
): (Work & Position)[] {
  const sizedWorks = works.filter(occupiesWall);
  const freeWidthCm = sizedWorks.reduce((free, work) => free - work.widthCm, wall.widthCm);
  const gapCm = Math.max(0, freeWidthCm / (sizedWorks.length + 1));
  let cursorCm = 0;
  return works.map((work) => {
    if (!occupiesWall(work)) return { ...work, ...ORIGIN };
    const xCm = cursorCm + gapCm;
    cursorCm = xCm + work.widthCm;
    return { ...work, xCm: roundToMillimeter(xCm), yCm: getDefaultYCm(wall, work) };
  });
}

function sortLeftToRight<Work extends Position>(works: readonly Work[]): Work[] {
  return works.toSorted((first, second) => first.xCm - second.xCm);
}

/** True if no work has been moved from the position that `layOutEvenly` gives it. */
export function isEvenLayout(wall: WallSize, works: readonly (LayoutWork & Position)[]): boolean {
  const actual = sortLeftToRight(works.filter(occupiesWall));
  return layOutEvenly(wall, actual).every((expected, index) => {
    const { xCm, yCm } = actual[index] ?? expected;
    return Math.hypot(xCm - expected.xCm, yCm - expected.yCm) <= POSITION_TOLERANCE_CM;
  });
}

/** Centres `work` in the widest free span, or appends it after the last work if none fits. */
export function findFreePosition(
  wall: WallSize,
  existingWorks: readonly (LayoutWork & Position)[],
  work: LayoutWork,
): Position {
  if (!occupiesWall(work)) return ORIGIN;
  let widestSpan = { startCm: 0, widthCm: 0 };
  let cursorCm = 0;
  const updateWidestSpan = (endCm: number) => {
    const widthCm = Math.min(endCm, wall.widthCm) - cursorCm;
    if (widthCm > widestSpan.widthCm) widestSpan = { startCm: cursorCm, widthCm };
  };
  for (const existing of sortLeftToRight(existingWorks.filter(occupiesWall))) {
    updateWidestSpan(existing.xCm);
    cursorCm = Math.max(cursorCm, existing.xCm + existing.widthCm);
  }
  updateWidestSpan(wall.widthCm);

  const appendedXCm = cursorCm === 0 ? 0 : cursorCm + MIN_GAP_CM;
  const xCm =
    widestSpan.widthCm >= work.widthCm
      ? widestSpan.startCm + (widestSpan.widthCm - work.widthCm) / 2
      : appendedXCm;
  return { xCm: roundToMillimeter(xCm), yCm: getDefaultYCm(wall, work) };
}

/**
 * Splits works, in order, across as many walls of `wallSize` as they need and lays each out evenly.
 * A wall is enlarged, up to `maxSideCm`, for a work that would not fit on it alone.
 */
export function distributeAcrossWalls<Work extends LayoutWork>(
  wallSize: WallSize,
  works: readonly Work[],
  maxSideCm = Infinity,
): (WallSize & { works: (Work & Position)[] })[] {
  const groups: { works: Work[]; requiredWidthCm: number; requiredHeightCm: number }[] = [];
  for (const work of works) {
    const spanCm = occupiesWall(work) ? work.widthCm + PREFERRED_GAP_CM : 0;
    let group = groups.at(-1);
    const isFull =
      group?.works.some(occupiesWall) &&
      spanCm > 0 &&
      group.requiredWidthCm + spanCm > wallSize.widthCm;
    if (!group || isFull) {
      group = { works: [], requiredWidthCm: PREFERRED_GAP_CM, requiredHeightCm: 0 };
      groups.push(group);
    }
    group.works.push(work);
    group.requiredWidthCm += spanCm;
    if (occupiesWall(work)) {
      group.requiredHeightCm = Math.max(group.requiredHeightCm, work.heightCm + MIN_GAP_CM);
    }
  }
  const enlargeSide = (sideCm: number, requiredCm: number) =>
    requiredCm > sideCm ? Math.min(maxSideCm, Math.ceil(requiredCm)) : sideCm;
  return groups.map((group) => {
    const wall = {
      widthCm: enlargeSide(wallSize.widthCm, group.requiredWidthCm),
      heightCm: enlargeSide(wallSize.heightCm, group.requiredHeightCm),
    };
    return { ...wall, works: layOutEvenly(wall, group.works) };
  });
}
