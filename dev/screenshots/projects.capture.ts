import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { createProject } from '../../e2e/factories/projects';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import type { DemoLoginName } from '../demo/logins';
import { captureState, failRequests, stallRequests } from './capture';

captureState('projects-list', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator') });
  await getText(page, 'GRIDX').waitFor();
});

captureState('projects-empty', async (page) => {
  await openApp(page, { account: await createAdministrator() });
  await getText(page, 'No projects yet').waitFor();
});

captureState('projects-loading', async (page) => {
  await stallRequests(page, /^\/projects$/);
  await openApp(page, { account: getDemoAccount('coordinator') });
  await page.getByLabel('Loading').waitFor();
});

captureState('projects-error', async (page) => {
  await failRequests(page, /^\/projects$/);
  await openApp(page, { account: getDemoAccount('coordinator') });
  await getButton(page, 'Retry').waitFor();
});

captureState('projects-create-invalid', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'create-project' });
  await fillField(page, 'Acronym', 'GRIDX');
  await fillField(page, 'Grant number', '12345678');
  await fillField(page, 'Duration', '36');
  await pressButton(page, 'Save project');
});

captureState('projects-create-discard', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'create-project' });
  await fillField(page, 'Acronym', 'GRIDX');
  await pressButton(page, 'Back');
  await getText(page, 'Discard your changes?').waitFor();
});

async function openDemoProject(page: Page, loginName: DemoLoginName = 'coordinator') {
  await openApp(page, { account: getDemoAccount(loginName) });
  await pressButton(page, /^GRIDX/);
  await getButton(page, 'All partners').waitFor();
}

async function openNewProject(page: Page) {
  const account = await createAdministrator();
  const project = await createProject(account, { startDate: undefined });
  await openApp(page, { account, link: `project-home?projectId=${project.id}` });
  await getText(page, 'Add the work packages').waitFor();
}

function scrollToText(page: Page, text: string) {
  return getText(page, text).evaluate((element) => element.scrollIntoView());
}

captureState('projects-add', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator') });
  await pressButton(page, 'Add a project');
});

captureState('projects-home', (page) => openDemoProject(page));

captureState('projects-home-plan', async (page) => {
  await openDemoProject(page);
  await scrollToText(page, 'Work packages');
});

captureState('projects-home-organisation', async (page) => {
  await openDemoProject(page);
  await scrollToText(page, 'Your organisation');
});

captureState('projects-home-staff', (page) => openDemoProject(page, 'staff'));

captureState('projects-home-new', openNewProject);

captureState('projects-home-long-names', async (page) => {
  const account = await createAdministrator();
  const { id } = await createProject(account, {
    acronym: 'WIDEWATER-MOMENTUM20',
    durationMonths: 84,
    periodEndMonths: [6, 18, 36, 54, 72, 84],
  });
  await openApp(page, { account, link: `project-home?projectId=${id}` });
  await getText(page, 'Add the work packages').waitFor();
});

captureState('projects-menu', async (page) => {
  await openNewProject(page);
  await pressButton(page, 'Project menu');
});

captureState('projects-delete', async (page) => {
  await openNewProject(page);
  await pressButton(page, 'Project menu');
  await pressButton(page, 'Delete project');
});

captureState('projects-edit-refused', async (page) => {
  await openDemoProject(page);
  await pressButton(page, 'Project menu');
  await pressButton(page, /^Edit project/);
  await fillField(page, 'Duration', '12');
  await fillField(page, 'Reporting periods end in months', '12');
  await pressButton(page, 'Save project');
  await getText(page, /^These records would be outside/).waitFor();
});
