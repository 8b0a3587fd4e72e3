/** A rectangle on the walls: `xCm` is its left edge and `yCm` its bottom edge above the floor. */
export interface SceneRect {
  xCm: number;
  yCm: number;
  widthCm: number;
  heightCm: number;
}

export interface WorkGeometry {
  displayType: 'wall' | 'floor' | 'unscaled';
  xCm: number;
  yCm: number;
  widthCm: number | null;
  heightCm: number | null;
}

export interface WallGeometry<Work extends WorkGeometry> {
  widthCm: number;
  heightCm: number;
  works: readonly Work[];
}

export interface SceneWork<Work> extends SceneRect {
  work: Work;
}

export interface Span {
  startCm: number;
  endCm: number;
}

/** All walls of an exhibition side by side, in one coordinate system. */
export interface Scene<Work> {
  walls: SceneRect[];
  /** In layout order. */
  works: SceneWork<Work>[];
  bounds: SceneBounds;
}

export interface SceneBounds extends Span {
  heightCm: number;
}

export const SILHOUETTE_HEIGHT_CM = 170;
export const SILHOUETTE_WIDTH_CM = 46;
/** The silhouette with space on both sides. Walls are this far apart. */
export const SILHOUETTE_CLEARANCE_CM = 70;

/** Left to right, and top to bottom among works that start at the same `xCm`. */
export function sortInLayoutOrder<Work extends WorkGeometry>(works: readonly Work[]): Work[] {
  const getRank = (work: Work) => (getWorkRect(work) ? 0 : 1);
  return [...works].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.xCm - second.xCm || second.yCm - first.yCm,
  );
}

/** The work's rectangle on its own wall, or null if it is not drawn to scale. */
export function getWorkRect(work: WorkGeometry): SceneRect | null {
  const { displayType, xCm, yCm, widthCm, heightCm } = work;
  if (displayType === 'unscaled' || widthCm === null || heightCm === null) return null;
  return { xCm, yCm: displayType === 'floor' ? 0 : yCm, widthCm, heightCm };
}

export function getRightCm(rect: SceneRect): number {
  'worklet';
  return rect.xCm + rect.widthCm;
}

export function getTopCm(rect: SceneRect): number {
  'worklet';
  return rect.yCm + rect.heightCm;
}

export function createScene<Work extends WorkGeometry>(
  walls: readonly WallGeometry<Work>[],
): Scene<Work> {
  const works: SceneWork<Work>[] = [];
  let endCm = -SILHOUETTE_CLEARANCE_CM;
  const wallRects = walls.map(({ widthCm, heightCm, works: wallWorks }) => {
    const xCm = endCm + SILHOUETTE_CLEARANCE_CM;
    endCm = xCm + widthCm;
    for (const work of sortInLayoutOrder(wallWorks)) {
      const rect = getWorkRect(work);
      if (!rect) continue;
      works.push({ ...rect, xCm: xCm + rect.xCm, work });
      // A work that overhangs its wall pushes the next wall along.
      endCm = Math.max(endCm, xCm + getRightCm(rect));
    }
    return { xCm, yCm: 0, widthCm, heightCm };
  });
  const startCm = Math.min(0, (works[0]?.xCm ?? 0) - SILHOUETTE_CLEARANCE_CM);
  const heightCm = Math.max(SILHOUETTE_HEIGHT_CM, ...[...wallRects, ...works].map(getTopCm));
  return { walls: wallRects, works, bounds: { startCm, endCm: Math.max(endCm, 0), heightCm } };
}

/** The index of the wall at `xCm`. The space between two walls is split between them. */
export function findWallIndex(walls: readonly SceneRect[], xCm: number): number {
  'worklet';
  const nextIndex = walls.findIndex((wall) => wall.xCm - SILHOUETTE_CLEARANCE_CM / 2 > xCm);
  return nextIndex === -1 ? walls.length - 1 : Math.max(nextIndex - 1, 0);
}

/** The work nearest to a point and at most `toleranceCm` from it. */
export function findWorkAt<Work>(
  works: readonly SceneWork<Work>[],
  point: { xCm: number; yCm: number },
  toleranceCm: number,
): SceneWork<Work> | undefined {
  'worklet';
  let nearestWork: SceneWork<Work> | undefined;
  let nearestDistanceCm = toleranceCm;
  for (const work of works) {
    const distanceCm = Math.hypot(
      Math.max(work.xCm - point.xCm, 0, point.xCm - getRightCm(work)),
      Math.max(work.yCm - point.yCm, 0, point.yCm - getTopCm(work)),
    );
    // Of two overlapping works the later one is drawn on top, so it wins the tie.
    if (distanceCm <= nearestDistanceCm) [nearestWork, nearestDistanceCm] = [work, distanceCm];
  }
  return nearestWork;
}
