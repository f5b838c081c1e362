import { DATE_ORDERS, HOURS_SCOPES, SPREADSHEET_FORMATS } from '@consorta/domain/importRules';
import { z } from 'zod';
import { decimalSchema, idSchema, projectParamsSchema } from '../../http/schemas';

export const hoursParamsSchema = projectParamsSchema.extend({
  scope: z.enum(HOURS_SCOPES).describe('Whose hours. Only an administrator imports for the team'),
});
export type HoursParams = z.infer<typeof hoursParamsSchema>;

export const templateQuerySchema = z.object({ format: z.enum(SPREADSHEET_FORMATS) });

export const previewQuerySchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional().describe('The answer to a DateOrderQuestion'),
});

export const confirmationQuerySchema = previewQuerySchema.extend({
  previewHash: z.string().describe('From the preview that the user saw'),
});

const importChangeSchema = z
  .object({
    action: z.enum(['added', 'replaced', 'unchanged']),
    userId: idSchema,
    displayName: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    value: decimalSchema.describe('Euros or hours'),
    description: z.string().nullable().describe('The hours by work package'),
    replacedDescription: z.string().nullable().describe('What is stored now, if it is replaced'),
  })
  .meta({ id: 'ImportChange', description: 'One person’s month or year of pay, or day of hours' });
export type ImportChange = z.infer<typeof importChangeSchema>;

const rowNotesSchema = z
  .object({
    rowCount: z.int(),
    items: z.array(
      z.object({
        rowNumbers: z.array(z.int()).describe('The first few'),
        rowCount: z.int(),
        column: z.string().nullable(),
        message: z.string(),
      }),
    ),
    omittedItemCount: z.int(),
  })
  .meta({ id: 'ImportRowNotes' });
export type ImportRowNotes = z.infer<typeof rowNotesSchema>;

export const importResultSchema = z
  .object({
    addedCount: z.int(),
    replacedCount: z.int(),
    unchangedCount: z.int(),
    personCount: z.int(),
    total: decimalSchema.describe('Of all the rows that were read, in euros or hours'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

const importPreviewSchema = z
  .object({
    type: z.literal('preview'),
    previewHash: z.string(),
    columns: z.array(z.string()).describe('The headers that were recognised'),
    summary: importResultSchema,
    changes: z.array(importChangeSchema),
    warning: z.string().nullable(),
    problems: rowNotesSchema.describe('Any of them prevents the import'),
    skippedRows: rowNotesSchema,
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const dateOrderQuestionSchema = z
  .object({
    type: z.literal('dateOrderQuestion'),
    text: z.string().describe('A date as the file spells it'),
    dayFirstDate: z.iso.date(),
    monthFirstDate: z.iso.date(),
  })
  .meta({ id: 'DateOrderQuestion' });
export type DateOrderQuestion = z.infer<typeof dateOrderQuestionSchema>;

export const previewResponseSchema = z
  .union([importPreviewSchema, dateOrderQuestionSchema])
  .meta({ id: 'ImportPreviewResponse' });
export type PreviewResponse = z.infer<typeof previewResponseSchema>;
