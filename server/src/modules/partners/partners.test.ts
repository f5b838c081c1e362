import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { sendPartnerChanges, updatePartner } from '../../../test/factories/partners';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { getStatement, markStatementReady, submitPeriod } from '../../../test/factories/reports';

const PERIOD_METHOD = { personnelCostMethod: 'reportingPeriod' } as const;

async function setUpPartner() {
  const { coordinator, project } = await setUpProject();
  return { coordinator, project, partner: await createPartnerAdministrator(project) };
}

it('lists the partners in order to any project member', async () => {
  const { coordinator, project } = await setUpPartner();
  const { client } = await createStaffMember(project, coordinator);
  expect((await client.get(`/projects/${project.id}/partners`)).body.items).toMatchObject([
    { number: 1, shortName: 'Nordvik', country: 'SE', isCoordinator: true },
    { number: 2, shortName: 'Brenholt', country: 'SE', isCoordinator: false },
  ]);
});

describe('the coordinator', () => {
  it('sets the funding rate', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    const updated = await updatePartner(
      project,
      coordinator,
      { fundingRate: '0.7' },
      partner.orgId,
    );
    expect(updated.fundingRate).toBe('0.70');
  });

  it('swaps two partners by giving one the number of the other', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    await updatePartner(project, coordinator, { number: 1 }, partner.orgId);
    const response = await coordinator.client.get(`/projects/${project.id}/partners`);
    expect(response.body.items).toMatchObject([
      { number: 1, shortName: 'Brenholt' },
      { number: 2, shortName: 'Nordvik' },
    ]);
  });

  it('makes a partner without costs an associated partner', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    const updated = await updatePartner(
      project,
      coordinator,
      { kind: 'associated' },
      partner.orgId,
    );
    expect(updated.kind).toBe('associated');
  });

  it('cannot make a partner with costs an associated partner', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    await createCostItem(partner, project);
    const changes = { kind: 'associated' } as const;
    const response = await sendPartnerChanges(project, coordinator, changes, partner.orgId);
    expect(response.body.code).toBe('PARTNER_HAS_COSTS');
  });

  it('stays a beneficiary', async () => {
    const { coordinator, project } = await setUpProject();
    await sendPartnerChanges(project, coordinator, { kind: 'associated' }).expect(422);
  });

  it.each([{ pic: '999999999' }, PERIOD_METHOD])("cannot set a partner's %j", async (changes) => {
    const { coordinator, project, partner } = await setUpPartner();
    await sendPartnerChanges(project, coordinator, changes, partner.orgId).expect(403);
  });

  it('gets 404 for an organisation outside the project', async () => {
    const { coordinator, project } = await setUpProject();
    const { orgId } = await createAdministrator();
    await sendPartnerChanges(project, coordinator, { number: 2 }, orgId).expect(404);
  });
});

describe("a partner's administrator", () => {
  it('sets the PIC and the method', async () => {
    const { project, partner } = await setUpPartner();
    const changes = { pic: '012345678', ...PERIOD_METHOD };
    expect(await updatePartner(project, partner, changes)).toMatchObject(changes);
  });

  it.each([{ number: 5 }, { kind: 'associated' as const }, { fundingRate: '1' }])(
    'cannot set %j',
    async (changes) => {
      const { project, partner } = await setUpPartner();
      await sendPartnerChanges(project, partner, changes).expect(403);
    },
  );

  it('cannot change the method after a period with their statement is submitted', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    await markStatementReady(project, partner);
    await submitPeriod(project, coordinator);
    const response = await sendPartnerChanges(project, partner, PERIOD_METHOD);
    expect(response.body.code).toBe('METHOD_FIXED');
  });

  it('can change the method after being left out of a submission', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await sendPartnerChanges(project, partner, PERIOD_METHOD).expect(200);
  });
});

describe("a partner's version", () => {
  it('refuses a change that was made from an older one', async () => {
    const { coordinator, project } = await setUpProject();
    await updatePartner(project, coordinator, { fundingRate: '0.70', version: 1 });
    await sendPartnerChanges(project, coordinator, { fundingRate: '0.60', version: 1 }).expect(409);
  });

  it('increases when its number is swapped', async () => {
    const { coordinator, project, partner } = await setUpPartner();
    await updatePartner(project, coordinator, { number: 1 }, partner.orgId);
    await sendPartnerChanges(project, coordinator, { number: 1, version: 1 }).expect(409);
  });

  it('stays the same when no value changes', async () => {
    const { coordinator, project } = await setUpProject();
    expect((await updatePartner(project, coordinator, { fundingRate: '1' })).version).toBe(1);
  });
});

it('refuses changes from staff', async () => {
  const { coordinator, project } = await setUpProject();
  const member = await createStaffMember(project, coordinator);
  await sendPartnerChanges(project, member, { pic: '999999999' }).expect(403);
});

it.each([{ pic: '12345678' }, { fundingRate: '0' }, { fundingRate: '1.01' }, { number: 0 }])(
  'rejects %j at its field',
  async (changes) => {
    const { coordinator, project } = await setUpProject();
    const response = await sendPartnerChanges(project, coordinator, changes);
    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(changes));
  },
);

it.each([
  [{ fundingRate: '0.70' }, 'draft'],
  [PERIOD_METHOD, 'draft'],
  [{ fundingRate: '1' }, 'ready'],
  [{ pic: '999999999' }, 'draft'],
  [{ number: 2 }, 'ready'],
])('after %j, a ready statement is %s', async (changes, expectedStatus) => {
  const { coordinator, project } = await setUpProject();
  await markStatementReady(project, coordinator);
  await updatePartner(project, coordinator, changes);
  expect((await getStatement(project, coordinator)).status).toBe(expectedStatus);
});
