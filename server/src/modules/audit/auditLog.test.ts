import { expect, it } from 'vitest';
import { setUpProject } from '../../../test/factories/projects';
import { pool } from '../../../test/testServer';

it('records who made a change, and when', async () => {
  const { coordinator, project } = await setUpProject();
  const { rows } = await pool.query(
    'SELECT actor_id, action, occurred_at FROM audit_events WHERE entity_id = $1',
    [project.id],
  );
  expect(rows).toEqual([
    { actor_id: coordinator.id, action: 'created', occurred_at: '2026-10-12T09:00:00.000Z' },
  ]);
});

it.each([`UPDATE audit_events SET action = 'x'`, 'DELETE FROM audit_events'])(
  'rejects %s',
  async (sql) => {
    await expect(pool.query(sql)).rejects.toThrow('append-only');
  },
);
