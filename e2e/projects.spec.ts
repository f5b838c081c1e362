import { expect, test, type Page } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { createCostItem } from './factories/costs';
import { createPartnerAdministrator, createStaffMember } from './factories/people';
import { createDeliverable, createWorkPackage } from './factories/plan';
import { createProject } from './factories/projects';
import { createDraftTimesheet } from './factories/timesheets';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
} from './support/app';

async function saveProject(page: Page, grantNumber: string) {
  await openApp(page, { account: await createAdministrator() });
  await pressButton(page, 'Create project');
  await fillField(page, 'Acronym', 'GRIDX');
  await fillField(page, 'Grant number', grantNumber);
  await fillField(page, 'Duration', '36');
  await pressButton(page, 'Save project');
}

test('acceptance check 2: a new project shows period 1 as open', async ({ page }) => {
  await saveProject(page, '101234567');
  await expect(getText(page, 'Grant 101234567 · Coordinator')).toBeVisible();
  await expect(getText(page, 'Open')).toBeVisible();
});

test('acceptance check 3: an 8-digit grant number blocks saving', async ({ page }) => {
  await saveProject(page, '12345678');
  await expect(getText(page, 'The grant number must have exactly 9 digits.')).toBeVisible();
  await expect(getButton(page, 'Save project')).toBeVisible();
});

test('a set-up task disappears when its work is done', async ({ page }) => {
  await saveProject(page, '101234567');
  await pressButton(page, /^Add the work packages/);
  await fillField(page, 'Title', 'Management');
  await pressButton(page, 'Save work package');
  await expect(getText(page, 'WP1 Management')).toBeVisible();
  await expect(getText(page, 'Add the work packages')).toBeHidden();
});

test('the lead partner submits a late deliverable from its task', async ({ page }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const lead = await createPartnerAdministrator(coordinator, project);
  await createDeliverable(coordinator, project, { leadOrgId: lead.orgId });
  await openApp(page, { account: lead, link: `project-home?projectId=${project.id}` });
  await pressButton(page, /^Submit D1.1/);
  await pressButton(page, 'Update status');
  await page.getByRole('radio', { name: 'Submitted' }).click();
  await pressButton(page, 'Save status');
  await pressButton(page, 'Back');
  await expect(getText(page, '1 of 1 done')).toBeVisible();
  await expect(getText(page, /^Submit D1.1/)).toBeHidden();
});

test('shortening a project names the work package that would not fit', async ({ page }) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createWorkPackage(account, project);
  await openApp(page, { account, link: `edit-project?projectId=${project.id}` });
  await fillField(page, 'Duration', '24');
  await fillField(page, 'Reporting periods end in months', '12, 24');
  await pressButton(page, 'Save project');
  await expect(
    getText(page, 'These records would be outside the project: WP1 (month 36).'),
  ).toBeVisible();
});

test("deleting a project is refused while it holds a partner's costs", async ({ page }) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createCostItem(await createPartnerAdministrator(account, project), project);
  await openApp(page, { account, link: `project-home?projectId=${project.id}` });
  await pressButton(page, 'Project menu');
  await pressSheetButton(page, 'Delete project');
  await page.getByRole('dialog', { name: 'Delete GRIDX?' }).getByLabel('Delete project').click();
  await expect(getText(page, /other partners have records in it: Brenholt/)).toBeVisible();
});

test("a timesheet's task waits with its offline submission", async ({ page, context }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const member = await createStaffMember(coordinator, project);
  const { id: wpId } = await createWorkPackage(coordinator, project);
  const entries = [{ date: '2025-09-01', wpId, hours: '8' }];
  await createDraftTimesheet({ project, member, month: '2025-09', entries });
  await openApp(page, { account: member, link: `project-home?projectId=${project.id}` });
  await pressButton(page, /^Submit your September 2025 timesheet/);
  await getButton(page, 'Submit month').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Submit month');
  await pressSheetButton(page, 'Sign and submit');
  await pressButton(page, 'Back');
  await expect(getButton(page, /September 2025 timesheet, Waiting to send$/)).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /September 2025 timesheet/)).toBeHidden();
});
