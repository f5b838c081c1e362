import { describe, expect, it } from 'vitest';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { updatePartner } from '../../../test/factories/partners';
import { listTasks } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createWorkPackage,
  setUpProject,
} from '../../../test/factories/projects';
import {
  getPeriodPath,
  getPeriodReport,
  getStatement,
  getStatementPath,
  markStatementReady,
  submitPeriod,
} from '../../../test/factories/reports';
import { createApprovedTimesheet, createEntries } from '../../../test/factories/timesheets';
import { setTime } from '../../../test/testServer';
import type { PartnerChanges } from '../partners/schemas';

async function setUpPartner(changes: PartnerChanges) {
  const { project, coordinator, workPackage } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  await updatePartner(project, coordinator, changes, partner.orgId);
  return { project, coordinator, partner, workPackage };
}

describe('the EU contribution', () => {
  it("adds up each partner's total at its own funding rate", async () => {
    const { project, coordinator, partner } = await setUpPartner({ fundingRate: '0.70' });
    await createCostItem(coordinator, project);
    await createCostItem(partner, project);
    expect(await getPeriodReport(project, coordinator)).toMatchObject({
      statements: [{ euContributionEur: '1250.00' }, { euContributionEur: '875.00' }],
      euContributionEur: '2125.00',
    });
  });

  it('keeps the funding rate and PIC that were submitted', async () => {
    const { project, coordinator, partner } = await setUpPartner({ fundingRate: '0.70' });
    await updatePartner(project, partner, { pic: '999000111' });
    await createCostItem(partner, project);
    await markStatementReady(project, partner);
    await submitPeriod(project, coordinator);
    await updatePartner(project, coordinator, { fundingRate: '1' }, partner.orgId);
    await updatePartner(project, partner, { pic: '999000222' });
    expect(await getStatement(project, partner)).toMatchObject({
      fundingRate: '0.70',
      euContributionEur: '875.00',
      pic: '999000111',
    });
  });
});

describe('an associated partner', () => {
  it('has no statement', async () => {
    const { project, partner } = await setUpPartner({ kind: 'associated' });
    const response = await partner.client.get(getStatementPath(project, partner.orgId));
    expect([response.status, response.body.code]).toEqual([404, 'ASSOCIATED_PARTNER']);
  });

  it('is listed apart in the period report', async () => {
    const { project, coordinator } = await setUpPartner({ kind: 'associated' });
    expect(await getPeriodReport(project, coordinator)).toMatchObject({
      statements: [{ orgShortName: 'Nordvik' }],
      associatedPartners: [{ orgShortName: 'Brenholt' }],
    });
  });

  it('does not block the submission', async () => {
    const { project, coordinator } = await setUpPartner({ kind: 'associated' });
    await markStatementReady(project, coordinator);
    const path = `${getPeriodPath(project)}/submit`;
    await coordinator.client.post(path).send({ expectedTotalEur: '0' }).expect(200);
  });

  it('gets no statement task', async () => {
    setTime('2027-01-05T09:00:00.000Z');
    const { partner } = await setUpPartner({ kind: 'associated' });
    expect(await listTasks(partner, 'statement')).toEqual([]);
  });
});

it('gives the person-months of each work package, over all partners', async () => {
  const { project, coordinator, partner, workPackage } = await setUpPartner({});
  const secondWorkPackage = await createWorkPackage(project, { number: 2 });
  const entries = [
    ...createEntries(workPackage, '2026-03-01', 86, 4),
    ...createEntries(secondWorkPackage, '2026-03-01', 43, 4),
  ];
  for (const member of [coordinator, partner]) {
    await setAnnualCost(member, member);
    await createApprovedTimesheet({ project, member, approver: member, entries });
  }
  expect(await getPeriodReport(project, coordinator)).toMatchObject({
    personMonths: '1.80',
    workPackages: [
      { number: 1, personMonths: '1.20' },
      { number: 2, personMonths: '0.60' },
    ],
  });
});
