import { mapCategories } from '@consorta/domain/statementFigures';
import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { createCostItem } from '../../e2e/factories/costs';
import { createPartnerAdministrator } from '../../e2e/factories/people';
import { createDeliverable, createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { fillField, getText, openApp, pressButton } from '../../e2e/support/app';
import type { DemoLoginName } from '../demo/logins';
import { captureState } from './capture';

const LONG_TITLE = 'Demonstration of cross-border flexibility services in isolated power systems';

async function openDemoScreen(page: Page, name: RegExp, loginName: DemoLoginName = 'coordinator') {
  await openApp(page, { account: getDemoAccount(loginName) });
  await pressButton(page, /^GRIDX/);
  await pressButton(page, name);
}

async function scrollToText(page: Page, text: string) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** 84 months and 20 work packages, each with three deliverables. */
async function openLargeTimeline(page: Page) {
  const account = await createAdministrator();
  const project = await createProject(account, {
    durationMonths: 84,
    periodEndMonths: [18, 36, 54, 72, 84],
  });
  for (let number = 1; number <= 20; number += 1) {
    const startMonth = number * 3 - 2;
    const { id: workPackageId } = await createWorkPackage(account, project, {
      number,
      title: LONG_TITLE,
      startMonth,
      endMonth: startMonth + 26,
    });
    for (const [index, monthOffset] of [11, 20, 26].entries()) {
      await createDeliverable(account, project, {
        number: `D${number}.${index + 1}`,
        workPackageId,
        dueMonth: startMonth + monthOffset,
      });
    }
  }
  await openApp(page, { account, link: `timeline?projectId=${project.id}` });
  await getText(page, 'M84').waitFor();
}

async function openNewProject(page: Page, screenPath: string) {
  const account = await createAdministrator();
  const project = await createProject(account);
  await openApp(page, { account, link: `${screenPath}?projectId=${project.id}` });
}

captureState('timeline', async (page) => {
  await openDemoScreen(page, /^Timeline/);
  await getText(page, 'M36').waitFor();
});

captureState('timeline-year', async (page) => {
  await openDemoScreen(page, /^Timeline/);
  await pressButton(page, 'Zoom in to one year');
});

captureState('timeline-work-package', async (page) => {
  await openDemoScreen(page, /^Timeline/);
  await pressButton(page, /^WP2 .*deliverables/);
});

captureState('timeline-large', openLargeTimeline);

captureState('timeline-empty', async (page) => {
  await openNewProject(page, 'timeline');
  await getText(page, 'M36').waitFor();
});

captureState('budget-consortium', async (page) => {
  await openDemoScreen(page, /^Budget/);
  await getText(page, 'By category').waitFor();
});

for (const [name, heading] of [
  ['budget-chart', 'Cumulative spend'],
  ['budget-partners', 'By partner'],
] as const) {
  captureState(name, async (page) => {
    await openDemoScreen(page, /^Budget/);
    await scrollToText(page, heading);
  });
}

captureState('budget-partner', async (page) => {
  await openDemoScreen(page, /^Budget/, 'partnerAdministrator');
  await getText(page, 'By category').waitFor();
});

captureState('budget-exceeded', async (page) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createPartnerAdministrator(account, project);
  await createCostItem(account, project, { amount: '12345678.90' });
  await account.sendApiRequest('put', '/projects/{projectId}/budget-plans/{orgId}', {
    path: { projectId: project.id, orgId: account.orgId },
    body: {
      costsEur: mapCategories((category) => (category === 'otherGoods' ? '10000000' : '0')),
      workPackages: [],
      version: 0,
    },
  });
  await openApp(page, { account, link: `budget?projectId=${project.id}` });
  await getText(page, 'By category').waitFor();
});

captureState('budget-empty', async (page) => {
  await openNewProject(page, 'budget');
  await getText(page, 'No budget yet').waitFor();
});

captureState('budget-edit', async (page) => {
  await openDemoScreen(page, /^Budget/, 'partnerAdministrator');
  await pressButton(page, 'Edit budget');
  await fillField(page, 'B Subcontracting', '12k');
  await fillField(page, 'C.1 Travel', '9.500');
});

captureState('budget-edit-person-months', async (page) => {
  await openDemoScreen(page, /^Budget/, 'partnerAdministrator');
  await pressButton(page, 'Edit budget');
  await scrollToText(page, 'D Other categories');
});
