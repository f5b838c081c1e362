import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createAdministrator } from './factories/accounts';
import { createStaffMember } from './factories/people';
import { createWorkPackage } from './factories/plan';
import { createProject } from './factories/projects';
import { getButton, getText, openApp, pressButton, pressSheetButton } from './support/app';
import { chooseCsvFile } from './support/files';

async function setUpTeam() {
  const administrator = await createAdministrator();
  const project = await createProject(administrator);
  await createWorkPackage(administrator, project);
  return { administrator, project, member: await createStaffMember(administrator, project) };
}

async function confirmImport(page: Page) {
  await pressButton(page, 'Import');
  await pressSheetButton(page, 'Import');
  await pressButton(page, 'Done');
}

test('a filled-in payroll template sets the daily rate', async ({ page }) => {
  await openApp(page, { account: await createAdministrator(), link: 'personnel-rates' });
  await pressButton(page, 'Import payroll');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^CSV template/),
  ]);
  const [header = '', row = ''] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  await chooseCsvFile(page, 'payroll.csv', [header, `${row}64500`]);
  await confirmImport(page);
  await expect(getButton(page, /^Marta Lind, .*€300\.00 a day/)).toBeVisible();
});

test('a person’s imported hours appear in their timesheet', async ({ page }) => {
  const { project, member } = await setUpTeam();
  await openApp(page, { account: member, link: `timesheet?projectId=${project.id}&month=2025-03` });
  await pressButton(page, 'Import hours');
  await chooseCsvFile(page, 'hours.csv', [
    'Datum;WP;Stunden',
    '03.03.2025;1;7,5',
    '04.03.2025;1;6:15',
  ]);
  await pressButton(page, /^4 March 2025/);
  await confirmImport(page);
  await expect(getText(page, '13.75')).toBeVisible();
});

test('an administrator imports a draft for a staff member', async ({ page }) => {
  const { administrator, project, member } = await setUpTeam();
  await openApp(page, {
    account: administrator,
    link: `timesheet-approvals?projectId=${project.id}`,
  });
  await pressButton(page, 'Import team hours');
  await chooseCsvFile(page, 'team.csv', [
    'Email,Date,Task,Duration',
    `${member.email},2025-03-03,WP1,8:00`,
  ]);
  await confirmImport(page);
  const timesheet = await member.sendApiRequest(
    'get',
    '/projects/{projectId}/timesheets/{userId}/{month}',
    {
      path: { projectId: project.id, userId: member.id, month: '2025-03' },
    },
  );
  expect(timesheet).toMatchObject({ status: 'draft', totalHours: '8' });
});
