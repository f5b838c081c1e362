import { MAX_LEGAL_NAME_LENGTH, MAX_SHORT_NAME_LENGTH } from '@consorta/domain/accountRules';
import { normaliseCountryCode, validateCountryCode } from '@consorta/domain/countries';
import { z } from 'zod';
import { applyRule, createTextSchema, idSchema, versionSchema } from '../../http/schemas';

export const organisationSchema = z
  .object({
    id: idSchema,
    legalName: z.string(),
    shortName: z.string(),
    country: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationInputSchema = z
  .object({
    legalName: createTextSchema({ maxLength: MAX_LEGAL_NAME_LENGTH }),
    shortName: createTextSchema({ maxLength: MAX_SHORT_NAME_LENGTH }),
    country: z.string().overwrite(normaliseCountryCode).check(applyRule(validateCountryCode)),
  })
  .meta({ id: 'OrganisationInput' });
export type OrganisationInput = z.infer<typeof organisationInputSchema>;

export const organisationUpdateSchema = organisationInputSchema.extend({ version: versionSchema });
export type OrganisationUpdate = z.infer<typeof organisationUpdateSchema>;
