import { expect, test, type Page } from '@playwright/test';
import { createAdministrator } from './factories/accounts';
import { createAttachment, createPdf, createPhoto } from './factories/attachments';
import { createStaffMember } from './factories/people';
import { createProject } from './factories/projects';
import { getPeriodId } from './factories/reports';
import { createExpenseItem, createSubmittedReport, createTrip } from './factories/trips';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
} from './support/app';
import { getTestEnvironment } from './support/environment';
import { attachFiles } from './support/files';

async function setUpTrip() {
  const administrator = await createAdministrator();
  const project = await createProject(administrator);
  const traveller = await createStaffMember(administrator, project, { displayName: 'Jonas Weber' });
  const trip = await createTrip(administrator, project, {
    travellerIds: [administrator.id, traveller.id],
  });
  return {
    administrator,
    project,
    traveller,
    trip,
    query: `projectId=${project.id}&tripId=${trip.id}`,
  };
}

async function submitItemWithReceipt(page: Page) {
  await pressButton(page, 'Add item');
  await page.getByRole('radio', { name: 'Transport' }).click();
  await fillField(page, 'Amount', '286,40');
  await pressButton(page, 'Add receipt');
  await attachFiles(page, 'Photo library', [createPhoto()]);
  await getText(page, 'hotel-lipovka.png').waitFor();
  await pressButton(page, 'Save item');
  await pressButton(page, 'Submit report');
  await pressSheetButton(page, 'Submit');
}

test('acceptance check 6: a colleague who did not travel sees no Expense report button', async ({
  page,
}) => {
  const { administrator, project, query } = await setUpTrip();
  const colleague = await createStaffMember(administrator, project, { displayName: 'Elin Berg' });
  await openApp(page, { account: colleague, link: `trip?${query}` });
  await expect(getText(page, 'Jonas Weber')).toBeVisible();
  await expect(getButton(page, 'Expense report')).toHaveCount(0);
});

test('acceptance check 6: a traveller files an expense report', async ({ page }) => {
  const { project, traveller, trip } = await setUpTrip();
  await openApp(page, { account: traveller, link: `trips?projectId=${project.id}` });
  await pressButton(page, /^Brno, Czechia/);
  await pressButton(page, 'Expense report');
  await submitItemWithReceipt(page);
  await expect(getText(page, 'Submitted')).toBeVisible();
  const { ownReport } = await traveller.sendApiRequest('get', '/trips/{tripId}', {
    path: { tripId: trip.id },
  });
  expect(ownReport?.items).toMatchObject([
    { amount: '286.40', attachment: { mimeType: 'image/png' } },
  ]);
});

test('acceptance check 10: a 12 MB PDF is refused with the 10 MB message', async ({ page }) => {
  const { traveller, query } = await setUpTrip();
  await openApp(page, { account: traveller, link: `edit-expense-item?${query}` });
  await pressButton(page, 'Add receipt');
  const content = Buffer.from('%PDF-1.4\n'.padEnd(12 * 1024 * 1024));
  await attachFiles(page, 'Files', [{ ...createPdf(), content }]);
  await expect(getText(page, /larger than the 10 MB limit/)).toBeVisible();
});

test('a report that could not be sent goes out with its receipt after a restart', async ({
  page,
}) => {
  const { traveller, query } = await setUpTrip();
  await openApp(page, { account: traveller, link: `expense-report?${query}` });
  await getText(page, 'No items yet').waitFor();
  await page.route(`${getTestEnvironment().backend.apiUrl}/**`, (route) => route.abort());
  await submitItemWithReceipt(page);
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  const reportUrl = page.url();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(reportUrl);
  await expect(getText(page, 'Submitted')).toBeVisible();
});

test('an approved report reaches line C.1 of the statement', async ({ page }) => {
  const { administrator, project, traveller, trip } = await setUpTrip();
  const attachmentId = await createAttachment(traveller, createPhoto());
  await createSubmittedReport(traveller, trip, [createExpenseItem({ attachmentId })]);
  await openApp(page, { account: administrator, link: `trips?projectId=${project.id}` });
  await pressButton(page, /^Jonas Weber/);
  await pressButton(page, 'Approve');
  await getText(page, 'Approved by Marta Lind').waitFor();
  const statement = await administrator.sendApiRequest(
    'get',
    '/periods/{periodId}/statements/{orgId}',
    {
      path: { periodId: getPeriodId(project), orgId: administrator.orgId },
    },
  );
  expect(statement.travelEur).toBe('286.40');
});
