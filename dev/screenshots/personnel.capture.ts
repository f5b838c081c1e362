import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { createPartnerAdministrator } from '../../e2e/factories/people';
import { setEmployments, setUpHundredDays } from '../../e2e/factories/personnel';
import { createProject } from '../../e2e/factories/projects';
import { getPeriodId } from '../../e2e/factories/reports';
import { fillField, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

type Setup = Awaited<ReturnType<typeof setUpHundredDays>>;

async function setUpHalfTime() {
  const setup = await setUpHundredDays({ periodEndMonths: [9, 36] });
  await setEmployments(setup.account, setup.member, {
    items: [
      { startDate: '2022-09-01', endDate: '2025-06-30', workingTimeFactor: '1' },
      { startDate: '2025-07-01', workingTimeFactor: '0.5', hoursPerDay: '7.5' },
    ],
    parentalLeaves: [{ startDate: '2025-08-01', endDate: '2025-09-30' }],
  });
  return setup;
}

async function openDetails(
  page: Page,
  personnelCostMethod: 'annual' | 'reportingPeriod' = 'annual',
) {
  const { account, project, member } = await setUpHalfTime();
  await account.sendApiRequest('patch', '/projects/{projectId}/partners/{orgId}', {
    path: { projectId: project.id, orgId: account.orgId },
    body: { personnelCostMethod },
  });
  await openApp(page, { account, link: `personnel-details?userId=${member.id}&year=2025` });
  await getText(page, 'Daily rate').waitFor();
}

captureState('personnel-details', (page) => openDetails(page));

captureState('personnel-split', (page) => openDetails(page, 'reportingPeriod'));

captureState('personnel-contract', async (page) => {
  await openDetails(page);
  await pressButton(page, /^Full time/);
  await getText(page, 'Edit contract').waitFor();
});

captureState('personnel-cost-entry', async (page) => {
  await openDetails(page);
  await pressButton(page, /^Jan 2025/);
  await getText(page, 'Edit cost entry').waitFor();
});

captureState('personnel-parental-leave', async (page) => {
  await openDetails(page);
  await pressButton(page, /^1 Aug – 30 Sep 2025/);
  await getText(page, 'Edit leave').waitFor();
});

captureState('personnel-outside-days', async (page) => {
  await openDetails(page);
  await pressButton(page, /^Days outside Consorta/);
  await getText(page, 'Save days').waitFor();
});

captureState('personnel-above-cap', async (page) => {
  await openDetails(page);
  await pressButton(page, /^Days outside Consorta/);
  await fillField(page, 'Days declared in 2025', '60');
  await pressButton(page, 'Save days');
  await getText(page, /above the cap$/).scrollIntoViewIfNeeded();
});

async function openCalculation(page: Page, { account, project, member }: Setup) {
  const query = `projectId=${project.id}&periodId=${getPeriodId(project)}&orgId=${account.orgId}`;
  await openApp(page, { account, link: `personnel-calculation?${query}&userId=${member.id}` });
  await getText(page, /Cost claimed/).waitFor();
}

captureState('personnel-calculation', async (page) => openCalculation(page, await setUpHalfTime()));

captureState('personnel-calculation-uncovered', async (page) => {
  const setup = await setUpHundredDays();
  const items = [{ startDate: '2025-03-01', workingTimeFactor: '1' }];
  await setEmployments(setup.account, setup.member, { items });
  await openCalculation(page, setup);
});

captureState('personnel-methods', async (page) => {
  const { account, project } = await setUpHalfTime();
  await openApp(page, {
    account,
    link: `partner-details?projectId=${project.id}&orgId=${account.orgId}`,
  });
  await getText(page, 'Period 1').waitFor();
});

captureState('personnel-grant-terms', async (page) => {
  const account = await createAdministrator();
  const project = await createProject(account);
  const { orgId } = await createPartnerAdministrator(account, project);
  await openApp(page, { account, link: `partner-details?projectId=${project.id}&orgId=${orgId}` });
  await pressButton(page, /^Funding rate/);
  await getText(page, 'Save details').waitFor();
});
