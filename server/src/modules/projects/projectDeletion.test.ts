import { describe, expect, it } from 'vitest';
import { saveBudgetPlan } from '../../../test/factories/budgets';
import { createCostItem, setAnnualCost } from '../../../test/factories/costs';
import { createDeliverable, sendDeliverableSubmission } from '../../../test/factories/plan';
import { createPartnerAdministrator, setUpProject } from '../../../test/factories/projects';
import { markStatementReady, reopenPeriod, submitPeriod } from '../../../test/factories/reports';
import { createApprovedTimesheet, setUpTimesheet } from '../../../test/factories/timesheets';
import { createApprovedReport, createTrip } from '../../../test/factories/trips';

async function setUpPartner() {
  const { coordinator, project, workPackage } = await setUpProject();
  const partner = await createPartnerAdministrator(project);
  const sendDeletion = () => coordinator.client.delete(`/projects/${project.id}`);
  return { coordinator, project, workPackage, partner, sendDeletion };
}

describe('deleting a project', () => {
  it("removes it with the coordinator's own records", async () => {
    const options = await setUpTimesheet();
    const { coordinator, project, member } = options;
    const reference = { workPackageId: options.workPackage.id };
    await createPartnerAdministrator(project);
    await createApprovedTimesheet(options);
    await setAnnualCost(coordinator, member);
    await createCostItem(coordinator, project, reference);
    await createApprovedReport(await createTrip(project, member, reference), member, coordinator);
    await createDeliverable(coordinator, project, reference);
    await markStatementReady(project, coordinator);
    await coordinator.client.delete(`/projects/${project.id}`).expect(204);
    expect((await coordinator.client.get('/projects')).body.items).toEqual([]);
  });

  it('is refused when a period was submitted, even after reopening it', async () => {
    const { coordinator, project } = await setUpProject();
    await markStatementReady(project, coordinator);
    await submitPeriod(project, coordinator);
    await reopenPeriod(project, coordinator);
    expect((await coordinator.client.delete(`/projects/${project.id}`)).body.message).toBe(
      'Period 1 has been submitted, so GRIDX must be kept for audits.',
    );
  });

  it("is refused for another partner's costs", async () => {
    const { project, partner, sendDeletion } = await setUpPartner();
    await createCostItem(partner, project);
    expect((await sendDeletion()).body.message).toBe(
      'GRIDX cannot be deleted, because other partners have records in it: Brenholt (costs).',
    );
  });

  it("is refused for another partner's planned costs", async () => {
    const { project, partner, sendDeletion } = await setUpPartner();
    await saveBudgetPlan(partner, project, { costsEur: { travel: '5000' } });
    expect((await sendDeletion()).body.message).toMatch('Brenholt (budget)');
  });

  it("is refused for another partner's planned person-months", async () => {
    const { project, workPackage, partner, sendDeletion } = await setUpPartner();
    const workPackages = [{ workPackageId: workPackage.id, personMonths: '12' }];
    await saveBudgetPlan(partner, project, { workPackages });
    expect((await sendDeletion()).body.message).toMatch('Brenholt (budget)');
  });

  it("is refused for another partner's submitted deliverable", async () => {
    const { coordinator, project, partner, sendDeletion } = await setUpPartner();
    const deliverable = await createDeliverable(coordinator, project, { leadOrgId: partner.orgId });
    await sendDeliverableSubmission(partner, deliverable);
    expect((await sendDeletion()).body.message).toMatch('Brenholt (deliverables)');
  });

  it("ignores another partner's budget of zero", async () => {
    const { project, partner, sendDeletion } = await setUpPartner();
    await saveBudgetPlan(partner, project, {});
    await sendDeletion().expect(204);
  });

  it("is forbidden to a partner's administrator", async () => {
    const { project } = await setUpProject();
    const { client } = await createPartnerAdministrator(project);
    expect((await client.delete(`/projects/${project.id}`)).status).toBe(403);
  });
});
