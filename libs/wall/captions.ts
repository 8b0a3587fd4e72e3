import { doRectsOverlap } from './camera-window';
import type { SceneRect } from './scene';

const MIN_CAPTION_WIDTH = 88;
const MAX_CAPTION_WIDTH = 200;
const MIN_WORK_WIDTH = 24;

export interface Caption<Work> extends SceneRect {
  sceneWork: Work;
  /** In pixels: captions keep their size when the camera zooms. */
  width: number;
}

/** A caption under each work that has `height` pixels free of the floor, works and other captions. */
export function layOutCaptions<Work extends SceneRect>(
  works: readonly Work[],
  pixelsPerCm: number,
  height: number,
): Caption<Work>[] {
  const captions: Caption<Work>[] = [];
  const heightCm = height / pixelsPerCm;
  for (const sceneWork of works) {
    const workWidth = sceneWork.widthCm * pixelsPerCm;
    if (workWidth < MIN_WORK_WIDTH || sceneWork.yCm < heightCm) continue;
    const width = Math.min(Math.max(workWidth, MIN_CAPTION_WIDTH), MAX_CAPTION_WIDTH);
    const rect = {
      xCm: sceneWork.xCm,
      yCm: sceneWork.yCm - heightCm,
      widthCm: width / pixelsPerCm,
      heightCm,
    };
    const isBlocking = (other: SceneRect) => other !== sceneWork && doRectsOverlap(rect, other);
    if (!works.some(isBlocking) && !captions.some(isBlocking)) {
      captions.push({ ...rect, sceneWork, width });
    }
  }
  return captions;
}
