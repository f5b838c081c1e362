import { z } from 'zod';

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((text) => text.split(',').flatMap((item) => item.trim() || []));

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  ATTACHMENT_DIRECTORY: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: commaSeparatedListSchema,
  TRUSTED_PROXIES: commaSeparatedListSchema,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Exits the process with the name of each invalid setting. */
export function readEnvironment<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    process.stderr.write(`Invalid configuration:\n${z.prettifyError(result.error)}\n`);
    process.exit(1);
  }
  return result.data;
}
