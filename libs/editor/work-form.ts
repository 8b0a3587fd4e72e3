import { z } from 'zod';

import { bounds } from '@/libs/api/generated/limits';
import { strings } from '@/libs/i18n/strings';
import { normalizeDigits } from '@/libs/text/digits';

import { formatDecimal } from './decimals';
import { createOptionalLengthSchema, createTextSchema } from './field-schemas';
import type { EditorExhibition, EditorWork } from './types';
import type { WorkShape } from './wall-assignment';

const texts = strings.editorExhibition.work;
const { WorkInput } = bounds;

export const DISPLAY_TYPES = ['wall', 'floor', 'unscaled'] as const;

const yearSchema = z
  .string()
  .overwrite(normalizeDigits)
  .trim()
  .regex(/^(-?\d+)?$/, texts.yearInvalid)
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(
    z
      .number(texts.yearInvalid)
      .min(WorkInput.year.minimum, texts.yearInvalid)
      .max(WorkInput.year.maximum, texts.yearInvalid)
      .nullable(),
  );

export const workFormSchema = z.object({
  title: createTextSchema(WorkInput.title, texts.titleRequired),
  artist: createTextSchema(WorkInput.artist),
  heightCm: createOptionalLengthSchema(WorkInput.heightCm),
  widthCm: createOptionalLengthSchema(WorkInput.widthCm),
  year: yearSchema,
  medium: createTextSchema(WorkInput.medium),
  displayType: z.enum(DISPLAY_TYPES),
  /** Empty for a new work whose wall is chosen automatically. */
  wallId: z.string(),
});

export type WorkFormValues = z.input<typeof workFormSchema>;
export type WorkFormOutput = z.output<typeof workFormSchema>;

export function toWorkFormValues(work: EditorWork): WorkFormValues {
  const { title, artist, medium, displayType, wallId } = work;
  return {
    title,
    artist,
    heightCm: formatDecimal(work.heightCm),
    widthCm: formatDecimal(work.widthCm),
    year: String(work.year ?? ''),
    medium,
    displayType,
    wallId,
  };
}

function findCommonValue(values: string[]): string {
  const [first = ''] = values;
  return values.every((value) => value === first) ? first : '';
}

/** Fills in the artist and the medium if all the exhibition's works so far share them. */
export function getNewWorkFormValues({ walls }: EditorExhibition): WorkFormValues {
  const works = walls.flatMap((wall) => wall.works);
  return {
    title: '',
    artist: findCommonValue(works.map((work) => work.artist)),
    heightCm: '',
    widthCm: '',
    year: '',
    medium: findCommonValue(works.map((work) => work.medium)),
    displayType: 'wall',
    wallId: '',
  };
}

const shapeSchema = workFormSchema.pick({ widthCm: true, heightCm: true, displayType: true });

/** A side that is not valid yet counts as missing. */
export function parseWorkShape(values: WorkFormValues): WorkShape {
  const { data } = shapeSchema.safeParse(values);
  return data ?? { widthCm: null, heightCm: null, displayType: values.displayType };
}

/** Width divided by height, or null if the values give the work no shape on the wall. */
export function getWorkAspectRatio(values: WorkFormValues): number | null {
  const { widthCm, heightCm, displayType } = parseWorkShape(values);
  return widthCm && heightCm && displayType !== 'unscaled' ? widthCm / heightCm : null;
}
