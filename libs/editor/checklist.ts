import { z } from 'zod';

import { hasStatus } from '@/libs/api/api-error';
import { bounds, limits } from '@/libs/api/generated/limits';
import { strings } from '@/libs/i18n/strings';

import { createLengthSchema } from './field-schemas';
import { getEditorErrorMessage, getRejectedParameters } from './form-errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const { errors } = strings.editorVenue.checklist;

export const wallSizeSchema = z.object({
  wallWidthCm: createLengthSchema(bounds.ChecklistImport.wallWidthCm),
  wallHeightCm: createLengthSchema(bounds.ChecklistImport.wallHeightCm),
});

export const capacityMessages = {
  too_many_works: errors.tooManyWorks(limits.maxWorkCount),
  too_many_walls: errors.tooManyWalls(limits.maxWallCount),
};

export function getChecklistErrorMessage(error: unknown): string {
  // The server names a faulty row as the parameter `rows.<rowNumber>`.
  const row = getRejectedParameters(error)[0]?.replace('rows.', '') ?? '';
  return getEditorErrorMessage(error, {
    ...capacityMessages,
    file_too_large: errors.tooLarge(limits.maxChecklistBytes / BYTES_PER_MEGABYTE),
    checklist_not_utf8: errors.notUtf8,
    checklist_header_missing: errors.headerMissing,
    checklist_empty: errors.empty,
    checklist_too_many_rows: errors.tooManyRows,
    checklist_quote_unclosed: errors.unclosedQuote(row),
    checklist_row_too_wide: errors.rowTooWide(row),
    checklist_cell_too_long: errors.cellTooLong(row),
  });
}

/** True when sending the same file again cannot succeed. */
export function isFileRejection(error: unknown): boolean {
  return hasStatus(error, 413) || hasStatus(error, 422);
}
