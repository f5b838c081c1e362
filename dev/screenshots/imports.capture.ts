import type { Page } from '@playwright/test';
import { createAdministrator } from '../../e2e/factories/accounts';
import { setAnnualCost } from '../../e2e/factories/costs';
import { createStaffMember } from '../../e2e/factories/people';
import { createWorkPackage } from '../../e2e/factories/plan';
import { createProject } from '../../e2e/factories/projects';
import { getText, openApp, pressButton, pressSheetButton } from '../../e2e/support/app';
import { chooseCsvFile } from '../../e2e/support/files';
import { captureState, failRequests, stallRequests } from './capture';

const LONG_NAME = 'Maria-Aleksandra Papadopoulou-Wiśniewska';
const PREVIEW_PATH_PATTERN = /\/preview$/;

const TRACKER_LINES = [
  'Project,Task,Start date,Duration',
  'GRIDX,WP1,03/03/2025,01:30:00',
  'GRIDX,WP2 Grid models,03/03/2025,06:00:00',
  'GRIDX,WP2 Grid models,04/03/2025,08:00:00',
  'GRIDX,WP2 Grid models,05/03/2025,07:20:00',
  'Teaching,Lecture,06/03/2025,04:00:00',
  'GRIDX,WP1,06/03/2025,04:00:00',
];

async function openHoursImport(page: Page, scope = 'own') {
  const account = await createAdministrator();
  const project = await createProject(account);
  await createWorkPackage(account, project);
  await createWorkPackage(account, project, { number: 2, title: 'Grid models' });
  await openApp(page, { account, link: `import-hours?projectId=${project.id}&scope=${scope}` });
  await getText(page, 'Columns').waitFor();
}

async function chooseTrackerFile(page: Page, lines = TRACKER_LINES) {
  await openHoursImport(page);
  await chooseCsvFile(page, 'Time_entries_2025-03-01_to_2025-03-31.csv', lines);
}

async function previewHours(page: Page) {
  await chooseTrackerFile(page);
  await pressButton(page, /^4 March 2025/);
  await getText(page, 'Preview').waitFor();
}

async function previewPayroll(page: Page, lines: readonly string[]) {
  const account = await createAdministrator();
  await createStaffMember(account);
  await setAnnualCost(
    account,
    await createStaffMember(account, undefined, { displayName: LONG_NAME }),
  );
  await setAnnualCost(account, account);
  await openApp(page, { account, link: 'import-payroll' });
  await chooseCsvFile(page, 'Payroll 2025.csv', ['Employee;Year;Month;Employer cost', ...lines]);
  await getText(page, 'Preview').waitFor();
}

captureState('imports-start', (page) => openHoursImport(page, 'team'));

captureState('imports-reading', async (page) => {
  await stallRequests(page, PREVIEW_PATH_PATTERN);
  await chooseTrackerFile(page);
  await getText(page, 'Reading…').waitFor();
});

captureState('imports-failed', async (page) => {
  await failRequests(page, PREVIEW_PATH_PATTERN);
  await chooseTrackerFile(page);
  await getText(page, 'Retry').waitFor();
});

captureState('imports-refused', async (page) => {
  await chooseTrackerFile(page, ['Date,Task,Minutes', '2025-03-03,WP1,90']);
  await getText(page, 'This file cannot be imported').waitFor();
});

captureState('imports-date-question', async (page) => {
  await chooseTrackerFile(page);
  await getText(page, '4 March 2025').waitFor();
});

captureState('imports-hours-preview', previewHours);

captureState('imports-payroll-preview', (page) =>
  previewPayroll(page, [
    `${LONG_NAME};2025;1;2.345.678,90`,
    'Marta Lind;2025;;66.000',
    'Jonas Weber;2025;;51.600',
  ]),
);

captureState('imports-problems', (page) =>
  previewPayroll(page, [
    'Jonas Weber;2025;1;4.300',
    'Amara Okafor;2025;1;5.100',
    'Amara Okafor;2025;2;5.100',
    'Marta Lind;2025;13;n/a',
  ]),
);

captureState('imports-empty', (page) => previewPayroll(page, []));

captureState('imports-confirmation', async (page) => {
  await previewHours(page);
  await pressButton(page, 'Import');
});

captureState('imports-result', async (page) => {
  await previewHours(page);
  await pressButton(page, 'Import');
  await pressSheetButton(page, 'Import');
  await getText(page, '4 days imported').waitFor();
});
