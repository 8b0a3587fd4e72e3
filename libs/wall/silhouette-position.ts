import {
  getRightCm,
  SILHOUETTE_CLEARANCE_CM,
  SILHOUETTE_HEIGHT_CM,
  SILHOUETTE_WIDTH_CM,
  type SceneRect,
  type Span,
} from './scene';

const MARGIN_CM = (SILHOUETTE_CLEARANCE_CM - SILHOUETTE_WIDTH_CM) / 2;

/** The spans of `range` in which the silhouette covers none of `obstacles`, left to right. */
export function findFreeSpans(obstacles: readonly SceneRect[], range: Span): Span[] {
  const spans: Span[] = [];
  let startCm = range.startCm;
  const lowObstacles = obstacles.filter((rect) => rect.yCm < SILHOUETTE_HEIGHT_CM);
  for (const rect of lowObstacles.sort((first, second) => first.xCm - second.xCm)) {
    spans.push({ startCm, endCm: rect.xCm });
    startCm = Math.max(startCm, getRightCm(rect));
  }
  spans.push({ startCm, endCm: range.endCm });
  return spans.filter((span) => span.endCm - span.startCm >= SILHOUETTE_WIDTH_CM);
}

/**
 * Puts the silhouette in the first free span that has room for it within `visibleSpan`, or else in
 * one that shows most of it. Failing both, `freeSpan` is null and it stands in front of a work.
 */
export function positionSilhouette(
  freeSpans: readonly Span[],
  visibleSpan: Span,
): { rect: SceneRect; freeSpan: Span | null } {
  'worklet';
  const size = { yCm: 0, widthCm: SILHOUETTE_WIDTH_CM, heightCm: SILHOUETTE_HEIGHT_CM };
  for (const minVisibleCm of [SILHOUETTE_WIDTH_CM, SILHOUETTE_WIDTH_CM * 0.6]) {
    for (const freeSpan of freeSpans) {
      const startCm = Math.max(freeSpan.startCm, visibleSpan.startCm);
      const visibleCm = Math.min(freeSpan.endCm, visibleSpan.endCm) - startCm;
      if (visibleCm < minVisibleCm) continue;
      const marginCm = Math.min(Math.max(visibleCm - SILHOUETTE_WIDTH_CM, 0) / 2, MARGIN_CM);
      const xCm = Math.min(startCm + marginCm, freeSpan.endCm - SILHOUETTE_WIDTH_CM);
      return { rect: { ...size, xCm }, freeSpan };
    }
  }
  return { rect: { ...size, xCm: visibleSpan.startCm }, freeSpan: null };
}
