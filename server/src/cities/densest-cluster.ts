import { createProjection, wrapDegrees } from './local-plane.js';
import type { Position } from './radius-filter.js';

export interface WeightedPoint extends Position {
  exhibitionCount: number;
}

interface ProjectedPoint extends WeightedPoint {
  eastMeters: number;
  northMeters: number;
}

const CLUSTER_RADIUS_METERS = 500;

const sumBy = <T>(items: T[], getValue: (item: T) => number) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a function that lists the points within the cluster radius of a given point. */
function indexNeighbors(points: ProjectedPoint[]) {
  const toCellIndex = (meters: number) => Math.floor(meters / CLUSTER_RADIUS_METERS);
  const pointsByCell = Map.groupBy(
    points,
    (point) => `${toCellIndex(point.eastMeters)},${toCellIndex(point.northMeters)}`,
  );
  return ({ eastMeters, northMeters }: ProjectedPoint) => {
    const neighbors: ProjectedPoint[] = [];
    for (const columnOffset of [-1, 0, 1]) {
      for (const rowOffset of [-1, 0, 1]) {
        const cellKey = `${toCellIndex(eastMeters) + columnOffset},${toCellIndex(northMeters) + rowOffset}`;
        for (const point of pointsByCell.get(cellKey) ?? []) {
          const squaredDistance =
            (point.eastMeters - eastMeters) ** 2 + (point.northMeters - northMeters) ** 2;
          if (squaredDistance <= CLUSTER_RADIUS_METERS ** 2) neighbors.push(point);
        }
      }
    }
    return neighbors;
  };
}

function computeCentroid(points: WeightedPoint[], origin: WeightedPoint): WeightedPoint {
  const exhibitionCount = sumBy(points, (point) => point.exhibitionCount);
  const computeMean = (getValue: (point: WeightedPoint) => number) =>
    sumBy(points, (point) => getValue(point) * point.exhibitionCount) / exhibitionCount;
  return {
    lat: computeMean((point) => point.lat),
    lng: wrapDegrees(origin.lng + computeMean((point) => wrapDegrees(point.lng - origin.lng))),
    exhibitionCount,
  };
}

/**
 * Among the 500 m circles around `points`, finds the one with the most exhibitions and returns
 * their centroid. Returns undefined when `points` is empty.
 */
export function findDensestCluster(points: WeightedPoint[]): WeightedPoint | undefined {
  const [origin] = points;
  if (!origin) return undefined;
  const project = createProjection(origin);
  const projectedPoints = points.map((point) => ({ ...point, ...project(point) }));
  const listNeighbors = indexNeighbors(projectedPoints);

  let densest = { members: [origin], exhibitionCount: 0 };
  for (const point of projectedPoints) {
    const members = listNeighbors(point);
    const exhibitionCount = sumBy(members, (member) => member.exhibitionCount);
    if (exhibitionCount > densest.exhibitionCount) densest = { members, exhibitionCount };
  }
  return computeCentroid(densest.members, origin);
}
