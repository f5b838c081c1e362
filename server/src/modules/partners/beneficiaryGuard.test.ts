import { describe, expect, it } from 'vitest';
import { buildCostItemInput } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import { createPartnerAdministrator, setUpProject } from '../../../test/factories/projects';
import { createTrip, sendReport, sendTrip } from '../../../test/factories/trips';

const REFUSAL = { status: 422, body: { code: 'ASSOCIATED_PARTNER' } };

/** `trip` dates from the time when the partner was a beneficiary. */
async function setUpAssociatedPartner() {
  const { project, coordinator } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  const trip = await createTrip(project, partner);
  await updatePartner(project, coordinator, { kind: 'associated' }, partner.orgId);
  return { project, partner, trip };
}

describe('an associated partner', () => {
  it('cannot record a cost', async () => {
    const { project, partner } = await setUpAssociatedPartner();
    const path = `/projects/${project.id}/cost-items`;
    expect(await partner.client.post(path).send(buildCostItemInput())).toMatchObject(REFUSAL);
  });

  it('cannot add a trip', async () => {
    const { project, partner } = await setUpAssociatedPartner();
    expect(await sendTrip(project, partner)).toMatchObject(REFUSAL);
  });

  it('cannot file an expense report for an earlier trip', async () => {
    const { partner, trip } = await setUpAssociatedPartner();
    expect(await sendReport(trip, partner)).toMatchObject(REFUSAL);
  });
});
