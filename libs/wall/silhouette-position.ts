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
 * Puts the silhouette in the first free span that has room for it within `visibleSpan`. If there is
 * none, `freeSpan` is null and it stands at the left edge, in front of a work.
 */
export function positionSilhouette(
  freeSpans: readonly Span[],
  visibleSpan: Span,
): { rect: SceneRect; freeSpan: Span | null } {
  'worklet';
  const size = { yCm: 0, widthCm: SILHOUETTE_WIDTH_CM, heightCm: SILHOUETTE_HEIGHT_CM };
  for (const freeSpan of freeSpans) {
    const startCm = Math.max(freeSpan.startCm, visibleSpan.startCm);
    const slackCm = Math.min(freeSpan.endCm, visibleSpan.endCm) - startCm - SILHOUETTE_WIDTH_CM;
    if (slackCm >= 0) {
      return { rect: { ...size, xCm: startCm + Math.min(slackCm / 2, MARGIN_CM) }, freeSpan };
    }
  }
  return { rect: { ...size, xCm: visibleSpan.startCm }, freeSpan: null };
}
