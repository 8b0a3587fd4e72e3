import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { HttpError } from '../http/problem.js';
import { matchColumns, type ChecklistColumn } from './checklist-columns.js';
import { cleanCell } from './checklist-values.js';
import { normalizeText } from './normalize-text.js';
import { parseUnit } from './units-and-axes.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_HEADER_END_INDEX = 64 * 1024;
const MAX_ROW_COUNT = 10_000;
const MAX_COLUMN_COUNT = 200;
const MAX_HEADER_LENGTH = 100;

export interface ChecklistTable {
  headers: string[];
  columns: ChecklistColumn[];
  /** The rows below the header that hold any text. `rowNumber` is the one a spreadsheet shows. */
  rows: { rowNumber: number; cells: string[] }[];
}

/** `errors[0].parameter` is `rows.<rowNumber>`, from which the app words its own message. */
export function createRowError(code: string, rowNumber: number, reason: string): HttpError {
  const message = `row ${rowNumber} ${reason}`;
  return new HttpError(422, code, message, {
    errors: [{ parameter: `rows.${rowNumber}`, message }],
  });
}

function decodeText(file: Uint8Array): string {
  // Excel's "Unicode Text" format is UTF-16LE after a byte-order mark.
  if (file[0] === 0xff && file[1] === 0xfe) return new TextDecoder('utf-16le').decode(file);
  if (isUtf8(file) && !file.includes(0)) return new TextDecoder().decode(file);
  throw new HttpError(422, 'checklist_not_utf8', 'file is not UTF-8 text; save it as CSV UTF-8');
}

function parseRecords(text: string, delimiter: string, options: Options): string[][] {
  try {
    // The option rtrim would drop spaces after a closing quote too, but rejects `"Winter" show`.
    return parse(text.replace(/" +(?=[,;\t|\r\n]|$)/g, '"'), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw createRowError('checklist_quote_unclosed', rowNumber, 'has an unmatched quotation mark');
  }
}

/** The header is the row, under whichever delimiter, that names the most known columns. */
function findHeader(text: string) {
  const options = { to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRecords(text.slice(0, MAX_HEADER_END_INDEX), delimiter, options).map((cells, rowIndex) => {
      const headers = cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
      const columns = matchColumns(headers.map((cell) => cell.slice(0, MAX_HEADER_LENGTH)));
      return { delimiter, rowIndex, headers, columns };
    }),
  );
  const [header] = candidates
    .filter(({ columns }) => columns.some(({ field }) => field === 'title'))
    .sort((first, second) => second.columns.length - first.columns.length);
  if (header) return header;
  throw new HttpError(
    422,
    'checklist_header_missing',
    `none of the first ${MAX_HEADER_ROW_NUMBER} rows is a header with a title column`,
  );
}

/** Applies a row of units, such as `,,cm,cm`, to its columns. Returns undefined for any other row. */
function applyUnitRow(columns: ChecklistColumn[], cells: string[]): ChecklistColumn[] | undefined {
  const words = cells.map((cell) => normalizeText(cell).replace(/[()[\].-]/g, ''));
  const units = words.map(parseUnit);
  if (words.some((word, index) => word !== '' && !units[index])) return undefined;
  return columns.map((column) => ({ ...column, unit: units[column.index] ?? column.unit }));
}

/** Splits a CSV file into its header and rows, whatever its delimiter and line endings. */
export function readChecklistTable(file: Uint8Array): ChecklistTable {
  const text = decodeText(file);
  const { delimiter, rowIndex, headers, columns } = findHeader(text);
  const records = parseRecords(text, delimiter, { to: MAX_ROW_COUNT + 1 });
  if (records.length > MAX_ROW_COUNT) {
    const detail = `file exceeds the limit of ${MAX_ROW_COUNT} rows, empty ones included`;
    throw new HttpError(422, 'checklist_too_many_rows', detail);
  }
  const rows = records
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .slice(rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean));
  const columnsWithUnits = applyUnitRow(columns, rows[0]?.cells ?? []);
  return columnsWithUnits
    ? { headers, columns: columnsWithUnits, rows: rows.slice(1) }
    : { headers, columns, rows };
}
