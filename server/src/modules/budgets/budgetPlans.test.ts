import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import { getBudgetPlanPath, saveBudgetPlan, sendBudgetPlan } from '../../../test/factories/budgets';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { pool } from '../../../test/testServer';
import { selectPlannedTotals } from './queries';

describe('saving a budget plan', () => {
  it('lets a partner read the plan that the coordinator entered for it', async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    const workPackages = [{ workPackageId: workPackage.id, personMonths: '12.5' }];
    const changes = { costsEur: { travel: '24000.5' }, workPackages };
    await saveBudgetPlan(coordinator, project, changes, partner.orgId);
    const response = await partner.client.get(getBudgetPlanPath(project, partner.orgId));
    expect(response.body).toMatchObject({
      costsEur: { personnel: '0.00', travel: '24000.50' },
      workPackages: [{ personMonths: '12.50' }],
      version: 1,
    });
  });

  it('drops person-months that are set to zero', async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const planPersonMonths = (personMonths: string, version: number) =>
      saveBudgetPlan(coordinator, project, {
        workPackages: [{ workPackageId: workPackage.id, personMonths }],
        version,
      });
    await planPersonMonths('10', 0);
    expect((await planPersonMonths('0', 1)).workPackages).toEqual([]);
  });

  it('accepts one of two concurrent saves of the same version', async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    const responses = await Promise.all(
      [coordinator, partner].map((editor) => sendBudgetPlan(editor, project, {}, partner.orgId)),
    );
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it('records the old and the new values in the audit log', async () => {
    const { coordinator, project } = await setUpProject();
    await saveBudgetPlan(coordinator, project, { costsEur: { travel: '100' } });
    await saveBudgetPlan(coordinator, project, { costsEur: { travel: '200' }, version: 1 });
    const { rows } = await pool.query(
      `SELECT old_values, new_values FROM audit_events
       WHERE project_id = $1 AND entity_type = 'budgetPlan' AND action = 'updated'`,
      [project.id],
    );
    expect(rows).toMatchObject([
      {
        old_values: { costsEur: { travel: '100.00' } },
        new_values: { costsEur: { travel: '200.00' } },
      },
    ]);
  });

  it.each(['-1', '1.234', '1000000000'])('rejects a cost of %s at its field', async (travel) => {
    const { coordinator, project } = await setUpProject();
    const response = await sendBudgetPlan(coordinator, project, { costsEur: { travel } });
    expect(Object.keys(response.body.fieldErrors)).toEqual(['costsEur.travel']);
  });

  it('rejects 10,000 person-months at their field', async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const workPackages = [{ workPackageId: workPackage.id, personMonths: '10000' }];
    const response = await sendBudgetPlan(coordinator, project, { workPackages });
    expect(response.body.fieldErrors).toEqual({
      'workPackages.0.personMonths': 'Enter at most 9,999.99 person-months.',
    });
  });

  it('rejects a work package of another project', async () => {
    const { coordinator, project } = await setUpProject();
    const { workPackage } = await setUpProject();
    const workPackages = [{ workPackageId: workPackage.id, personMonths: '1' }];
    const response = await sendBudgetPlan(coordinator, project, { workPackages });
    expect(response.body.code).toBe('UNKNOWN_WORK_PACKAGE');
  });

  it('rejects a work package that is named twice', async () => {
    const { coordinator, project, workPackage } = await setUpProject();
    const row = { workPackageId: workPackage.id, personMonths: '1' };
    await sendBudgetPlan(coordinator, project, { workPackages: [row, row] }).expect(422);
  });

  it('answers 404 for an organisation that is not a partner', async () => {
    const { coordinator, project } = await setUpProject();
    const { orgId } = await createAdministrator();
    await sendBudgetPlan(coordinator, project, {}, orgId).expect(404);
  });
});

describe("the coordinator's budget plan", () => {
  it('is refused to staff, other partners and outsiders', async () => {
    const { coordinator, project } = await setUpProject();
    const users = [
      await createStaffMember(project, coordinator, { canApprove: true }),
      await createPartnerAdministrator(project),
      await createAdministrator(),
    ];
    for (const user of users) {
      await user.client.get(getBudgetPlanPath(project, coordinator.orgId)).expect(403);
      await sendBudgetPlan(user, project, {}, coordinator.orgId).expect(403);
    }
  });
});

describe('planned person-months', () => {
  async function setUpPlannedProject() {
    const setup = await setUpProject();
    const workPackages = [{ workPackageId: setup.workPackage.id, personMonths: '10' }];
    await saveBudgetPlan(setup.coordinator, setup.project, { workPackages });
    return setup;
  }

  it('do not prevent deleting their project', async () => {
    const { coordinator, project } = await setUpPlannedProject();
    await coordinator.client.delete(`/projects/${project.id}`).expect(204);
  });
});

describe('selectPlannedTotals', () => {
  it('includes indirect costs, and omits partners without a budget', async () => {
    const { coordinator, project } = await setUpProject();
    const partner = await createPartnerAdministrator(project);
    const costsEur = { personnel: '8000', subcontracting: '2000' };
    await saveBudgetPlan(coordinator, project, { costsEur });
    expect(await selectPlannedTotals(pool, project.id, [coordinator.orgId, partner.orgId])).toEqual(
      new Map([[coordinator.orgId, '12000.00']]),
    );
  });
});
