import { describe, expect, it } from 'vitest';
import { createAdministrator } from '../../../test/factories/accounts';
import {
  createDeliverable,
  getDeliverablePath,
  sendDeliverable,
  sendDeliverableSubmission,
} from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createStaffMember,
  createWorkPackage,
  setUpProject,
} from '../../../test/factories/projects';
import { pool } from '../../../test/testServer';
import { selectDeliverablesDue } from './queries';

/** A deliverable that a partner leads. */
async function setUpDeliverable() {
  const { coordinator, project } = await setUpProject();
  const lead = await createPartnerAdministrator(project);
  const deliverable = await createDeliverable(coordinator, project, { leadOrgId: lead.orgId });
  const listPath = `/projects/${project.id}/deliverables`;
  return {
    coordinator,
    project,
    lead,
    deliverable,
    listPath,
    path: getDeliverablePath(deliverable),
  };
}

describe('planning deliverables', () => {
  it('makes one due on the last day of its project month', async () => {
    const { coordinator, project } = await setUpProject({ startDate: '2026-03-15' });
    const deliverable = await createDeliverable(coordinator, project, { dueMonth: 6 });
    expect(deliverable.dueDate).toBe('2026-09-14');
  });

  it('gives a milestone no type and no dissemination level', async () => {
    const { coordinator, project } = await setUpProject();
    const milestone = await createDeliverable(coordinator, project, { kind: 'milestone' });
    expect(milestone).toMatchObject({ type: null, disseminationLevel: null });
  });

  it.each([
    [{ number: 'd1.1' }, { number: 'd1.1 already exists.' }],
    [{ dueMonth: 37 }, { dueMonth: 'Choose a month from 1 to 36.' }],
    [{ type: null }, { type: 'Choose a type.' }],
    [{ disseminationLevel: null }, { disseminationLevel: 'Choose a dissemination level.' }],
  ])('rejects %j at its field', async (overrides, expectedErrors) => {
    const { coordinator, project } = await setUpDeliverable();
    const response = await sendDeliverable(coordinator, project, overrides);
    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it("rejects a due month outside the work package's months", async () => {
    const { coordinator, project } = await setUpProject();
    const { id: workPackageId } = await createWorkPackage(project, { number: 2, endMonth: 12 });
    const response = await sendDeliverable(coordinator, project, { workPackageId });
    expect(response.body.fieldErrors.dueMonth).toBe(
      'Choose a month in which WP2 runs: months 1–12.',
    );
  });

  it("rejects another project's work package", async () => {
    const { coordinator, project } = await setUpProject();
    const { workPackage } = await setUpProject();
    const response = await sendDeliverable(coordinator, project, { workPackageId: workPackage.id });
    expect(response.body.fieldErrors.workPackageId).toBe('Choose a work package of this project.');
  });

  it('keeps the status when the plan changes', async () => {
    const { coordinator, lead, deliverable, path } = await setUpDeliverable();
    await sendDeliverableSubmission(lead, deliverable);
    const update = { ...deliverable, dueMonth: 20, version: 2 };
    const response = await coordinator.client.put(path).send(update);
    expect(response.body).toMatchObject({ dueMonth: 20, status: 'submitted' });
  });

  it('rejects a stale version', async () => {
    const { coordinator, lead, deliverable, path } = await setUpDeliverable();
    await sendDeliverableSubmission(lead, deliverable);
    expect((await coordinator.client.put(path).send(deliverable)).status).toBe(409);
  });

  it('deletes one', async () => {
    const { coordinator, listPath, path } = await setUpDeliverable();
    await coordinator.client.delete(path);
    expect((await coordinator.client.get(listPath)).body.items).toEqual([]);
  });

  it('selects those due in a month range, in order', async () => {
    const { coordinator, project } = await setUpProject();
    const dueMonths = { 'D1.1': 12, 'D2.10': 13, 'D2.9': 13, 'D3.1': 24, 'D4.1': 25 };
    for (const [number, dueMonth] of Object.entries(dueMonths)) {
      await createDeliverable(coordinator, project, { number, dueMonth });
    }
    const items = await selectDeliverablesDue(pool, project.id, { startMonth: 13, endMonth: 24 });
    expect(items.map(({ number }) => number)).toEqual(['D2.9', 'D2.10', 'D3.1']);
  });
});

describe("updating a deliverable's status", () => {
  it('dates a submission today by default', async () => {
    const { lead, deliverable } = await setUpDeliverable();
    const response = await sendDeliverableSubmission(lead, deliverable);
    expect(response.body).toMatchObject({ status: 'submitted', submissionDate: '2026-10-12' });
  });

  it('rejects a submission date in the future', async () => {
    const { lead, deliverable } = await setUpDeliverable();
    const response = await sendDeliverableSubmission(lead, deliverable, '2026-10-20');
    expect(response.body.fieldErrors.submissionDate).toBe('Choose today or an earlier date.');
  });

  it('clears the submission date when the work resumes', async () => {
    const { lead, deliverable, path } = await setUpDeliverable();
    await sendDeliverableSubmission(lead, deliverable);
    const response = await lead.client
      .put(`${path}/status`)
      .send({ status: 'inProgress', version: 2 });
    expect(response.body.submissionDate).toBeNull();
  });
});

describe('access to deliverables', () => {
  it("forbids the status to the lead partner's staff", async () => {
    const { project, lead, deliverable } = await setUpDeliverable();
    const staffMember = await createStaffMember(project, lead);
    expect((await sendDeliverableSubmission(staffMember, deliverable)).status).toBe(403);
  });

  it("forbids the status to another partner's administrator", async () => {
    const { project, deliverable } = await setUpDeliverable();
    const administrator = await createPartnerAdministrator(project, 'Kymera');
    expect((await sendDeliverableSubmission(administrator, deliverable)).status).toBe(403);
  });

  it('forbids planning to the lead partner', async () => {
    const { project, lead, deliverable, path } = await setUpDeliverable();
    const responses = [
      await sendDeliverable(lead, project, { number: 'D1.2' }),
      await lead.client.put(path).send(deliverable),
      await lead.client.delete(path),
    ];
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('forbids the list to an outsider', async () => {
    const { listPath } = await setUpDeliverable();
    expect((await (await createAdministrator()).client.get(listPath)).status).toBe(403);
  });

  it("does not find another project's deliverable", async () => {
    const { coordinator, listPath } = await setUpDeliverable();
    const { deliverable } = await setUpDeliverable();
    expect((await coordinator.client.delete(`${listPath}/${deliverable.id}`)).status).toBe(404);
  });
});
