import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { attachments } from '../../../dev/fakeServer/handlers/attachments';
import { partnerDetails } from '../../../dev/fakeServer/handlers/people';
import { expenseReports, trips } from '../../../dev/fakeServer/handlers/trips';
import {
  createAdministrator,
  createStaffMember,
  ORGANISATION,
} from '../../../test/factories/accounts';
import { createProject } from '../../../test/factories/projects';
import { createReport, createTrip, setUpTrip } from '../../../test/factories/trips';
import { cachedFileIds, durableFileIds, setPickerResult } from '../../../test/fakeFileServices';
import { setConnection } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  pressSheetButton,
  selectDate,
  selectOption,
} from '../../../test/interactions';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';

const CACHE_SAVE_INTERVAL_MS = 1000;
const CONTENT_PATH = '/attachments/{attachmentId}/content';
const CREATE_REPORT_PATH = '/trips/{tripId}/expense-reports';
const NETWORK_FAILURE = { type: 'networkFailure' } as const;

async function openReport() {
  const fixture = setUpTrip();
  await renderApp(fixture);
  await screen.findByText('No items yet');
  await advanceTime(CACHE_SAVE_INTERVAL_MS);
  return fixture;
}

async function addItemWithReceipt() {
  await pressButton('Add item');
  await pressControl('radio', 'Transport');
  await fillField('Amount', '286,40');
  setPickerResult([{}]);
  await pressButton('Add receipt');
  await pressButton('Camera');
  await pressButton('Save item');
}

async function submitReport() {
  await pressButton('Submit report');
  await pressSheetButton('Submit');
}

async function submitOffline() {
  const fixture = await openReport();
  setConnection(false);
  await addItemWithReceipt();
  await submitReport();
  return fixture;
}

function expectOneSubmittedReportWithReceipt() {
  expect(expenseReports.listItems()).toMatchObject([
    { status: 'submitted', items: [{ attachment: { fileName: 'receipt.jpg' } }] },
  ]);
}

describe('trips', () => {
  it('adds a trip with a colleague as a traveller', async () => {
    const user = createStaffMember();
    const colleague = createAdministrator();
    await renderApp({ user, link: `trips?projectId=${createProject(user).id}` });
    await pressButton('Add trip');
    await fillField('Destination', 'Ghent');
    await fillField('Purpose', 'Conference');
    await selectDate('First day', '2026-10-05');
    await selectDate('Last day', '2026-10-07');
    await pressControl('checkbox', 'Marta Lind');
    await pressButton('Save trip');
    expect(trips.listItems()).toMatchObject([{ travellerIds: [user.id, colleague.id] }]);
  });

  it('opens the date picker on the minimum date when the value is earlier', async () => {
    const user = createStaffMember();
    await renderApp({ user, link: `edit-trip?projectId=${createProject(user).id}` });
    await selectDate('Last day', '2026-10-05');
    await selectDate('First day', '2026-10-08');
    await pressButton(/^Last day, /);
    expect(screen.getByLabelText('Chosen date')).toHaveDisplayValue('2026-10-08');
  });

  it('has no Expense report button for someone who did not travel', async () => {
    const { user, query } = setUpTrip({ travellerIds: [createAdministrator().id] });
    await renderApp({ user, link: `trip?${query}` });
    await screen.findByText('Travellers');
    expect(screen.queryByRole('button', { name: 'Expense report' })).toBeNull();
  });
});

describe('an associated partner', () => {
  beforeEach(() => {
    partnerDetails.set(ORGANISATION.id, { kind: 'associated' });
  });

  it('is not offered a new trip', async () => {
    const user = createStaffMember();
    await renderApp({ user, link: `trips?projectId=${createProject(user).id}` });
    await screen.findByText('No travel costs to claim');
    expect(screen.queryByRole('button', { name: 'Add trip' })).toBeNull();
  });

  it('is not offered an expense report for an earlier trip', async () => {
    const { user, query } = setUpTrip();
    await renderApp({ user, link: `trip?${query}` });
    await screen.findByText(/is an associated partner/);
    expect(screen.queryByRole('button', { name: 'Expense report' })).toBeNull();
  });
});

