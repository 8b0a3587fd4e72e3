import { doRectsOverlap } from './camera-window';
import type { SceneRect } from './scene';

/** Under a narrow work, a caption takes the first of these widths that is free. */
const MIN_CAPTION_WIDTHS = [112, 84];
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
    const caption = MIN_CAPTION_WIDTHS.map((minWidth) => {
      const width = Math.min(Math.max(workWidth, minWidth), MAX_CAPTION_WIDTH);
      const { xCm, yCm } = sceneWork;
      return { xCm, yCm: yCm - heightCm, widthCm: width / pixelsPerCm, heightCm, sceneWork, width };
    }).find((candidate) => {
      const isBlocking = (other: SceneRect) =>
        other !== sceneWork && doRectsOverlap(candidate, other);
      return !works.some(isBlocking) && !captions.some(isBlocking);
    });
    if (caption) captions.push(caption);
  }
  return captions;
}
