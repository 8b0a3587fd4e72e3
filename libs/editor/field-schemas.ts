// Form fields hold strings. These schemas turn them into API values, or into the error to show.
import { z } from 'zod';

import { strings } from '@/libs/i18n/strings';

import { parseCentimeters } from './decimals';

const { errors } = strings.editorExhibition.form;

interface NumberBounds {
  minimum: number;
  maximum: number;
}

/** Trims the text. Without `requiredMessage` it may be empty. */
export function createTextSchema({ maxLength }: { maxLength: number }, requiredMessage?: string) {
  const schema = z.string().trim().max(maxLength, errors.tooLong(maxLength));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** An empty field becomes null. */
export function createOptionalLengthSchema({ minimum, maximum }: NumberBounds) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const length = parseCentimeters(text);
    if (typeof length === 'number' && length >= minimum && length <= maximum) return length;
    context.addIssue(
      typeof length === 'number'
        ? errors.lengthOutOfRange(minimum, maximum)
        : errors.length[length],
    );
    return z.NEVER;
  });
}

export function createLengthSchema(bounds: NumberBounds) {
  return createOptionalLengthSchema(bounds).pipe(z.number(errors.length.invalid));
}

export const dateSchema = z.iso.date(errors.dateRequired);

/** For a form with `startDate` and `endDate`: `z.object({…}).check(dateOrderCheck)`. */
export const dateOrderCheck = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => !endDate || startDate <= endDate,
  { path: ['endDate'], error: errors.endBeforeStart },
);
