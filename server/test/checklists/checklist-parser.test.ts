import { describe, expect, test } from 'vitest';
import { parseChecklist } from '../../src/checklists/checklist-parser.js';

const HEADER = 'Artist,Title,Year,Medium,Dimensions';
const ROW = 'Aino Läine,"Harbour, Night",1998,Oil,50.5 x 70 cm';
const expectedWork = {
  artist: 'Aino Läine',
  title: 'Harbour, Night',
  year: 1998,
  medium: 'Oil',
  heightCm: 50.5,
  widthCm: 70,
};

const parseText = (text: string, unit?: 'cm') => parseChecklist(Buffer.from(text), unit);

describe('parseChecklist', () => {
  test.each([
    ['commas', `${HEADER}\n${ROW}\n`],
    ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n,,,,`],
    ['a title above the header', `"Winter" show, checklist\n\n${HEADER}\n${ROW}`],
    [
      'a heading, a repeated header and a total',
      `${HEADER}\nRoom 1,,,,\n${ROW}\n${HEADER}\nTotal,1,,,`,
    ],
    ['a header repeated in upper case', `${HEADER}\n${ROW}\n${HEADER.toUpperCase()}`],
    ['asterisks on required columns', `Artist*,Title *,Year,Medium,Dimensions*\n${ROW}`],
    [
      'headers that refer to the work',
      `Artist's name,Title of the Artwork,Date of work,Artwork medium,Size of piece\n${ROW}`,
    ],
    [
      'remarks and alternatives in headers',
      `Artist (full name),Title (English),Year [approx.],Medium / Support,Dimensions (unframed)\n${ROW}`,
    ],
    ['a qualified column before the plain one', `Artist (nationality),${HEADER}\nFinnish,${ROW}`],
    [
      'height and length columns',
      'Artist,Title,Year,Medium,H (cm),L (cm)\nAino Läine,"Harbour, Night",1998,Oil,50.5,70',
    ],
    [
      'a header that names both sides',
      'Artist,Title,Year,Medium,Height/Width (cm)\nAino Läine,"Harbour, Night",1998,Oil,50.5 x 70',
    ],
    [
      'spaces around cells',
      `Artist, Title, Year, Medium, Size\nAino Läine , "Harbour, Night" , 1998, Oil, 50.5 x 70 cm`,
    ],
    ['decomposed accents', `${HEADER}\n${ROW}`.normalize('NFD')],
    [
      'semicolons and German headers',
      'sep=;\nKünstler;Titel;Jahr;Technik;Maße\nAino Läine;Harbour, Night;1998;Oil;50,5 x 70 cm',
    ],
    [
      'tabs and another order',
      'SIZE (cm)\tTITLE\tARTIST\tDATE\tMATERIALS\n50.5 x 70\tHarbour, Night\tAino Läine\t1998\tOil',
    ],
    [
      'height and width columns',
      'artist,title,year,medium,widthCm,Height in mm\nAino Läine,"Harbour, Night",1998,Oil,70,505',
    ],
    [
      'a unit column',
      'artist,title,year,medium,H,W,Unit\nAino Läine,"Harbour, Night",1998,Oil,50.5,70,cm',
    ],
    [
      'a header that puts width first',
      'Artist;Title;Year;Medium;Dimensions (WxH, cm)\nAino Läine;Harbour, Night;1998;Oil;70 x 50.5',
    ],
    [
      'first and last names',
      'Last name,First name,Title,Year,Medium,Size\nLäine,Aino,"Harbour, Night",1998,Oil,50.5x70cm',
    ],
    [
      'first and last names in brackets',
      'Artist (first name),Artist (last name),Title,Year,Medium,Size\nAino,Läine,"Harbour, Night",1998,Oil,50.5x70cm',
    ],
    [
      'a row of units',
      'Artist;Title;Year;Medium;Height;Width\n;;;;[mm];(cm)\nAino Läine;Harbour, Night;1998;Oil;505;70',
    ],
    [
      'upper-case headers',
      'ARTIST;TITLE;YEAR;MEDIUM;HEIGHTCM;WIDTHCM\nAino Läine;Harbour, Night;1998;Oil;50,5;70',
    ],
  ])('reads a file with %s', (_name, text) => {
    expect(parseText(text).rows.map(({ work }) => work)).toEqual([expectedWork]);
  });

  test('reads a UTF-16 file with a byte-order mark', () => {
    const file = Buffer.from(`\uFEFF${HEADER}\r\n${ROW}\r\n`, 'utf16le');

    expect(parseChecklist(file).rows.map(({ work }) => work)).toEqual([expectedWork]);
  });

  test('reports skipped rows and ignored columns with spreadsheet row numbers', () => {
    expect(parseText(`${HEADER},Price\n\nRoom 1\n${ROW},900`)).toMatchObject({
      ignoredHeaders: ['Price'],
      skippedRows: [{ rowNumber: 3, text: 'Room 1' }],
      rows: [{ rowNumber: 4 }],
    });
  });

  test('reports at most 100 skipped rows', () => {
    expect(parseText(`${HEADER}\n${ROW}${'\nRoom 1'.repeat(101)}`).skippedRows).toHaveLength(100);
  });

  test('names a work without a title Untitled', () => {
    expect(parseText(`${HEADER}\nAino Läine,,1998,Oil,`).rows).toMatchObject([
      { work: { title: 'Untitled' } },
    ]);
  });

  test('keeps a work that has only a title', () => {
    expect(parseText('Title,Artist\nTotal Eclipse,').rows).toMatchObject([
      { work: { title: 'Total Eclipse' }, dimensionsIssue: 'missing' },
    ]);
  });

  test('flags a size without a unit until the editor names one', () => {
    const text = 'Title,Size\nHarbour,50 x 70';

    expect(parseText(text).rows).toMatchObject([
      { dimensionsIssue: 'unit_missing', dimensionsText: '50 x 70', work: { heightCm: null } },
    ]);
    expect(parseText(text, 'cm').rows).toMatchObject([{ work: { heightCm: 50 } }]);
  });

  test.each([
    ['checklist_not_utf8', Buffer.from(`${HEADER}\n${ROW}`, 'latin1')],
    ['checklist_not_utf8', Buffer.from(HEADER, 'utf16le')],
    ['checklist_header_missing', Buffer.from(ROW)],
    ['checklist_header_missing', Buffer.alloc(0)],
    ['checklist_empty', Buffer.from(HEADER)],
    ['checklist_too_many_rows', Buffer.from(HEADER + '\n'.repeat(10_001))],
    ['too_many_works', Buffer.from(HEADER + `\n${ROW}`.repeat(1001))],
  ])('rejects a file with %s', (code, file) => {
    expect(() => parseChecklist(file)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    ['an unquoted delimiter', 'A,B,1998,Oil,50,5 x 70 cm', 'row 3 has 6 cells'],
    ['an unclosed quotation mark', 'A,"B,1998,Oil,', 'row 3 has an unmatched quotation mark'],
    ['an overlong title', `A,${'b'.repeat(301)},,,`, 'row 3 title'],
  ])('names the row with %s', (_name, row, message) => {
    expect(() => parseText(`${HEADER}\n${ROW}\n${row}`)).toThrow(message);
  });
});
