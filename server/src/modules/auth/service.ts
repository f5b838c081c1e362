import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@consorta/domain/accountRules';
import { addMinutes } from 'date-fns/addMinutes';
import { randomBytes, randomInt } from 'node:crypto';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { hashText } from '../../hash';
import type { RequestContext } from '../../http/context';
import { HttpError, RuleError } from '../../http/errors';
import type { RateLimit } from '../../http/rateLimiter';
import { selectUser } from '../users/queries';
import * as queries from './queries';
import type { Session, Verification } from './schemas';

const MAX_ATTEMPT_COUNT = 5;
const ACCESS_TOKEN_BYTES = 32;

const CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  maxRequestCount: 20,
  windowSeconds: 3600,
  message: 'Too many codes were requested for this address. Try again in an hour.',
};
const CODES_PER_EMAIL_AND_IP: RateLimit = {
  ...CODES_PER_EMAIL,
  name: 'codes-per-email-and-ip',
  maxRequestCount: 5,
};

function hashSignInCode(email: string, code: string): Buffer {
  return hashText(`${email} ${code}`);
}

export async function sendSignInCode(
  { pool, clock, mailer, rateLimiter, logger }: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  // The narrower limit comes first, so that one IP address cannot use up the email's allowance.
  await rateLimiter.consumeRequest(CODES_PER_EMAIL_AND_IP, `${email} ${ipAddress}`);
  await rateLimiter.consumeRequest(CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(clock.getTime(), SIGN_IN_CODE_LIFETIME_MINUTES);
  await queries.upsertSignInCode(pool, email, hashSignInCode(email, code), expiresAt);

  // Sent directly, so that no job row holds a code.
  try {
    await mailer.sendEmail({
      to: email,
      subject: `${code} is your Consorta sign-in code`,
      text:
        `Enter ${code} in Consorta to sign in. ` +
        `The code works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this email.',
    });
  } catch (error) {
    logger.error({ err: error }, 'Sending a sign-in code failed');
    throw new HttpError(503, 'EMAIL_UNAVAILABLE', 'We could not send the email. Try again soon.');
  }
}

export async function verifySignInCode(
  { pool, clock }: Dependencies,
  { email, code }: Verification,
): Promise<Session> {
  const now = clock.getTime();
  // Outside the transaction, so that a failed attempt still counts.
  const attempt = await queries.countSignInAttempt(pool, email, now);
  if (!attempt || attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new RuleError('CODE_EXPIRED', 'This code is no longer valid. Ask for a new one.', 'code');
  }

  return runInTransaction(pool, async (database) => {
    if (!(await queries.deleteSignInCode(database, email, hashSignInCode(email, code)))) {
      throw new RuleError('CODE_INCORRECT', 'This code is not right. Check the email.', 'code');
    }
    const { id: userId } = await queries.upsertUser(database, email, now);
    const accessToken = randomBytes(ACCESS_TOKEN_BYTES).toString('base64url');
    await queries.insertAccessToken(database, hashText(accessToken), userId, now);
    return { accessToken, user: await selectUser(database, userId) };
  });
}

export function revokeAccessToken({ database, user }: RequestContext): Promise<void> {
  return queries.deleteAccessToken(database, user.tokenHash);
}
