import { z } from 'zod';

import { bounds } from '@/libs/api/generated/limits';
import { strings } from '@/libs/i18n/strings';
import { normalizeDigits } from '@/libs/text/digits';

import { formatDecimal } from './decimals';
import { createLengthSchema } from './field-schemas';
import type { EditorWall } from './types';
import type { WallSize } from './work-position';

const texts = strings.editorExhibition.walls;

/** An exhibition's first wall has this size until the editor changes it. */
export const DEFAULT_WALL_SIZE: WallSize = { widthCm: 600, heightCm: 300 };

/** `position` counts from 1 on screen and becomes the API's `order`, which counts from 0. */
export function createWallFormSchema(wallCount: number) {
  const positionError = texts.form.positionInvalid(wallCount);
  return z
    .object({
      widthCm: createLengthSchema(bounds.WallInput.widthCm),
      heightCm: createLengthSchema(bounds.WallInput.heightCm),
      position: z
        .string()
        .overwrite(normalizeDigits)
        .transform(Number)
        .pipe(z.int(positionError).min(1, positionError).max(wallCount, positionError)),
    })
    .transform(({ position, ...size }) => ({ ...size, order: position - 1 }));
}

/** A new wall goes last and takes the size of the wall before it. */
export function toWallFormValues(wall: EditorWall | undefined, walls: readonly EditorWall[]) {
  const { widthCm, heightCm } = wall ?? walls.at(-1) ?? DEFAULT_WALL_SIZE;
  return {
    widthCm: formatDecimal(widthCm),
    heightCm: formatDecimal(heightCm),
    position: String((wall?.order ?? walls.length) + 1),
  };
}

export function getWallName(wall: EditorWall): string {
  return texts.name(wall.order + 1);
}

export function getWallSizeLabel({ widthCm, heightCm }: WallSize): string {
  return texts.size(formatDecimal(widthCm), formatDecimal(heightCm));
}

export function getWallOptions(walls: readonly EditorWall[]) {
  return walls.map((wall) => ({
    value: wall.id,
    label: getWallName(wall),
    description: `${getWallSizeLabel(wall)} · ${texts.workCount(wall.works.length)}`,
  }));
}
