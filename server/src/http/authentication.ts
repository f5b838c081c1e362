import type { Request } from 'express';
import { executeStatement, queryOptionalRow } from '../database/query';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import type { AuthenticatedUser } from './context';
import { HttpError } from './errors';

export const TOKEN_LIFETIME_DAYS = 90;

export async function authenticateRequest(
  { pool, clock }: Dependencies,
  request: Request,
): Promise<AuthenticatedUser> {
  const [, accessToken = ''] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  const tokenHash = hashText(accessToken);
  const now = clock.getTime();
  const row = await queryOptionalRow<AuthenticatedUser & { needsRenewal: boolean }>(
    pool,
    `SELECT users.id, members.org_id AS "orgId", tokens.token_hash AS "tokenHash",
       COALESCE(members.is_administrator, false) AS "isAdministrator",
       users.is_support_agent AS "isSupportAgent",
       tokens.last_used_at < $2::timestamptz - interval '1 hour' AS "needsRenewal"
     FROM access_tokens tokens
     JOIN users ON users.id = tokens.user_id
     LEFT JOIN organisation_members members ON members.user_id = users.id AND members.is_active
     WHERE tokens.token_hash = $1
       AND tokens.last_used_at > $2::timestamptz - make_interval(days => $3)`,
    [tokenHash, now, TOKEN_LIFETIME_DAYS],
  );
  if (!row) {
    throw new HttpError(401, 'UNAUTHENTICATED', 'You were signed out. Sign in again.');
  }

  const { needsRenewal, ...user } = row;
  // Renewing at most once an hour keeps reads free of writes.
  if (needsRenewal) {
    await executeStatement(
      pool,
      'UPDATE access_tokens SET last_used_at = $2 WHERE token_hash = $1',
      [tokenHash, now],
    );
  }
  return user;
}
