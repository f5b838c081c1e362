import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { setAnnualCost } from '../../e2e/factories/costs';
import { createStaffMember } from '../../e2e/factories/people';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { createDraftTimesheet } from '../../e2e/factories/timesheets';
import { fillField, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

async function openRates(page: Page) {
  const account = await createAdministrator();
  const project = await createProject(account);
  const workPackage = await createWorkPackage(account, project);
  const member = await createStaffMember(account, project);
  const entries = [{ date: '2025-03-03', wpId: workPackage.id, hours: '7.5' }];
  await createDraftTimesheet({ project, member, month: '2025-03', entries });
  await createStaffMember(account, project, { displayName: 'Amara Okafor' });
  const displayName = 'Maria-Aleksandra Papadopoulou-Wiśniewska';
  const professor = await createStaffMember(account, project, { displayName });
  await setAnnualCost(account, professor, { annualCostEur: '248310.55' });
  await setAnnualCost(account, account);
  await openApp(page, { account, link: 'personnel-rates?year=2025' });
  await getText(page, 'Jonas Weber').waitFor();
  return account;
}

captureState('personnel-rates', openRates);

captureState('personnel-rate-sheet', async (page) => {
  await openRates(page);
  await pressButton(page, /^Marta Lind/);
  await getText(page, 'Daily rate').waitFor();
});

captureState('personnel-rate-conflict', async (page) => {
  const account = await openRates(page);
  await pressButton(page, /^Marta Lind/);
  await fillField(page, 'Annual personnel costs', '66 000');
  await setAnnualCost(account, account, { annualCostEur: '65200' });
  await pressButton(page, 'Save rate');
  await getText(page, 'Changed somewhere else').waitFor();
});
