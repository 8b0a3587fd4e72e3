import { clampPixelsPerCm, clampScroll, type Camera, type Viewport } from './camera';
import {
  getRightCm,
  getTopCm,
  SILHOUETTE_CLEARANCE_CM,
  SILHOUETTE_HEIGHT_CM,
  type Scene,
  type SceneRect,
} from './scene';

/** The share of the viewport that a work fills when the camera zooms to it. */
const FOCUS_FILL_RATIO = 0.8;
/** A preview leaves out further works before it draws them smaller than this. */
const MIN_PREVIEW_PIXELS_PER_CM = 0.68;
const END_MARGIN_CM = 16;
const MIN_FRAMED_HEIGHT_CM = 200;

export function centerCamera(rect: SceneRect, pixelsPerCm: number, viewport: Viewport): Camera {
  return {
    pixelsPerCm,
    scrollX: (rect.xCm + rect.widthCm / 2) * pixelsPerCm - viewport.width / 2,
    scrollY: (rect.yCm + rect.heightCm / 2) * pixelsPerCm - viewport.height / 2,
  };
}

export function getFocusCamera(rect: SceneRect, viewport: Viewport): Camera {
  const fit = Math.min(viewport.width / rect.widthCm, viewport.height / rect.heightCm);
  return centerCamera(rect, clampPixelsPerCm(fit * FOCUS_FILL_RATIO), viewport);
}

/** Leaves room for the silhouette before the first work. */
export function getFirstViewStartCm({ works, bounds }: Scene<unknown>): number {
  return works[0] ? works[0].xCm - SILHOUETTE_CLEARANCE_CM : bounds.startCm;
}

/** Fits the tallest wall to the viewport's height, with the silhouette beside the first work. */
export function getInitialCamera(scene: Scene<unknown>, viewport: Viewport): Camera {
  const pixelsPerCm = clampPixelsPerCm(viewport.height / Math.max(...scene.walls.map(getTopCm)));
  const scrollX = getFirstViewStartCm(scene) * pixelsPerCm;
  return clampScroll({ pixelsPerCm, scrollX, scrollY: 0 }, scene.bounds, viewport);
}

/** Shows all of `scene`, however small that makes it. */
export function getOverviewCamera({ bounds }: Scene<unknown>, viewport: Viewport): Camera {
  const widthCm = bounds.endCm - bounds.startCm;
  const pixelsPerCm = Math.min(viewport.width / widthCm, viewport.height / bounds.heightCm);
  return clampScroll({ pixelsPerCm, scrollX: 0, scrollY: 0 }, bounds, viewport);
}

/** Shows the silhouette and as many works as fit whole, leaving out the empty wall around them. */
export function getWorksCamera(scene: Scene<unknown>, viewport: Viewport): Camera {
  const startCm = getFirstViewStartCm(scene);
  const maxEndCm = startCm + viewport.width / MIN_PREVIEW_PIXELS_PER_CM - END_MARGIN_CM;
  const works = scene.works.filter((work, index) => index === 0 || getRightCm(work) <= maxEndCm);
  const endCm = Math.max(startCm + SILHOUETTE_CLEARANCE_CM, ...works.map(getRightCm));
  const heightCm = Math.max(MIN_FRAMED_HEIGHT_CM, ...works.map(getTopCm));
  const bounds = { startCm, endCm: endCm + END_MARGIN_CM, heightCm };
  return getOverviewCamera({ ...scene, bounds }, viewport);
}

/** Shows all walls in a strip, with the band that holds the works centred vertically. */
export function getStripCamera(scene: Scene<unknown>, viewport: Viewport): Camera {
  const { bounds, works } = scene;
  const bottomCm = Math.min(SILHOUETTE_HEIGHT_CM / 2, ...works.map((work) => work.yCm));
  const heightCm = Math.max(MIN_FRAMED_HEIGHT_CM, ...works.map(getTopCm)) - bottomCm;
  const camera = getOverviewCamera(
    { ...scene, bounds: { ...bounds, heightCm: heightCm * 1.2 } },
    viewport,
  );
  return {
    ...camera,
    scrollY: (bottomCm + heightCm / 2) * camera.pixelsPerCm - viewport.height / 2,
  };
}
