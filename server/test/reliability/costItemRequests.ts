import type { CostItem } from '../../src/modules/costItems/schemas';
import type { Project } from '../../src/modules/projects/schemas';
import type { TestMember } from '../factories/accounts';
import { buildCostItemInput } from '../factories/costs';

/** Starts the request at once. Resolves with undefined if the connection breaks. */
export function sendCostItem({ client }: TestMember, project: Project, idempotencyKey: string) {
  return client
    .post(`/projects/${project.id}/cost-items`)
    .set('Idempotency-Key', idempotencyKey)
    .send(buildCostItemInput({ description: idempotencyKey }))
    .catch(() => undefined);
}

/** The idempotency keys of the stored cost items, sorted. */
export async function listStoredKeys({ client }: TestMember, project: Project): Promise<string[]> {
  const response = await client.get(`/projects/${project.id}/cost-items`).expect(200);
  return (response.body as { items: CostItem[] }).items.map((item) => item.description).sort();
}
