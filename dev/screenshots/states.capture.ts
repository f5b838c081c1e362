import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createDeliverable } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState, failRequests, replaceResponses, stallRequests } from './capture';

// The states that shared components draw, on each kind of screen.

const PROJECT_PATH_PATTERN = /^\/projects/;
const SCREEN_PATHS = { list: 'trips', form: 'edit-project', detail: 'project-home' };

async function openProjectScreen(page: Page, screenPath: string): Promise<void> {
  const account = await createAdministrator();
  const project = await createProject(account);
  await openApp(page, { account, link: `${screenPath}?projectId=${project.id}` });
}

for (const [screenKind, screenPath] of Object.entries(SCREEN_PATHS)) {
  captureState(`states-${screenKind}-loading`, async (page) => {
    await stallRequests(page, PROJECT_PATH_PATTERN);
    await openProjectScreen(page, screenPath);
    await page.getByRole('progressbar').first().waitFor();
  });

  captureState(`states-${screenKind}-error`, async (page) => {
    await failRequests(page, PROJECT_PATH_PATTERN);
    await openProjectScreen(page, screenPath);
    await getButton(page, 'Retry').first().waitFor();
  });
}

captureState('states-section-error', async (page) => {
  await failRequests(page, /tasks$/);
  await openProjectScreen(page, SCREEN_PATHS.detail);
  await getButton(page, 'Retry').first().waitFor();
});

captureState('states-list-offline', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'settings' });
  await getButton(page, /^Staff/).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, /^Personnel rates/);
  await getText(page, 'You are offline').waitFor();
});

captureState('states-form-offline', async (page) => {
  await openProjectScreen(page, SCREEN_PATHS.form);
  await getButton(page, 'Save project').waitFor();
  await page.context().setOffline(true);
  await getText(page, 'Needs a connection').first().waitFor();
});

captureState('states-detail-offline', async (page) => {
  await openProjectScreen(page, SCREEN_PATHS.detail);
  await getButton(page, 'Trips').waitFor();
  await page.context().setOffline(true);
  await getText(page, 'Offline – changes will sync').waitFor();
});

captureState('states-render-error', async (page) => {
  await replaceResponses(page, /^\/projects\/[^/]+$/, { json: {} });
  await openProjectScreen(page, SCREEN_PATHS.detail);
  await getText(page, 'Something went wrong').waitFor();
});

captureState('states-sheet-error', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'settings' });
  await pressButton(page, /@/);
  await fillField(page, 'Your name', 'Marta Berg');
  await failRequests(page, /^\/me$/);
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
});

captureState('states-snackbar', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'settings' });
  const topicSwitch = page.getByRole('switch').first();
  await topicSwitch.waitFor();
  await failRequests(page, /email-preferences$/);
  await topicSwitch.click();
  await getText(page, /^Something went wrong/).waitFor();
});

captureState('states-stacked-sheets', async (page) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createDeliverable(account, project);
  await openApp(page, { account, link: `deliverables?projectId=${project.id}` });
  await pressButton(page, /Due \d/);
  await pressButton(page, 'Update status');
  await page.getByRole('radio', { name: 'Submitted' }).click();
  await pressButton(page, /^Submitted on, /);
  await page.getByLabel('Chosen date').waitFor();
});
