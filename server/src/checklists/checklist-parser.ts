import { HttpError } from '../http/problem.js';
import { assertWorkCount } from '../works/capacity.js';
import { workCaptionSchema } from '../works/works-editing.schemas.js';
import type { ChecklistField } from './checklist-columns.js';
import { type ChecklistTable, createRowError, readChecklistTable } from './checklist-table.js';
import { parseArtist, parseYear } from './checklist-values.js';
import type { ChecklistPreview, ChecklistRow } from './checklists.schemas.js';
import { parseDimensions, parseSides } from './dimensions.js';
import { normalizeText } from './normalize-text.js';
import { type LengthUnit, parseUnit } from './units-and-axes.js';

const DEFAULT_TITLE = 'Untitled';
const MAX_QUOTED_LENGTH = 120;
const MAX_SKIPPED_ROW_COUNT = 100;
const TOTAL_LABEL = /^(grand |sub-?)?(totals?|sum|summe|gesamt)( works| value)?(:.*)?$/i;
const HEADING_LABEL =
  /^((room|wall|gallery|hall|section|raum|saal|wand) \w{1,2}\b|(notes?|source):|#)/i;

type Row = ChecklistTable['rows'][number];

function readField({ columns }: ChecklistTable, { cells }: Row, field: ChecklistField) {
  const column = columns.find((candidate) => candidate.field === field);
  return { ...column, text: (column && cells[column.index]) ?? '' };
}

/** False for a room heading, a total, a note, or the header repeated on a new page. */
function isWorkRow(table: ChecklistTable, row: Row): boolean {
  const readText = (field: ChecklistField) => readField(table, row, field).text;
  const isHeader = table.columns.every(
    ({ field, header }) => readText(field).toLowerCase() === header.toLowerCase(),
  );
  if (isHeader) return false;
  const hasSize = readText('dimensions') !== '' || readText('height') !== '';
  if (!readText('title') && !readText('artist') && !hasSize) return false;

  const [firstText = '', ...otherTexts] = row.cells.filter(Boolean);
  if (TOTAL_LABEL.test(firstText) && !/\p{L}{4}|\d ?[x×]/u.test(otherTexts.join())) return false;
  return otherTexts.length > 0 || (readText('title') !== '' && !HEADING_LABEL.test(firstText));
}

function readSize(table: ChecklistTable, row: Row, defaultUnit: LengthUnit | undefined) {
  const rowUnit = parseUnit(normalizeText(readField(table, row, 'unit').text).replace(/\.$/, ''));
  const readCell = (field: ChecklistField) => {
    const cell = readField(table, row, field);
    return { ...cell, unit: cell.unit ?? rowUnit ?? defaultUnit };
  };
  const [height, width, combined] = [readCell('height'), readCell('width'), readCell('dimensions')];
  const sides = {
    ...parseSides(height, width),
    text: [height.text, width.text].filter(Boolean).join(' × '),
  };
  if (sides.issue === null || combined.text === '') return sides;
  return { ...parseDimensions(combined.text, combined), text: combined.text };
}

function toChecklistRow(
  table: ChecklistTable,
  row: Row,
  defaultUnit: LengthUnit | undefined,
): ChecklistRow {
  const { rowNumber, cells } = row;
  // An unquoted delimiter shifts the cells after it, which would be read as the wrong fields.
  if (cells.slice(table.headers.length).some(Boolean)) {
    const reason = `has ${cells.length} cells, but the header has ${table.headers.length}`;
    throw createRowError('checklist_row_too_wide', rowNumber, reason);
  }
  const readText = (field: ChecklistField) => readField(table, row, field).text;
  const { heightCm, widthCm, issue, text } = readSize(table, row, defaultUnit);
  const fullName = `${readText('artistFirstName')} ${readText('artistLastName')}`.trim();
  const work = {
    artist: parseArtist(readText('artist')) || fullName,
    title: readText('title') || DEFAULT_TITLE,
    year: parseYear(readText('year')),
    medium: readText('medium'),
    heightCm,
    widthCm,
  };
  const [error] = workCaptionSchema.safeParse(work).error?.issues ?? [];
  if (error) {
    throw createRowError(
      'checklist_cell_too_long',
      rowNumber,
      `${error.path.join()}: ${error.message}`,
    );
  }
  const dimensionsText = text.slice(0, MAX_QUOTED_LENGTH);
  return { rowNumber, work, dimensionsText, dimensionsIssue: issue };
}

/** Reads a gallery's CSV checklist. A size that is unreadable flags its row and is left out. */
export function parseChecklist(file: Uint8Array, defaultUnit?: LengthUnit): ChecklistPreview {
  const table = readChecklistTable(file);
  const { workRows = [], otherRows = [] } = Object.groupBy(table.rows, (row) =>
    isWorkRow(table, row) ? 'workRows' : 'otherRows',
  );
  assertWorkCount(workRows.length);
  if (workRows.length === 0) {
    throw new HttpError(422, 'checklist_empty', 'file has no works below its header row');
  }
  const usedIndexes = new Set(table.columns.map(({ index }) => index));
  return {
    columns: table.columns,
    ignoredHeaders: table.headers.filter((header, index) => header && !usedIndexes.has(index)),
    rows: workRows.map((row) => toChecklistRow(table, row, defaultUnit)),
    skippedRows: otherRows.slice(0, MAX_SKIPPED_ROW_COUNT).map(({ rowNumber, cells }) => ({
      rowNumber,
      text: cells.filter(Boolean).join(', ').slice(0, MAX_QUOTED_LENGTH),
    })),
  };
}
