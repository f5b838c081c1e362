import {
  INVALID_EMAIL_MESSAGE,
  MAX_EMAIL_LENGTH,
  validateSignInCode,
} from '@consorta/domain/accountRules';
import { z } from 'zod';
import { applyRule } from '../../http/schemas';
import { userSchema } from '../users/schemas';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .check(z.email(INVALID_EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationSchema = z.object({
  email: emailSchema,
  code: z.string().trim().check(applyRule(validateSignInCode)),
});
export type Verification = z.infer<typeof verificationSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