describe('an expense report', () => {
  it('offers the last rate used for a currency', async () => {
    const fixture = setUpTrip();
    createReport(fixture.user, fixture.trip, [{ currency: 'CZK', fxRate: '0.0412' }]);
    await renderApp(fixture);
    await pressButton('Add item');
    await fillField('Amount', '1250');
    await selectOption('Currency', /^CZK/);
    await pressButton('Use rate');
    expect(await screen.findByText('€51.50')).toBeOnTheScreen();
  });

  it('replaces the item that was edited', async () => {
    const fixture = setUpTrip();
    createReport(fixture.user, fixture.trip, [{}, { description: 'Taxi', amount: '20' }]);
    await renderApp(fixture);
    await pressButton(/^Return flight/);
    await fillField('Amount', '100');
    await pressButton('Save item');
    await advanceTime(1000);
    expect(expenseReports.listItems()).toMatchObject([
      { items: [{ amount: '100.00' }, { amount: '20.00' }] },
    ]);
  });

  it('cannot be edited in a locked period', async () => {
    const fixture = setUpTrip({ isLocked: true });
    createReport(fixture.user, fixture.trip);
    await renderApp(fixture);
    await screen.findByText('Locked by period 1');
    expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
  });

  it('can be deleted while it is a draft', async () => {
    const fixture = setUpTrip();
    createReport(fixture.user, fixture.trip);
    await renderApp(fixture);
    await pressButton('Delete draft');
    await pressSheetButton('Delete draft');
    expect(expenseReports.size).toBe(0);
  });

  it('is returned with the comment of the approver', async () => {
    const approver = createAdministrator();
    const traveller = createStaffMember();
    const trip = createTrip(traveller, createProject(approver));
    const { id } = createReport(traveller, trip, [{}], { status: 'submitted', canApprove: true });
    await renderApp({ user: approver, link: `expense-review?reportId=${id}` });
    await pressButton('Return');
    await fillField('What needs to change', 'Add the ticket.');
    await pressButton('Return report');
    expect(expenseReports.get(id)).toMatchObject({
      status: 'returned',
      comment: 'Add the ticket.',
    });
  });
});

describe('the offline queue', () => {
  it('sends a report with its receipt after a restart that emptied the file cache', async () => {
    const { link } = await submitOffline();
    cachedFileIds.clear();
    await restartApp(link);
    await screen.findByText('Waiting to send');
    setConnection(true);
    await screen.findByText('Waiting for approval');
    expectOneSubmittedReportWithReceipt();
  });

  it('deletes the durable copy of a receipt once the report is acknowledged', async () => {
    await submitOffline();
    setConnection(true);
    await screen.findByText('Waiting for approval');
    expect(durableFileIds.size).toBe(0);
  });

  it('does not upload again when the app was killed between upload and submit', async () => {
    const { link } = await submitOffline();
    fakeServer.injectFault('post', CREATE_REPORT_PATH, { type: 'droppedResponse' });
    setConnection(true);
    await advanceTime(100);
    await restartApp(link);
    await screen.findByText('Waiting for approval');
    expectOneSubmittedReportWithReceipt();
    expect(fakeServer.listRequests('put', CONTENT_PATH)).toHaveLength(1);
  });

  it('uploads again a receipt that the server no longer has', async () => {
    await submitOffline();
    fakeServer.injectFault('post', CREATE_REPORT_PATH, NETWORK_FAILURE);
    setConnection(true);
    await advanceTime(100);
    attachments.clear();
    await advanceTime(10_000);
    expectOneSubmittedReportWithReceipt();
  });

  it('offers Retry after an interrupted upload', async () => {
    await submitOffline();
    fakeServer.injectFault('put', CONTENT_PATH, NETWORK_FAILURE);
    setConnection(true);
    await screen.findByText('Receipt upload failed');
    await pressButton('Retry');
    await advanceTime(100);
    expectOneSubmittedReportWithReceipt();
  });

  it('keeps and blocks the draft of a traveller who was removed while offline', async () => {
    const { trip } = await submitOffline();
    trips.set(trip.id, { ...trip, travellerIds: [createAdministrator().id] });
    fakeServer.injectFault('post', CREATE_REPORT_PATH, {
      type: 'errorResponse',
      status: 403,
      code: 'NOT_TRAVELLER',
      message: 'Only travellers can file.',
    });
    setConnection(true);
    await screen.findByText('You were removed from this trip');
    expect(screen.getByRole('button', { name: 'Receipt for Transport' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit report' })).toBeNull();
  });

  it("replaces another device's report only when the user chooses to", async () => {
    const { user, trip } = await submitOffline();
    createReport(user, trip);
    setConnection(true);
    await pressButton('Keep this phone’s');
    await pressButton('Keep this version');
    await screen.findByText('Waiting for approval');
    expectOneSubmittedReportWithReceipt();
  });
});
