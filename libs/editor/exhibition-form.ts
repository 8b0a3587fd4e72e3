import { z } from 'zod';

import { bounds } from '@/libs/api/generated/limits';
import type { Schemas } from '@/libs/api/types';
import { sortByDistance } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';

import { createTextSchema, dateOrderCheck, dateSchema } from './field-schemas';
import type { EditorExhibition, EditorVenue } from './types';

const texts = strings.editorExhibition;
const { ExhibitionInput } = bounds;

export function createExhibitionFormSchema({ kind }: Pick<EditorVenue, 'kind'>) {
  const fairIdSchema = kind === 'fair' ? z.string().min(1, texts.fair.editionRequired) : z.string();
  return z
    .object({
      title: createTextSchema(ExhibitionInput.title, texts.titleRequired),
      startDate: dateSchema,
      endDate: dateSchema,
      fairId: fairIdSchema.transform((fairId) => fairId || null),
      text: createTextSchema(ExhibitionInput.text),
      artistNames: createTextSchema(ExhibitionInput.artistNames),
    })
    .check(dateOrderCheck);
}

export type ExhibitionFormValues = z.input<ReturnType<typeof createExhibitionFormSchema>>;

export function toExhibitionFormValues(exhibition: EditorExhibition): ExhibitionFormValues {
  const { title, startDate, endDate, text } = exhibition;
  const artistNames = exhibition.customArtistNames ?? '';
  return { title, startDate, endDate, text, artistNames, fairId: exhibition.fairId ?? '' };
}

/** At a booth or a fair's own venue, a new exhibition takes the fair and its dates. */
export function getNewExhibitionFormValues(
  venue: EditorVenue,
  today: string,
): ExhibitionFormValues {
  const [nextEdition] = venue.fairs
    .filter((edition) => edition.endDate >= today)
    .sort((first, second) => Date.parse(first.startDate) - Date.parse(second.startDate));
  const fair = venue.parentFair ?? nextEdition;
  return {
    title: '',
    startDate: fair?.startDate ?? today,
    endDate: fair?.endDate ?? '',
    fairId: fair?.id ?? '',
    text: '',
    artistNames: '',
  };
}

/** Nearest first. `savedFair` stays selectable after it has ended. */
export function listSelectableFairs(
  venue: EditorVenue,
  openFairs: readonly Schemas['Fair'][],
  savedFair: Schemas['Fair'] | null,
): Schemas['Fair'][] {
  if (venue.kind === 'fair') return venue.fairs;
  const otherFairs = sortByDistance(
    openFairs.filter((fair) => fair.id !== savedFair?.id),
    venue,
    (fair) => fair,
  );
  return savedFair ? [savedFair, ...otherFairs] : otherFairs;
}
