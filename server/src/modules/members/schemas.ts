import { z } from 'zod';
import { idSchema, organisationParamsSchema } from '../../http/schemas';

export const memberParamsSchema = organisationParamsSchema.extend({ userId: idSchema });

export const memberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    isAdministrator: z.boolean(),
    isActive: z.boolean(),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const memberUpdateSchema = z
  .object({ isAdministrator: z.boolean().optional(), isActive: z.boolean().optional() })
  .meta({ id: 'MemberUpdate' });
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;
