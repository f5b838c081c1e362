import { PROJECT_ROLES } from '@consorta/domain/projectRules';
import { z } from 'zod';
import { idSchema, projectParamsSchema } from '../../http/schemas';

export const partnerSchema = z
  .object({
    orgId: idSchema,
    number: z.int().describe('Starts at 1, in the order of joining'),
    legalName: z.string(),
    shortName: z.string(),
    country: z.string(),
    isCoordinator: z.boolean(),
  })
  .meta({ id: 'Partner' });
export type Partner = z.infer<typeof partnerSchema>;

export const teamMemberParamsSchema = projectParamsSchema.extend({ userId: idSchema });

export const teamMemberSchema = z
  .object({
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
