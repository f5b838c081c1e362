import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { createDeliverable, createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

const LONG_TITLE =
  'Integrated assessment of demand-side flexibility, storage and sector coupling in isolated power systems, with recommendations for regulators, network operators and energy communities';

async function openFromDemoProject(page: Page, buttonLabel: string | RegExp) {
  await openApp(page, { account: getDemoAccount('coordinator') });
  await pressButton(page, /^GRIDX/);
  await pressButton(page, buttonLabel);
}

async function openEmptyProjectScreen(page: Page, screenPath: string) {
  const account = await createAdministrator();
  const project = await createProject(account);
  await openApp(page, { account, link: `${screenPath}?projectId=${project.id}` });
}

async function openDeliverable(page: Page) {
  const account = await createAdministrator();
  const project = await createProject(account);
  const { id: workPackageId } = await createWorkPackage(account, project);
  const { id } = await createDeliverable(account, project, {
    title: LONG_TITLE,
    type: 'DEM',
    workPackageId,
  });
  await openApp(page, { account, link: `deliverable?projectId=${project.id}&deliverableId=${id}` });
  await getButton(page, 'Update status').waitFor();
}

captureState('plan-work-packages', (page) => openFromDemoProject(page, 'All work packages'));

captureState('plan-work-packages-empty', async (page) => {
  await openEmptyProjectScreen(page, 'work-packages');
  await getText(page, 'No work packages yet').waitFor();
});

captureState('plan-work-package-edit', (page) => openFromDemoProject(page, /^WP1 /));

captureState('plan-work-package-delete-refused', async (page) => {
  await openFromDemoProject(page, /^WP1 /);
  await pressButton(page, 'Delete WP1');
  await pressButton(page, 'Delete');
  await getText(page, /^WP1 cannot be deleted/).waitFor();
});

captureState('plan-work-package-invalid', async (page) => {
  await openEmptyProjectScreen(page, 'edit-work-package');
  await fillField(page, 'End month', '40');
  await pressButton(page, 'Save work package');
});

captureState('plan-deliverables', (page) => openFromDemoProject(page, 'All deliverables'));

captureState('plan-deliverables-empty', async (page) => {
  await openEmptyProjectScreen(page, 'deliverables');
  await getText(page, 'No deliverables yet').waitFor();
});

captureState('plan-deliverable', openDeliverable);

captureState('plan-deliverable-status', async (page) => {
  await openDeliverable(page);
  await pressButton(page, 'Update status');
  await page.getByRole('radio', { name: 'Submitted' }).click();
});

captureState('plan-deliverable-edit', async (page) => {
  await openDeliverable(page);
  await pressButton(page, 'Edit D1.1');
  await getButton(page, 'Save deliverable').waitFor();
});
