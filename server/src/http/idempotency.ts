import type { Request } from 'express';
import { z } from 'zod';
import { executeStatement, queryOptionalRow, queryRow } from '../database/query';
import { hashText } from '../hash';
import type { RequestContext } from './context';
import { ForbiddenError, RuleError } from './errors';
import { parseInput } from './parseInput';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\x21-\x7e]{1,200}$/)
    .optional(),
});

async function replayResponse(
  { database, user }: RequestContext,
  key: string,
  requestHash: Buffer,
): Promise<unknown> {
  const stored = await queryRow<{ orgId: string | null; requestHash: Buffer; body: unknown }>(
    database,
    `SELECT org_id AS "orgId", request_hash AS "requestHash", response_body AS body
     FROM idempotency_keys WHERE user_id = $1 AND key = $2`,
    [user.id, key],
  );
  if (!stored.requestHash.equals(requestHash)) {
    throw new RuleError('IDEMPOTENCY_KEY_REUSED', 'This was already sent with different content.');
  }
  if (stored.orgId !== null && stored.orgId !== user.orgId) {
    throw new ForbiddenError('You are no longer a member of this organisation.');
  }
  return stored.body;
}

/**
 * Runs `write` once per Idempotency-Key and replays its response afterwards. The key is part of the
 * write's transaction: a refused write stores nothing, and a concurrent retry waits for the commit.
 */
export async function runIdempotently(
  context: RequestContext,
  request: Request,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { 'idempotency-key': key } = parseInput(idempotencyHeadersSchema, request.headers);
  if (key === undefined) {
    return write();
  }

  const { database, user, now } = context;
  const requestHash = hashText(JSON.stringify([request.method, request.originalUrl, request.body]));
  const insertedRow = await queryOptionalRow(
    database,
    `INSERT INTO idempotency_keys (user_id, key, org_id, request_hash, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING key`,
    [user.id, key, user.orgId, requestHash, now],
  );
  if (!insertedRow) {
    return replayResponse(context, key, requestHash);
  }

  const responseBody = await write();
  await executeStatement(
    database,
    'UPDATE idempotency_keys SET response_body = $3 WHERE user_id = $1 AND key = $2',
    [user.id, key, JSON.stringify(responseBody)],
  );
  return responseBody;
}
