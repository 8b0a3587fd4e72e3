import type { Schemas } from '@/libs/api/types';
import type { Size } from '@/libs/images/size';
import type { UnitSystem } from '@/libs/units/units';

import { formatWorkSize } from './lengths';
import { sortInLayoutOrder } from './scene';

type Work = Schemas['Work'];

/** Every work, wall by wall. Those that are not drawn to scale follow the others of their wall. */
export function listWorks(walls: readonly { works: readonly Work[] }[]): Work[] {
  return walls.flatMap((wall) => sortInLayoutOrder(wall.works));
}

export function getSizeLabel({ widthCm, heightCm }: Work, unitSystem: UnitSystem): string | null {
  if (widthCm === null || heightCm === null) return null;
  return formatWorkSize({ widthCm, heightCm }, unitSystem);
}

/** What a screen reader says: "Square Dance, Aino Vaarala, 2025, 100 × 100 cm". */
export function describeWork(work: Work, unitSystem: UnitSystem): string {
  const parts = [work.title, work.artist, work.year, getSizeLabel(work, unitSystem)];
  return parts.filter(Boolean).join(', ');
}

/** The largest size within `box` that has the ratio of the work's image, or else of the work. */
export function fitWork(work: Work, box: Size) {
  const workRatio = work.widthCm && work.heightCm ? work.widthCm / work.heightCm : 1;
  const aspectRatio = work.imageAspectRatio ?? workRatio;
  const width = Math.min(box.width, box.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
