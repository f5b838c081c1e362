import {
  PARTNER_KINDS,
  validateFundingRate,
  validatePartnerNumber,
  validatePic,
} from '@consorta/domain/partnerRules';
import { PERSONNEL_COST_METHODS } from '@consorta/domain/personnelCostMethods';
import { PROJECT_ROLES } from '@consorta/domain/projectRules';
import { RATIO_DECIMAL_PLACES } from '@consorta/domain/ratio';
import { z } from 'zod';
import {
  applyRule,
  createDecimalSchema,
  decimalSchema,
  idSchema,
  projectParamsSchema,
  versionSchema,
} from '../../http/schemas';

const partnerKindSchema = z.enum(PARTNER_KINDS, 'Choose beneficiary or associated partner.');
const personnelCostMethodSchema = z.enum(PERSONNEL_COST_METHODS, 'Choose a method.');

export const partnerSchema = z
  .object({
    orgId: idSchema,
    number: z.int().describe('Starts at 1, in the order of joining'),
    legalName: z.string(),
    shortName: z.string(),
    country: z.string(),
    isCoordinator: z.boolean(),
    pic: z.string().nullable().describe('Participant Identification Code'),
    kind: partnerKindSchema,
    fundingRate: decimalSchema.describe('A ratio: "0.70"'),
    personnelCostMethod: personnelCostMethodSchema,
    isMethodFixed: z.boolean().describe('A period was submitted with a statement of this partner'),
    version: versionSchema,
  })
  .meta({ id: 'Partner' });
export type Partner = z.infer<typeof partnerSchema>;

export const partnerParamsSchema = projectParamsSchema.extend({ orgId: idSchema });
export type PartnerKey = z.infer<typeof partnerParamsSchema>;

export const partnerChangesSchema = z
  .object({
    number: z
      .int('Enter a whole number.')
      .check(applyRule(validatePartnerNumber))
      .describe('Set by the coordinator. The partner that has this number takes the old one'),
    kind: partnerKindSchema.describe('Set by the coordinator'),
    fundingRate: createDecimalSchema(1, RATIO_DECIMAL_PLACES)
      .check(applyRule(validateFundingRate))
      .describe('Set by the coordinator'),
    pic: z.string().trim().check(applyRule(validatePic)).nullable().describe('Set by the partner'),
    personnelCostMethod: personnelCostMethodSchema.describe('Set by the partner'),
    version: versionSchema.describe('When given, it must be the current version'),
  })
  .partial()
  .meta({ id: 'PartnerChanges' });
export type PartnerChanges = z.infer<typeof partnerChangesSchema>;
export type PartnerDetails = Required<Omit<PartnerChanges, 'version'>>;

export const teamMemberParamsSchema = projectParamsSchema.extend({ userId: idSchema });

export const teamMemberSchema = z
  .object({
    projectId: idSchema,
    orgId: idSchema,
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(PROJECT_ROLES),
    canApprove: z.boolean(),
  })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const assignmentInputSchema = z.object({
  canApprove: z.boolean().describe('Makes the member a supervisor'),
});
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;
