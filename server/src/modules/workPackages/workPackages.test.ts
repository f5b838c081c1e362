import { describe, expect, it } from 'vitest';
import { createAdministrator, type TestMember } from '../../../test/factories/accounts';
import { saveBudgetPlan } from '../../../test/factories/budgets';
import { createCostItem } from '../../../test/factories/costs';
import { buildWorkPackageInput, createDeliverable } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { createDraftTimesheet, createEntries } from '../../../test/factories/timesheets';
import { createTrip } from '../../../test/factories/trips';
import type { WorkPackageUpdate } from './schemas';

async function setUpWorkPackage() {
  const { coordinator, project, workPackage } = await setUpProject();
  const listPath = `/projects/${project.id}/work-packages`;
  const path = `${listPath}/${workPackage.id}`;
  const sendUpdate = (changes: Partial<WorkPackageUpdate>, editor = coordinator) =>
    editor.client.put(path).send({ ...buildWorkPackageInput(project), version: 1, ...changes });
  const recordMarchHours = (member: TestMember) =>
    createDraftTimesheet({ project, member, entries: createEntries(workPackage, '2026-03-16', 8) });
  return { coordinator, project, workPackage, listPath, path, sendUpdate, recordMarchHours };
}

describe('adding a work package', () => {
  it('shows it to staff, with its lead partner', async () => {
    const { coordinator, project, listPath } = await setUpWorkPackage();
    const { orgId: leadOrgId } = await createPartnerAdministrator(project);
    await coordinator.client
      .post(listPath)
      .send(buildWorkPackageInput(project, { number: 2, leadOrgId }));
    const { client } = await createStaffMember(project, coordinator);
    expect((await client.get(listPath)).body.items).toMatchObject([
      { number: 1, leadShortName: 'Nordvik' },
      { number: 2, leadShortName: 'Brenholt' },
    ]);
  });

  it.each([
    [{ number: 1 }, { number: 'WP1 already exists.' }],
    [{ number: 2.5 }, { number: 'Enter a number from 1 to 99.' }],
    [{ number: 2, startMonth: 0 }, { startMonth: 'Choose a month from 1 to 36.' }],
    [{ number: 2, endMonth: 37 }, { endMonth: 'Choose a month from 1 to 36.' }],
    [{ number: 2, startMonth: 9, endMonth: 8 }, { endMonth: 'Choose a month from 9 to 36.' }],
  ])('rejects %j at its field', async (overrides, expectedErrors) => {
    const { coordinator, project, listPath } = await setUpWorkPackage();
    const input = buildWorkPackageInput(project, overrides);
    const response = await coordinator.client.post(listPath).send(input);
    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });
});

describe('editing a work package', () => {
  it('saves the change under the next version', async () => {
    const { sendUpdate } = await setUpWorkPackage();
    expect((await sendUpdate({ title: 'Pilots' })).body).toMatchObject({
      title: 'Pilots',
      version: 2,
    });
  });

  it('rejects a stale version', async () => {
    const { sendUpdate } = await setUpWorkPackage();
    await sendUpdate({ title: 'Pilots' });
    expect((await sendUpdate({ title: 'Trials' })).status).toBe(409);
  });

  it('rejects a lead that is not a partner', async () => {
    const { sendUpdate } = await setUpWorkPackage();
    const response = await sendUpdate({ leadOrgId: (await createAdministrator()).orgId });
    expect(response.body.fieldErrors).toEqual({ leadOrgId: 'Choose a partner of this project.' });
  });

  it('may start in the first month that has hours', async () => {
    const { coordinator, sendUpdate, recordMarchHours } = await setUpWorkPackage();
    await recordMarchHours(coordinator);
    expect((await sendUpdate({ startMonth: 3 })).status).toBe(200);
  });

  it("names own hours that it would exclude by person, and a partner's by partner only", async () => {
    const { coordinator, project, sendUpdate, recordMarchHours } = await setUpWorkPackage();
    await recordMarchHours(coordinator);
    await recordMarchHours(await createPartnerAdministrator(project));
    expect((await sendUpdate({ startMonth: 4 })).body.message).toBe(
      'These records would be outside months 4–36: hours of Brenholt in March 2026, hours of Marta Lind in March 2026.',
    );
  });

  it('names a deliverable that it would exclude', async () => {
    const { coordinator, project, workPackage, sendUpdate } = await setUpWorkPackage();
    await createDeliverable(coordinator, project, { workPackageId: workPackage.id });
    expect((await sendUpdate({ endMonth: 17 })).body.message).toMatch('D1.1 (due in month 18)');
  });
});

describe('deleting a work package', () => {
  it('removes an unused one', async () => {
    const { coordinator, listPath, path } = await setUpWorkPackage();
    await coordinator.client.delete(path);
    expect((await coordinator.client.get(listPath)).body.items).toEqual([]);
  });

  it('names the records that belong to it', async () => {
    const { coordinator, project, workPackage, path, recordMarchHours } = await setUpWorkPackage();
    const reference = { workPackageId: workPackage.id };
    await recordMarchHours(coordinator);
    await createCostItem(coordinator, project, reference);
    await createTrip(project, coordinator, reference);
    await createDeliverable(coordinator, project, reference);
    expect((await coordinator.client.delete(path)).body.message).toBe(
      'WP1 cannot be deleted while these belong to it: hours of Marta Lind in March 2026, the cost “Sensors” in March 2026, the trip to Brno, Czechia in October 2026, D1.1.',
    );
  });

  it('names the partners that have planned person-months on it', async () => {
    const { coordinator, project, workPackage, path } = await setUpWorkPackage();
    await saveBudgetPlan(await createPartnerAdministrator(project), project, {
      workPackages: [{ workPackageId: workPackage.id, personMonths: '12' }],
    });
    expect((await coordinator.client.delete(path)).body.message).toBe(
      'WP1 cannot be deleted while these belong to it: person-months in the budget of Brenholt.',
    );
  });
});

describe('access to work packages', () => {
  it("forbids every write to a partner's administrator", async () => {
    const { project, listPath, path, sendUpdate } = await setUpWorkPackage();
    const administrator = await createPartnerAdministrator(project);
    const responses = [
      await administrator.client.post(listPath).send(buildWorkPackageInput(project)),
      await sendUpdate({}, administrator),
      await administrator.client.delete(path),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('forbids the list to an outsider', async () => {
    const { listPath } = await setUpWorkPackage();
    expect((await (await createAdministrator()).client.get(listPath)).status).toBe(403);
  });

  it("does not find another project's work package", async () => {
    const { coordinator, listPath } = await setUpWorkPackage();
    const { workPackage } = await setUpProject();
    expect((await coordinator.client.delete(`${listPath}/${workPackage.id}`)).status).toBe(404);
  });
});
