import type { Page } from '@playwright/test';
import { createAdministrator, type MemberAccount } from '../../e2e/factories/accounts';
import { getReviewLink, setUpSubmittedMonth } from '../../e2e/factories/approvals';
import { setAnnualCost } from '../../e2e/factories/costs';
import { createStaffMember } from '../../e2e/factories/people';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { markStatementReady, submitPeriod } from '../../e2e/factories/reports';
import {
  createApprovedTimesheet,
  createDraftTimesheet,
  createReturnedTimesheet,
  createSubmittedTimesheet,
  createWeekdayEntries,
} from '../../e2e/factories/timesheets';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { countStartedMonths } from '../../src/lib/projectProgress';
import { captureState } from './capture';

const LONG_NAME = 'Alexandra Papadopoulou-van der Westhuizen';
const FURTHER_NAMES = ['Amara', 'Elin', 'Ines', 'Piet', 'Tiago', 'Zoë'].flatMap((firstName) => [
  `${firstName} Berg`,
  `${firstName} Okafor`,
]);

const TIMESHEET_FACTORIES = {
  draft: createDraftTimesheet,
  submitted: createSubmittedTimesheet,
  approved: createApprovedTimesheet,
  returned: createReturnedTimesheet,
};

type Status = keyof typeof TIMESHEET_FACTORIES | null;

/** Five people with recent months in every status. */
async function createTeam() {
  const approver = await createAdministrator();
  const project = await createProject(approver, { durationMonths: 84, periodEndMonths: [42, 84] });
  const management = await createWorkPackage(approver, project);
  const models = await createWorkPackage(approver, project, { number: 2, title: 'Grid models' });
  const recentMonths = project.months.slice(0, countStartedMonths(project)).reverse();

  async function createMonths(member: MemberAccount, hours: string, statuses: readonly Status[]) {
    const timesheets = [];
    for (const [index, month] of recentMonths.entries()) {
      const status = statuses[index];
      if (status) {
        const entries = [
          ...createWeekdayEntries(management, month, '1.5').slice(0, 9),
          ...createWeekdayEntries(models, month, hours),
        ];
        const comment = 'You were on leave in the second week. Please take those days out.';
        const options = { project, member, approver, month: month.key, entries, comment };
        timesheets.push(await TIMESHEET_FACTORIES[status](options));
      }
    }
    return timesheets;
  }

  const addPerson = (displayName: string, canApprove = false) =>
    createStaffMember(approver, project, { displayName, canApprove });
  const jonas = await addPerson('Jonas Weber');
  const timesheets = await createMonths(jonas, '6', ['draft', 'submitted', 'approved', 'returned']);
  await Promise.all(
    [...new Set(timesheets.map(({ year }) => year))].map((year) =>
      setAnnualCost(approver, jonas, { year }),
    ),
  );
  await createMonths(await addPerson(LONG_NAME), '7.25', [null, 'submitted', 'submitted']);
  await createMonths(await addPerson('Ana Costa', true), '4', [
    'draft',
    ...Array<Status>(5).fill('approved'),
  ]);
  await createMonths(await addPerson('Tomasz Nowak'), '2', [
    null,
    'submitted',
    'approved',
    'approved',
  ]);
  await createMonths(approver, '1', ['draft', 'submitted']);
  return { approver, project, timesheets, addPerson, createMonths };
}

// The captures that change no record share one team.
let team: ReturnType<typeof createTeam> | undefined;

async function openOverview(page: Page) {
  const { approver, project } = await (team ??= createTeam());
  await openApp(page, { account: approver, link: `timesheet-approvals?projectId=${project.id}` });
}

async function openReview(page: Page, status: Status) {
  const { approver, timesheets } = await (team ??= createTeam());
  const timesheet = timesheets.find((item) => item.status === status);
  await openApp(page, { account: approver, link: timesheet && getReviewLink(timesheet) });
  await getText(page, 'Jonas Weber').waitFor();
}

captureState('approvals-waiting', async (page) => {
  await openOverview(page);
  await page.getByRole('checkbox', { name: /Jonas Weber/ }).click();
  await page.getByRole('checkbox', { name: /Tomasz Nowak/ }).click();
});

captureState('approvals-confirm', async (page) => {
  await openOverview(page);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Approve 4');
  await getButton(page, 'Approve and sign').waitFor();
});

captureState('approvals-months', async (page) => {
  await openOverview(page);
  await page.getByRole('radio', { name: 'All months' }).click();
});

captureState('approvals-months-large-team', async (page) => {
  const { approver, project, addPerson, createMonths } = await createTeam();
  for (const displayName of FURTHER_NAMES) {
    await createMonths(await addPerson(displayName), '4', [null, 'submitted', 'approved']);
  }
  await openApp(page, { account: approver, link: `timesheet-approvals?projectId=${project.id}` });
  await page.getByRole('radio', { name: 'All months' }).click();
  await getText(page, 'Ana Costa').hover();
  await page.mouse.wheel(0, 600);
});

captureState('approvals-empty', async (page) => {
  const administrator = await createAdministrator();
  const { id } = await createProject(administrator);
  await openApp(page, { account: administrator, link: `timesheet-approvals?projectId=${id}` });
  await page.getByRole('radio', { name: 'Waiting (0)' }).click();
});

captureState('approvals-review', (page) => openReview(page, 'submitted'));

captureState('approvals-review-returned', (page) => openReview(page, 'returned'));

captureState('approvals-review-draft', (page) => openReview(page, 'draft'));

captureState('approvals-review-locked', async (page) => {
  const { administrator, project, timesheet } = await setUpSubmittedMonth();
  await markStatementReady(administrator, project);
  await submitPeriod(administrator, project);
  await openApp(page, { account: administrator, link: getReviewLink(timesheet) });
  await getText(page, 'Locked by period 1').waitFor();
});

captureState('approvals-review-day', async (page) => {
  await openReview(page, 'submitted');
  await getButton(page, /on WP1/)
    .first()
    .click();
});

captureState('approvals-return', async (page) => {
  await openReview(page, 'approved');
  await pressButton(page, 'Return');
  await fillField(page, 'What needs to change', 'The pilot week belongs on WP3.');
});

captureState('approvals-review-self-approved', async (page) => {
  const { administrator, submitMonth } = await setUpSubmittedMonth();
  const link = getReviewLink(await submitMonth(administrator));
  await openApp(page, { account: administrator, link });
  await pressButton(page, 'Approve');
  await getText(page, 'Timesheet approved').waitFor();
  await getText(page, /^Self-approved/).scrollIntoViewIfNeeded();
});
