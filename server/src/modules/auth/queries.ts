import { executeStatement, queryOptionalRow, queryRow, type Queryable } from '../../database/query';

export function upsertSignInCode(
  database: Queryable,
  email: string,
  codeHash: Buffer,
  expiresAt: Date,
) {
  return executeStatement(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Undefined when the address has no unexpired code. */
export function countSignInAttempt(database: Queryable, email: string, now: Date) {
  return queryOptionalRow<{ attemptCount: number }>(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2 RETURNING attempt_count AS "attemptCount"`,
    [email, now],
  );
}

/** Returns whether the code matched. */
export async function deleteSignInCode(database: Queryable, email: string, codeHash: Buffer) {
  const row = await queryOptionalRow(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email',
    [email, codeHash],
  );
  return row !== undefined;
}

export function upsertUser(database: Queryable, email: string, now: Date) {
  return queryRow<{ id: string }>(
    database,
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id`,
    [email, now],
  );
}

export function insertAccessToken(database: Queryable, hash: Buffer, userId: string, now: Date) {
  return executeStatement(
    database,
    'INSERT INTO access_tokens (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [hash, userId, now],
  );
}

export function deleteAccessToken(database: Queryable, hash: Buffer) {
  return executeStatement(database, 'DELETE FROM access_tokens WHERE token_hash = $1', [hash]);
}
