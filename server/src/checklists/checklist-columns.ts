import type { DimensionDefaults } from './dimensions.js';
import { findAxisOrder, normalizeText, parseAxis, parseUnit } from './measurements.js';

export const CHECKLIST_FIELDS = [
  'artist',
  'artistFirstName',
  'artistLastName',
  'title',
  'year',
  'medium',
  'dimensions',
  'height',
  'width',
  'unit',
] as const;

export type ChecklistField = (typeof CHECKLIST_FIELDS)[number];

export interface ChecklistColumn extends DimensionDefaults {
  field: ChecklistField;
  header: string;
  index: number;
}

/** Header names without spaces, punctuation, accents or units. Earlier names win over later ones. */
const HEADER_NAMES: Record<ChecklistField, string> = {
  artist:
    'artist artists artistname artistdisplayname artistmaker creator maker author kunstler ' +
    'kunstlerin kunstlerinnen artiste artista autor auteur kunstenaar',
  artistFirstName: 'artistfirstname firstname vorname prenom',
  artistLastName: 'artistlastname artistsurname lastname surname nachname',
  title:
    'title titles worktitle artworktitle objecttitle titleofwork titel werktitel titre titulo ' +
    'titolo artwork work werk oeuvre obra name',
  year:
    'year dated yearcreated datecreated creationdate creationyear objectdate displaydate ' +
    'datedisplay datetext date jahr entstehungsjahr datierung annee ano anno fecha jaar',
  medium:
    'medium mediums media mediumdisplay mediumandsupport materials material technique technik ' +
    'materialtechnik tecnica techniek',
  dimensions:
    'dimensions dimension dims dimensionstext size measurements artworksize masse maße grosse ' +
    'große abmessungen dimensiones dimensoes dimensioni medidas misure afmetingen format ' +
    'unframedsize imagesize sheetsize framedsize',
  height: 'height',
  width: 'width',
  unit: 'unit units dimensionunit dimensionsunit einheit unite',
};

const WORD_BOUNDARY = /(?<=[a-z]{2})(?=[A-Z])|_/g;
const UNIT_SUFFIX = /(?<=height|width|size|dimensions)(?:cm|mm|in)/i;

function parseHeader(header: string) {
  const text = normalizeText(header.replace(WORD_BOUNDARY, ' ').replace(UNIT_SUFFIX, ' $&'));
  const axisOrder = findAxisOrder(text);
  const words = text.match(/[\p{L}]+|"/gu) ?? [];
  // The last unit word counts, because "in" is a preposition in "Height in cm".
  const unit = words.map(parseUnit).findLast(Boolean);
  const nameWords = words.filter(
    (word) =>
      !parseUnit(word) && !(axisOrder && word.split('x').every((part) => !part || parseAxis(part))),
  );
  const name = nameWords.join('');
  const isLegendOnly = name === '' && axisOrder !== undefined;
  return { name: isLegendOnly ? 'dimensions' : (parseAxis(name) ?? name), unit, axisOrder };
}

/** Maps a header row to fields. A field with several candidate columns takes the best-named one. */
export function matchColumns(headers: readonly string[]): ChecklistColumn[] {
  const parsedHeaders = headers.map((header, index) => ({ header, index, ...parseHeader(header) }));
  const headersByName = Map.groupBy(parsedHeaders, ({ name }) => name);
  return CHECKLIST_FIELDS.flatMap((field) => {
    const bestName = HEADER_NAMES[field].split(' ').find((name) => headersByName.has(name));
    const best = bestName && headersByName.get(bestName)?.[0];
    if (!best) return [];
    const { header, index, unit, axisOrder } = best;
    return [{ field, header, index, unit, axisOrder }];
  });
}
