import {
  DELIVERABLE_KINDS,
  DELIVERABLE_STATUSES,
  DELIVERABLE_TYPES,
  DISSEMINATION_LEVELS,
  MAX_DELIVERABLE_NUMBER_LENGTH,
} from '@consorta/domain/planRules';
import { MAX_TITLE_LENGTH } from '@consorta/domain/projectRules';
import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  projectParamsSchema,
  versionSchema,
} from '../../http/schemas';

export const deliverableSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    kind: z.enum(DELIVERABLE_KINDS),
    number: z.string(),
    title: z.string(),
    workPackageId: idSchema.nullable(),
    workPackageNumber: z.int().nullable(),
    leadOrgId: idSchema,
    leadShortName: z.string(),
    dueMonth: z.int(),
    dueDate: z.iso.date().describe('The last day of the due month'),
    type: z.enum(DELIVERABLE_TYPES).nullable(),
    disseminationLevel: z.enum(DISSEMINATION_LEVELS).nullable(),
    status: z.enum(DELIVERABLE_STATUSES),
    submissionDate: z.iso.date().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'Deliverable' });
export type Deliverable = z.infer<typeof deliverableSchema>;

const inputFields = {
  kind: z.enum(DELIVERABLE_KINDS),
  number: createTextSchema({ maxLength: MAX_DELIVERABLE_NUMBER_LENGTH }),
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }),
  workPackageId: idSchema.nullish(),
  leadOrgId: idSchema,
  dueMonth: z.int(),
  type: z.enum(DELIVERABLE_TYPES).nullish().describe('Required for a deliverable'),
  disseminationLevel: z.enum(DISSEMINATION_LEVELS).nullish().describe('Required for a deliverable'),
};

export const deliverableInputSchema = z.object(inputFields).meta({ id: 'DeliverableInput' });
export type DeliverableInput = z.infer<typeof deliverableInputSchema>;

export const deliverableUpdateSchema = z
  .object({ ...inputFields, version: versionSchema })
  .meta({ id: 'DeliverableUpdate' });
export type DeliverableUpdate = z.infer<typeof deliverableUpdateSchema>;

export const deliverableStatusUpdateSchema = z
  .object({
    status: z.enum(DELIVERABLE_STATUSES),
    submissionDate: calendarDateSchema.optional().describe('For `submitted`; today by default'),
    version: versionSchema,
  })
  .meta({ id: 'DeliverableStatusUpdate' });
export type DeliverableStatusUpdate = z.infer<typeof deliverableStatusUpdateSchema>;

export const deliverableParamsSchema = projectParamsSchema.extend({ deliverableId: idSchema });
export type DeliverableParams = z.infer<typeof deliverableParamsSchema>;
