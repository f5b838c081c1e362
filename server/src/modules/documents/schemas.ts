import { REPORT_FORMATS } from '@consorta/domain/documentRules';
import { z } from 'zod';
import { idSchema, projectParamsSchema, yearParameterSchema } from '../../http/schemas';
import { submissionQuerySchema } from '../statements/schemas';

export const declarationParamsSchema = projectParamsSchema.extend({
  userId: idSchema,
  year: yearParameterSchema,
});
export type DeclarationParams = z.infer<typeof declarationParamsSchema>;

export const documentQuerySchema = submissionQuerySchema.extend({
  format: z.enum(REPORT_FORMATS, 'Choose the format pdf or xlsx.'),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;
