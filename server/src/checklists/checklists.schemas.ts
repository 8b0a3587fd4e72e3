import { z } from 'zod';
import { clientIdSchema } from '../editors/editors.schemas.js';
import { MAX_WORK_COUNT } from '../works/work-limits.js';
import { sideSchema, workCaptionSchema } from '../works/works-editing.schemas.js';
import { CHECKLIST_FIELDS } from './checklist-columns.js';
import { DIMENSION_ISSUES } from './dimensions.js';

export const checklistQuerySchema = z.object({
  unit: z
    .enum(['cm', 'mm', 'm', 'in'])
    .meta({ id: 'ChecklistUnit' })
    .optional()
    .describe('The unit of sizes for which neither the cell nor its header names one.'),
});

const checklistRowSchema = z
  .object({
    rowNumber: z.int(),
    work: workCaptionSchema.required(),
    dimensionsText: z.string().describe('The size as the file states it.'),
    dimensionsIssue: z.enum(DIMENSION_ISSUES).nullable().describe('Why the work has no size.'),
  })
  .meta({ id: 'ChecklistRow' });

export const checklistPreviewSchema = z
  .object({
    columns: z.array(z.object({ field: z.enum(CHECKLIST_FIELDS), header: z.string() })),
    ignoredHeaders: z.array(z.string()),
    rows: z.array(checklistRowSchema),
    skippedRows: z
      .array(z.object({ rowNumber: z.int(), text: z.string() }))
      .describe('Headings, totals and notes.'),
  })
  .meta({ id: 'ChecklistPreview' });

export const checklistImportSchema = z
  .object({
    id: clientIdSchema,
    wallWidthCm: sideSchema,
    wallHeightCm: sideSchema,
    works: z.array(workCaptionSchema).min(1).max(MAX_WORK_COUNT),
  })
  .meta({ id: 'ChecklistImport' });

export type ChecklistRow = z.infer<typeof checklistRowSchema>;
export type ChecklistPreview = z.infer<typeof checklistPreviewSchema>;
export type ChecklistImport = z.infer<typeof checklistImportSchema>;
