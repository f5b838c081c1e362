import { normaliseInviteCode, validateInviteCode } from '@consorta/domain/inviteCode';
import { z } from 'zod';
import { applyRule, idSchema, timestampSchema } from '../../http/schemas';

export const inviteParamsSchema = z.object({ inviteId: idSchema });

export const inviteSchema = z
  .object({
    id: idSchema,
    code: z.string(),
    kind: z.enum(['partner', 'staff']),
    orgRole: z.enum(['partnerAdmin', 'staff']).describe('The role of the user who accepts it'),
    orgId: idSchema.describe('The organisation that issued the invite'),
    orgName: z.string().describe('Its legal name'),
    projectId: idSchema.nullable(),
    projectAcronym: z.string().nullable(),
    expiresAt: timestampSchema,
    usedBy: idSchema.nullable().describe('The organisation that joined with a partner invite'),
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const staffInviteInputSchema = z.object({ projectId: idSchema.optional() });

export const inviteCodeInputSchema = z.object({
  code: z.string().overwrite(normaliseInviteCode).check(applyRule(validateInviteCode)),
});
