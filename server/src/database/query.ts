import type { Pool, QueryResultRow } from 'pg';

/** The pool, or the client of an open transaction. */
export type Queryable = Pick<Pool, 'query'>;

const statementNames = new Map<string, string>();

/** pg prepares a named statement once per connection, which saves planning it on every call. */
function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/** `sql` must be constant: every variable goes in `values`. */
export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<Row>({ name: getStatementName(sql), text: sql, values });
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row;
}

export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) {
    throw new Error(`Expected one row, received none: sql=${sql}`);
  }
  return row;
}

export async function executeStatement(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<void> {
  await queryRows(database, sql, values);
}
