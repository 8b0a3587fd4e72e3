import { parseHeader } from './checklist-header.js';
import type { DimensionDefaults } from './dimensions.js';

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

/** Header names in the form that `parseHeader` gives. Earlier names win over later ones. */
const HEADER_NAMES: Record<ChecklistField, string> = {
  artist:
    'artist artists artistname artistsname nameofartist artistdisplayname artistmaker creator ' +
    'maker author kunstler kunstlerin kunstlerinnen artiste artista autor auteur kunstenaar',
  artistFirstName: 'artistfirstname firstname vorname prenom',
  artistLastName: 'artistlastname artistsurname lastname surname nachname',
  title:
    'title titles worktitle artworktitle objecttitle titleofwork titel werktitel titre titulo ' +
    'titolo artworkname workname nameofartwork nameofwork artwork work werk oeuvre obra name',
  year:
    'year dated yearcreated yearmade datecreated creationdate creationyear objectdate displaydate ' +
    'datedisplay datetext date jahr entstehungsjahr datierung annee ano anno fecha jaar',
  medium:
    'medium mediums media mediumdisplay mediumandsupport materials material technique technik ' +
    'materialtechnik tecnica techniek',
  dimensions:
    'dimensions dimension dims dimensionstext size measurements artworksize masse maße grosse ' +
    'große abmessungen dimensiones dimensoes dimensioni medidas misure afmetingen format ' +
    'unframeddimensions unframedsize imagedimensions imagesize sheetdimensions sheetsize ' +
    'frameddimensions framedsize',
  height: 'height',
  width: 'width length',
  unit: 'unit units dimensionunit dimensionsunit einheit unite',
};

const KNOWN_NAMES = new Set(Object.values(HEADER_NAMES).join(' ').split(' '));

/**
 * Maps a header row to fields. A field with several candidate columns takes the best-named one,
 * and of two with one name, the one without qualifiers.
 */
export function matchColumns(headers: readonly string[]): ChecklistColumn[] {
  const parsedHeaders = headers.map((header, index) => ({ header, index, ...parseHeader(header) }));
  const headersByName = Map.groupBy(parsedHeaders, ({ name }) => name);
  // `Artist (first name)` is a known name as a whole, so it is not also a column of artists.
  const headersByBaseName = Map.groupBy(
    parsedHeaders.filter(({ name }) => !KNOWN_NAMES.has(name)),
    ({ baseName }) => baseName,
  );
  return CHECKLIST_FIELDS.flatMap((field) => {
    const [best] = HEADER_NAMES[field]
      .split(' ')
      .flatMap((name) => headersByName.get(name) ?? headersByBaseName.get(name) ?? []);
    if (!best) return [];
    const { header, index, unit, axisOrder } = best;
    return [{ field, header, index, unit, axisOrder }];
  });
}
