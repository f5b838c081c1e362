import { MAX_DISPLAY_NAME_LENGTH } from '@consorta/domain/accountRules';
import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas';
import { organisationSchema } from '../organisations/schemas';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    orgId: idSchema.nullable(),
    organisation: z.union([organisationSchema, z.null()]),
    isAdministrator: z.boolean(),
    isSupportAgent: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z.object({
  displayName: createTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;
