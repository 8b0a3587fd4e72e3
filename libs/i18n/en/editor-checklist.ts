import { formatCount } from '../format-count';

export const editorChecklist = {
  title: 'Import checklist',
  introTitle: 'Hang a whole show',
  intro:
    'Save your checklist as CSV. It needs a title column; artist, year, medium and size are read too. You see every row before anything is added.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  pickerFailed: 'Your files couldn’t be opened. Please try again.',
  failedTitle: 'This file can’t be imported',
  found: (count: number) => `${formatCount(count, 'work')} found`,
  columnsRead: (headers: string) => `Columns read: ${headers}.`,
  columnsIgnored: (headers: string) => `Columns left out: ${headers}.`,
  existingWorks: (count: number) =>
    `This exhibition has ${formatCount(count, 'work')} already. The import adds to them, on new walls.`,
  flagged: (count: number) =>
    `${formatCount(count, 'work has', 'works have')} no clear size and will be listed, but not hung, until you add one.`,
  unitQuestion: 'Some sizes have no unit. Which is meant?',
  units: { cm: 'cm', mm: 'mm', m: 'm', in: 'inches' },
  walls: 'Walls to hang them on',
  wallWidth: 'Wall width (cm)',
  wallHeight: 'Wall height (cm)',
  works: 'Works',
  filterLabel: 'Rows to show',
  allRows: 'All',
  flaggedRows: (count: number) => `Without size (${count})`,
  showMore: (count: number) => `Show ${count} more`,
  row: (rowNumber: number) => `Row ${rowNumber}`,
  size: (heightCm: number, widthCm: number) => `${heightCm} × ${widthCm} cm`,
  rowsSkipped: (rows: string) => `Not works, so left out: ${rows}.`,
  issues: {
    missing: () => 'No size given',
    unreadable: (text: string) => `No height and width in “${text}”`,
    unit_missing: (text: string) => `“${text}” has no unit`,
    ambiguous: (text: string) => `“${text}” could mean more than one size`,
    out_of_range: (text: string) => `“${text}” is too large or too small`,
  },
  import: (count: number) => `Import ${formatCount(count, 'work')}`,
  imported: (count: number) => `${formatCount(count, 'work')} imported.`,
  errors: {
    tooLarge: (megabytes: number) =>
      `It is larger than ${megabytes} MB. Save only the checklist’s sheet, as CSV.`,
    notUtf8:
      'It isn’t a UTF-8 text file. In your spreadsheet, choose Save As and then “CSV UTF-8”.',
    headerMissing: 'No column is called Title. Add a row of column names above the works.',
    empty: 'There are no works under the column names.',
    tooManyRows: 'It has too many rows. Copy just the works into a new sheet and save that.',
    tooManyWorks: (maximum: number) => `An exhibition holds at most ${maximum} works.`,
    tooManyWalls: (maximum: number) =>
      `That would take more than ${maximum} walls. Enter a wider wall.`,
    unclosedQuote: (row: string) => `Row ${row} has a quotation mark that is never closed.`,
    rowTooWide: (row: string) =>
      `Row ${row} has more cells than there are column names. Put text that holds a comma in quotation marks.`,
    cellTooLong: (row: string) =>
      `The artist, title or medium in row ${row} is too long. Shorten it.`,
  },
};
