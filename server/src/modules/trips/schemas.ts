import { APPROVAL_STATUSES } from '@consorta/domain/approvalStatus';
import {
  MAX_DESTINATION_LENGTH,
  MAX_PURPOSE_LENGTH,
  validateTravellerCount,
} from '@consorta/domain/tripRules';
import { z } from 'zod';
import {
  applyRule,
  calendarDateSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  versionSchema,
} from '../../http/schemas';
import { expenseReportSchema } from '../expenseReports/schemas';

export const tripParamsSchema = z.object({ tripId: idSchema });

const travellerSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    reportStatus: z.enum(APPROVAL_STATUSES).nullable(),
    report: z
      .object({ id: idSchema, totalEur: decimalSchema })
      .nullable()
      .describe('For the traveller and for approvers only'),
  })
  .meta({ id: 'Traveller' });

export const tripSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    orgId: idSchema,
    destination: z.string(),
    purpose: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    workPackageId: idSchema.nullable(),
    travellerIds: z.array(idSchema),
    travellers: z.array(travellerSchema),
    createdBy: idSchema,
    version: versionSchema,
    periodIndex: z.int().describe('The reporting period in which its reports count'),
    isLocked: z.boolean().describe('Whether that period has been submitted'),
    canEdit: z.boolean().describe('For administrators, and for a creator who travels'),
    ownReport: z.union([expenseReportSchema, z.null()]),
  })
  .meta({ id: 'Trip' });
export type Trip = z.infer<typeof tripSchema>;

const tripFieldsSchema = z.object({
  destination: createTextSchema({ maxLength: MAX_DESTINATION_LENGTH }),
  purpose: createTextSchema({ maxLength: MAX_PURPOSE_LENGTH }),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  workPackageId: idSchema.nullish(),
  travellerIds: z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .check(applyRule((ids: string[]) => validateTravellerCount(ids.length))),
});
export type TripFields = z.infer<typeof tripFieldsSchema>;

export const tripInputSchema = tripFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'TripInput' });
export type TripInput = z.infer<typeof tripInputSchema>;

export const tripUpdateSchema = tripFieldsSchema
  .extend({ version: versionSchema })
  .meta({ id: 'TripUpdate' });
export type TripUpdate = z.infer<typeof tripUpdateSchema>;
