import { describe, expect, it } from 'vitest';
import { createAdministrator, deactivateMember } from '../../../test/factories/accounts';
import { createCostItem } from '../../../test/factories/costs';
import { setEmailPreferences } from '../../../test/factories/notifications';
import { setUpProject } from '../../../test/factories/projects';
import { markStatementReady } from '../../../test/factories/reports';
import {
  createSubmittedTimesheet,
  sendTimesheetAction,
  setUpTimesheet,
} from '../../../test/factories/timesheets';
import { createSubmittedReport, sendReportAction, setUpTrip } from '../../../test/factories/trips';
import { listEnqueuedEmails } from '../../../test/testServer';

describe('preferences', () => {
  it('are all on by default', async () => {
    const { client } = await createAdministrator();
    await client
      .get('/me/email-preferences')
      .expect(200, { returnedItems: true, reminders: true, weeklyDigest: true });
  });

  it('change only the topics in the request', async () => {
    const user = await createAdministrator();
    await setEmailPreferences(user, { reminders: false, weeklyDigest: false });
    expect(await setEmailPreferences(user, { reminders: true })).toEqual({
      returnedItems: true,
      reminders: true,
      weeklyDigest: false,
    });
  });
});

describe('a returned timesheet', () => {
  async function setUpSubmission() {
    const scenario = await setUpTimesheet();
    return { ...scenario, timesheet: await createSubmittedTimesheet(scenario) };
  }

  it('emails its owner the comment and a deep link', async () => {
    const { approver, project, member, timesheet } = await setUpSubmission();
    await sendTimesheetAction(approver, timesheet, 'return').expect(200);
    expect(await listEnqueuedEmails(member.email)).toEqual([
      {
        to: member.email,
        subject: 'GRIDX: your March 2026 timesheet was returned',
        text: [
          'Marta Lind wrote:',
          'Check the first week.',
          `Correct it and submit it again:\nconsorta://timesheet?projectId=${project.id}&month=2026-03`,
          'You can turn these emails off in Settings: consorta://settings',
        ].join('\n\n'),
      },
    ]);
  });

  it('sends no email to an owner who turned the topic off', async () => {
    const { approver, member, timesheet } = await setUpSubmission();
    await setEmailPreferences(member, { returnedItems: false });
    await sendTimesheetAction(approver, timesheet, 'return').expect(200);
    expect(await listEnqueuedEmails(member.email)).toEqual([]);
  });

  it('sends no email to an owner who has left the organisation', async () => {
    const { approver, member, timesheet } = await setUpSubmission();
    await deactivateMember(member);
    await sendTimesheetAction(approver, timesheet, 'return').expect(200);
    expect(await listEnqueuedEmails(member.email)).toEqual([]);
  });
});

it('links the filer to their returned expense report', async () => {
  const { coordinator, project, trip, traveller } = await setUpTrip();
  const report = await createSubmittedReport(trip, traveller);
  await sendReportAction(coordinator, report, 'return').expect(200);
  expect(await listEnqueuedEmails(traveller.email)).toMatchObject([
    {
      subject: 'GRIDX: your expense report for Brno, Czechia was returned',
      text: expect.stringContaining(
        `consorta://expense-report?projectId=${project.id}&tripId=${trip.id}`,
      ),
    },
  ]);
});

it('links to a statement that became a draft again', async () => {
  const { project, coordinator } = await setUpProject();
  const { periodId } = await markStatementReady(project, coordinator);
  await createCostItem(coordinator, project);
  const [email] = await listEnqueuedEmails(coordinator.email);
  expect(email?.text).toContain(
    `consorta://statement?projectId=${project.id}&periodId=${periodId}&orgId=${coordinator.orgId}`,
  );
});
