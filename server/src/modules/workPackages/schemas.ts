import { validateWorkPackageNumber } from '@consorta/domain/planRules';
import { MAX_TITLE_LENGTH } from '@consorta/domain/projectRules';
import { z } from 'zod';
import {
  applyRule,
  createTextSchema,
  idSchema,
  projectParamsSchema,
  versionSchema,
} from '../../http/schemas';

export const workPackageSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    number: z.int(),
    title: z.string(),
    leadOrgId: idSchema,
    leadShortName: z.string(),
    startMonth: z.int(),
    endMonth: z.int(),
    version: versionSchema,
  })
  .meta({ id: 'WorkPackage' });
export type WorkPackage = z.infer<typeof workPackageSchema>;

const inputFields = {
  number: z.number().check(applyRule(validateWorkPackageNumber)),
  title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }),
  leadOrgId: idSchema,
  startMonth: z.int(),
  endMonth: z.int(),
};

export const workPackageInputSchema = z.object(inputFields).meta({ id: 'WorkPackageInput' });
export type WorkPackageInput = z.infer<typeof workPackageInputSchema>;

export const workPackageUpdateSchema = z
  .object({ ...inputFields, version: versionSchema })
  .meta({ id: 'WorkPackageUpdate' });
export type WorkPackageUpdate = z.infer<typeof workPackageUpdateSchema>;

export const workPackageParamsSchema = projectParamsSchema.extend({ workPackageId: idSchema });
export type WorkPackageParams = z.infer<typeof workPackageParamsSchema>;
