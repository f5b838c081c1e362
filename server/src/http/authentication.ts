import type { Request } from 'express';
import { executeStatement, queryOptionalRow } from '../database/query';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import { buildMembershipSql } from '../modules/access/queries';
import type { AuthenticatedUser } from './context';
import { HttpError } from './errors';
import { idSchema } from './schemas';

export const TOKEN_LIFETIME_DAYS = 90;

/** Only of a read: a write can change the membership, so it reads it in its transaction. */
function findPathProjectId({ method, params }: Request): string | undefined {
  return method === 'GET' && params.projectId
    ? idSchema.safeParse(params.projectId).data
    : undefined;
}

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
       ${buildMembershipSql('$4', 'users.id')} AS "pathMembership",
       tokens.last_used_at < $2::timestamptz - interval '1 hour' AS "needsRenewal"
     FROM access_tokens tokens
     JOIN users ON users.id = tokens.user_id
     LEFT JOIN organisation_members members ON members.user_id = users.id AND members.is_active
     WHERE tokens.token_hash = $1
       AND tokens.last_used_at > $2::timestamptz - make_interval(days => $3)`,
    [tokenHash, now, TOKEN_LIFETIME_DAYS, findPathProjectId(request)],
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
