import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { createPdf, createPhoto } from '../../e2e/factories/attachments';
import { createPartnerAdministrator, createStaffMember } from '../../e2e/factories/people';
import { createProject } from '../../e2e/factories/projects';
import { createDraftReport, createExpenseItem, createTrip } from '../../e2e/factories/trips';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
  selectOption,
} from '../../e2e/support/app';
import { attachFiles } from '../../e2e/support/files';
import type { DemoLoginName } from '../demo/logins';
import { DENIED_PERMISSIONS_STORAGE_KEY } from '../preview/storageKeys';
import type { FileContent } from '../stack/uploadAttachment';
import { captureState, failRequests, waitForPdf } from './capture';

async function openDemoTrips(page: Page, loginName: DemoLoginName, acronym = 'GRIDX') {
  const account = getDemoAccount(loginName);
  const { items } = await account.sendApiRequest('get', '/projects', {});
  const project = items.find((item) => item.acronym === acronym);
  await openApp(page, { account, link: `trips?projectId=${project?.id}` });
  await getText(page, 'Add trip').waitFor();
}

async function openDemoReport(
  page: Page,
  loginName: DemoLoginName,
  destination: RegExp,
  acronym?: string,
) {
  await openDemoTrips(page, loginName, acronym);
  await pressButton(page, destination);
  await pressButton(page, 'Expense report');
}

/** A new account's report, for states that change records. */
async function openNewReport(page: Page, items = [createExpenseItem()]) {
  const account = await createAdministrator();
  const project = await createProject(account);
  const trip = await createTrip(account, project);
  const report = await createDraftReport(account, trip, items);
  await openApp(page, {
    account,
    link: `expense-report?projectId=${project.id}&tripId=${trip.id}`,
  });
  await getText(page, 'Add item').waitFor();
  return { account, project, trip, report };
}

async function addReceiptToFlight(page: Page) {
  await pressButton(page, /^Return flight/);
  await pressButton(page, 'Add receipt');
  await attachFiles(page, 'Camera', [createPhoto()]);
  await getText(page, 'hotel-lipovka.png').waitFor();
  await pressButton(page, 'Save item');
}

captureState('trips-list', (page) => openDemoTrips(page, 'coordinator'));

captureState('trips-empty', async (page) => {
  const account = await createAdministrator();
  await openApp(page, { account, link: `trips?projectId=${(await createProject(account)).id}` });
  await getText(page, 'No trips yet').waitFor();
});

captureState('trips-associated-partner', async (page) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const account = await createPartnerAdministrator(coordinator, project);
  await coordinator.sendApiRequest('patch', '/projects/{projectId}/partners/{orgId}', {
    path: { projectId: project.id, orgId: account.orgId },
    body: { kind: 'associated' },
  });
  await openApp(page, { account, link: `trips?projectId=${project.id}` });
  await getText(page, 'No travel costs to claim').waitFor();
});

captureState('trips-detail', async (page) => {
  await openDemoTrips(page, 'coordinator');
  await pressButton(page, /^Brno/);
});

captureState('trips-edit', async (page) => {
  await openDemoTrips(page, 'coordinator');
  await pressButton(page, /^Brno/);
  await pressButton(page, 'Edit trip');
  await page.getByRole('checkbox').first().waitFor();
});

captureState('trips-report-draft', (page) => openDemoReport(page, 'coordinator', /^Brno/));

captureState('trips-report-submit', async (page) => {
  await openNewReport(page);
  await pressButton(page, 'Submit report');
  await getText(page, '1 item has no receipt').waitFor();
});

captureState('trips-report-empty', (page) => openDemoReport(page, 'supervisor', /^Brno/));

captureState('trips-report-returned', (page) => openDemoReport(page, 'staff', /^Ghent/));

captureState('trips-report-locked', (page) =>
  openDemoReport(page, 'staffAtDayCap', /^Delft/, 'HEATLOOP'),
);

captureState('trips-report-upload-failed', async (page) => {
  await openNewReport(page, [
    createExpenseItem(),
    createExpenseItem({
      description:
        'Charter of a vessel with crew for the survey of the seabed between both islands',
      amount: '138094842.28',
      currency: 'SEK',
      fxRate: '0.0894',
    }),
    createExpenseItem({
      category: 'subsistence',
      description: 'Meals',
      currency: 'CZK',
      fxRate: '0.0412',
    }),
  ]);
  await failRequests(page, /^\/attachments$/);
  await addReceiptToFlight(page);
  await getText(page, 'Receipt upload failed').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Submit report');
  await pressSheetButton(page, 'Submit');
  await getText(page, 'Waiting to send').waitFor();
});

captureState('trips-report-conflict', async (page) => {
  const { account, report } = await openNewReport(page);
  await account.sendApiRequest('put', '/expense-reports/{reportId}', {
    path: { reportId: report.id },
    body: { version: report.version, items: [createExpenseItem({ amount: '310.00' })] },
  });
  await addReceiptToFlight(page);
  await getText(page, 'On the server').waitFor();
});

captureState('trips-report-blocked', async (page) => {
  const { account, project, trip } = await openNewReport(page);
  const colleague = await createStaffMember(account, project, { displayName: 'Jonas Weber' });
  await account.sendApiRequest('put', '/trips/{tripId}', {
    path: { tripId: trip.id },
    body: { ...trip, travellerIds: [colleague.id] },
  });
  await page.reload();
  await getText(page, 'You were removed from this trip').waitFor();
});

captureState('trips-item', async (page) => {
  await openDemoReport(page, 'coordinator', /^Brno/);
  await pressButton(page, 'Add item');
  await page.getByRole('radio', { name: 'Accommodation' }).click();
  await pressButton(page, 'Add receipt');
  await attachFiles(page, 'Files', [createPdf()]);
  await getText(page, 'hotel-lipovka.pdf').waitFor();
  await fillField(page, 'Amount', '6450');
  await selectOption(page, 'Currency', /^CZK/);
  await pressButton(page, 'Use rate');
});

captureState('trips-review', async (page) => {
  await openDemoTrips(page, 'supervisor');
  await pressButton(page, /^Jonas Weber/);
  await getText(page, 'Approve').waitFor();
});

captureState('attachments-permission-denied', async (page) => {
  await openDemoReport(page, 'supervisor', /^Brno/);
  await page.evaluate((key) => localStorage.setItem(key, 'camera'), DENIED_PERMISSIONS_STORAGE_KEY);
  await pressButton(page, 'Add item');
  await pressButton(page, 'Add receipt');
  await pressSheetButton(page, 'Camera');
  await getText(page, 'Open settings').waitFor();
});

captureState('attachments-viewer', async (page) => {
  await openDemoReport(page, 'coordinator', /^Brno/);
  await pressButton(page, /^Receipt for Hotel/);
  await pressButton(page, 'Zoom in');
});

async function openPickedFile(page: Page, file: FileContent) {
  await openNewReport(page);
  await pressButton(page, 'Add item');
  await pressButton(page, 'Add receipt');
  await attachFiles(page, 'Files', [file]);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, `Open ${file.fileName}`);
}

captureState('attachments-viewer-pdf', async (page) => {
  await openPickedFile(page, createPdf());
  await waitForPdf(page);
});

captureState('attachments-viewer-unreadable', async (page) => {
  await openPickedFile(page, { ...createPhoto(), content: Buffer.from('Damaged') });
  await getText(page, 'This file cannot be shown here').waitFor();
});
