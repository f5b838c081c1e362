import { describe, expect, it } from 'vitest';
import type { TestMember } from '../../../test/factories/accounts';
import { setEmailPreferences } from '../../../test/factories/notifications';
import { updatePartner } from '../../../test/factories/partners';
import { createDeliverable } from '../../../test/factories/plan';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { markStatementReady } from '../../../test/factories/reports';
import {
  createDraftTimesheet,
  createEntries,
  createSubmittedTimesheet,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { listEnqueuedEmails, setTime } from '../../../test/testServer';
import type { Reminder } from './schemas';

async function requestReminders(sender: TestMember, method: 'get' | 'post', path: string) {
  const response = await sender.client[method](path).expect(200);
  return (response.body as { items: Reminder[] }).items;
}

describe('staff', () => {
  async function setUpSeptember() {
    const scenario = await setUpTimesheet();
    const entries = createEntries(scenario.workPackage, '2026-09-01', 8);
    return { ...scenario, entries, path: `/projects/${scenario.project.id}/reminders/timesheets` };
  }

  async function setUpLateMember() {
    const scenario = await setUpSeptember();
    await createDraftTimesheet(scenario);
    return scenario;
  }

  it('are late with a draft of an ended month', async () => {
    const { coordinator, member, path } = await setUpLateMember();
    expect(await requestReminders(coordinator, 'get', path)).toEqual([
      {
        id: member.id,
        name: 'Jonas Weber',
        lateItems: ['September 2026 timesheet'],
        status: 'notSent',
      },
    ]);
  });

  it('are not late on the last day of the month', async () => {
    const { coordinator, path } = await setUpLateMember();
    setTime('2026-09-30T23:00:00.000Z');
    expect(await requestReminders(coordinator, 'get', path)).toEqual([]);
  });

  it('are not late with a submitted month', async () => {
    const scenario = await setUpSeptember();
    await createSubmittedTimesheet(scenario);
    expect(await requestReminders(scenario.coordinator, 'get', scenario.path)).toEqual([]);
  });

  it('get an email that links to the month', async () => {
    const { coordinator, project, member, path } = await setUpLateMember();
    await requestReminders(coordinator, 'post', path);
    const [email] = await listEnqueuedEmails(member.email);
    expect(email?.text).toContain(`consorta://timesheet?projectId=${project.id}&month=2026-09`);
  });

  it('are reported as already reminded later on the same day', async () => {
    const { coordinator, path } = await setUpLateMember();
    await requestReminders(coordinator, 'post', path);
    setTime('2026-10-12T23:59:00.000Z');
    expect(await requestReminders(coordinator, 'get', path)).toMatchObject([
      { status: 'alreadySent' },
    ]);
  });

  it('can be reminded again on the next day', async () => {
    const { coordinator, path } = await setUpLateMember();
    await requestReminders(coordinator, 'post', path);
    setTime('2026-10-13T08:00:00.000Z');
    expect(await requestReminders(coordinator, 'post', path)).toMatchObject([{ status: 'sent' }]);
  });

  it('get one email from concurrent requests', async () => {
    const { coordinator, member, path } = await setUpLateMember();
    await Promise.all(Array.from({ length: 6 }, () => requestReminders(coordinator, 'post', path)));
    expect(await listEnqueuedEmails(member.email)).toHaveLength(1);
  });

  it('are reported when they have turned reminders off', async () => {
    const { coordinator, member, path } = await setUpLateMember();
    await setEmailPreferences(member, { reminders: false });
    expect(await requestReminders(coordinator, 'post', path)).toMatchObject([
      { status: 'emailsOff' },
    ]);
  });

  it("are hidden from another partner's administrator", async () => {
    const { project, path } = await setUpLateMember();
    const partner = await createPartnerAdministrator(project);
    expect(await requestReminders(partner, 'post', path)).toEqual([]);
  });

  it('cannot be reminded by a supervisor', async () => {
    const { project, member, path } = await setUpLateMember();
    const supervisor = await createStaffMember(project, member, { canApprove: true });
    await supervisor.client.post(path).expect(403);
  });
});

describe('partners', () => {
  async function setUpEndedPeriod() {
    const { coordinator, project } = await setUpProject({ periodEndMonths: [9, 36] });
    const partner = await createPartnerAdministrator(project);
    const path = `/projects/${project.id}/reminders`;
    return { coordinator, project, partner, path };
  }

  it('are asked only for the statement of the next report', async () => {
    const { coordinator, project } = await setUpProject({ periodEndMonths: [3, 9, 36] });
    await createPartnerAdministrator(project);
    const response = await coordinator.client.get(`/projects/${project.id}/reminders/statements`);
    expect(response.body.items).toMatchObject([{ lateItems: ['Period 1 statement'] }]);
  });

  it('are late with a statement after its period has ended', async () => {
    const { coordinator, partner, path } = await setUpEndedPeriod();
    expect(await requestReminders(coordinator, 'post', `${path}/statements`)).toEqual([
      { id: partner.orgId, name: 'Brenholt', lateItems: ['Period 1 statement'], status: 'sent' },
    ]);
  });

  it('are not late with a ready statement', async () => {
    const { coordinator, project, partner, path } = await setUpEndedPeriod();
    await markStatementReady(project, partner);
    expect(await requestReminders(coordinator, 'get', `${path}/statements`)).toEqual([]);
  });

  it('are never late with a statement when they are associated', async () => {
    const { coordinator, project, partner, path } = await setUpEndedPeriod();
    await updatePartner(project, coordinator, { kind: 'associated' }, partner.orgId);
    expect(await requestReminders(coordinator, 'get', `${path}/statements`)).toEqual([]);
  });

  it('get one email that covers their statements and overdue deliverables', async () => {
    const { coordinator, project, partner, path } = await setUpEndedPeriod();
    await createDeliverable(coordinator, project, { leadOrgId: partner.orgId, dueMonth: 9 });
    await requestReminders(coordinator, 'post', `${path}/deliverables`);
    await requestReminders(coordinator, 'post', `${path}/statements`);
    expect((await listEnqueuedEmails(partner.email)).map(({ text }) => text)).toEqual([
      expect.stringMatching(/Period 1 statement\nconsorta:[^]*D1\.1 Data plan\nconsorta:/),
    ]);
  });

  it('cannot be reminded by a partner', async () => {
    const { partner, path } = await setUpEndedPeriod();
    await partner.client.post(`${path}/statements`).expect(403);
  });
});
