import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { accessTokens } from '../../../dev/fakeServer/handlers/accounts';
import { writeTimesheet } from '../../../dev/fakeServer/handlers/timesheets';
import { createAdministrator } from '../../../test/factories/accounts';
import { lockPeriod } from '../../../test/factories/projects';
import { setConnection } from '../../../test/fakeServices';
import { pressButton, pressSheetButton, signInWithCode } from '../../../test/interactions';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import {
  createTimesheetScenario,
  enterHours,
  submitMonth,
  type TimesheetScenario,
} from '../../../test/timesheetEditor';
import { TIMESHEET_PATH } from '../../hooks/timesheetQueries';
import { listStorageKeys } from '../../lib/storage';

const SUBMIT_PATH = `${TIMESHEET_PATH}/submit` as const;
const SETTLE_TIME_MS = 10_000;
const DRAFT_DAY_LABEL = 'Tuesday 1 September, 8 hours on WP1';

let scenario: TimesheetScenario;

beforeEach(async () => {
  scenario = createTimesheetScenario();
  await renderApp({ user: scenario.user, link: scenario.getLink() });
  await screen.findByText('September 2026');
  await advanceTime(SETTLE_TIME_MS);
});

async function submitOffline() {
  setConnection(false);
  await enterHours('Tuesday 1 September', '8');
  await submitMonth();
}

async function restoreConnection() {
  setConnection(true);
  await advanceTime(SETTLE_TIME_MS);
}

/** One save and one submit leave version 2. */
function expectSubmittedOnce() {
  expect(scenario.readServerCopy()).toMatchObject({
    status: 'submitted',
    totalHours: '8',
    version: 2,
  });
}

describe('without a connection', () => {
  it('keeps a draft over a restart', async () => {
    setConnection(false);
    await enterHours('Tuesday 1 September', '8');
    await restartApp(scenario.getLink());
    expect(await screen.findByLabelText(DRAFT_DAY_LABEL)).toBeOnTheScreen();
  });

  it('starts with the saved projects and the banner', async () => {
    setConnection(false);
    await restartApp();
    expect(await screen.findByText('GRIDX')).toBeOnTheScreen();
    expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
  });

  it('shows a submission as waiting to send', async () => {
    await submitOffline();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('only saves a submission that was withdrawn', async () => {
    await submitOffline();
    await pressButton('Withdraw and edit');
    await restoreConnection();
    expect(scenario.readServerCopy()).toMatchObject({ status: 'draft', totalHours: '8' });
  });

  it('fills in a month of a project that was never opened', async () => {
    scenario = createTimesheetScenario(scenario.user, { acronym: 'TIDAL' });
    await restartApp();
    await advanceTime(SETTLE_TIME_MS);
    await advanceTime(SETTLE_TIME_MS);
    setConnection(false);
    await restartApp(scenario.getLink('2026-03'));
    await enterHours('Monday 2 March', '8');
    await restoreConnection();
    expect(scenario.readServerCopy('2026-03').totalHours).toBe('8');
  });

  it('checks the day cap in a month that was never opened', async () => {
    const entries = [scenario.createEntry('2026-01-05', '1712')];
    writeTimesheet(scenario.getPath('2026-01'), { entries });
    await restartApp(scenario.getLink());
    await advanceTime(SETTLE_TIME_MS);
    await advanceTime(SETTLE_TIME_MS);
    setConnection(false);
    await restartApp(scenario.getLink('2026-03'));
    await enterHours('Monday 2 March', '16');
    expect(screen.getByText(/The 215-day cap for 2026 is exceeded/)).toBeOnTheScreen();
  });

  it('does not overwrite a month that it never loaded', async () => {
    writeTimesheet(scenario.getPath('2026-03'), {
      entries: [scenario.createEntry('2026-03-03', '4')],
    });
    setConnection(false);
    await restartApp(scenario.getLink('2026-03'));
    await enterHours('Monday 2 March', '8');
    await restoreConnection();
    expect(scenario.readServerCopy('2026-03').totalHours).toBe('4');
    expect(screen.getByRole('button', { name: 'Compare' })).toBeOnTheScreen();
  });
});

it('saves each edit once when a response is lost and the user types on', async () => {
  fakeServer.injectFault('put', TIMESHEET_PATH, { type: 'droppedResponse' });
  await enterHours('Tuesday 1 September', '8');
  await advanceTime(1000);
  await enterHours('Wednesday 2 September', '4');
  await advanceTime(SETTLE_TIME_MS);
  expect(scenario.readServerCopy()).toMatchObject({ totalHours: '12', version: 2 });
});

it('submits once when the app is killed between save and submit', async () => {
  await submitOffline();
  fakeServer.injectFault('post', SUBMIT_PATH, { type: 'networkFailure' });
  setConnection(true);
  await advanceTime(0);
  expect(scenario.readServerCopy()).toMatchObject({ status: 'draft', version: 1 });
  await restartApp();
  await advanceTime(SETTLE_TIME_MS);
  expectSubmittedOnce();
});

it('keeps a submission queued after the 20-second timeout', async () => {
  await submitOffline();
  fakeServer.injectFault('put', TIMESHEET_PATH, { type: 'delay', durationMs: 60_000 });
  setConnection(true);
  await advanceTime(19_000);
  expect(screen.getByRole('button', { name: 'Submitting' })).toBeBusy();
  await advanceTime(1000);
  expect(screen.getByText('We will keep trying until this month is sent')).toBeOnTheScreen();
});

it('flushes the queue when the app returns to the foreground', async () => {
  await submitOffline();
  fakeServer.injectFault('put', TIMESHEET_PATH, { type: 'networkFailure' });
  setConnection(true);
  await advanceTime(0);
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
  expectSubmittedOnce();
});

describe('when the token expires while a submission waits', () => {
  beforeEach(async () => {
    await submitOffline();
    accessTokens.clear();
    await restoreConnection();
  });

  it('sends it once after the same account signs in', async () => {
    await signInWithCode(scenario.user.email);
    await advanceTime(SETTLE_TIME_MS);
    expectSubmittedOnce();
  });

  it('does not send it for another account', async () => {
    const requestCount = fakeServer.listRequests('put', TIMESHEET_PATH).length;
    await signInWithCode(createAdministrator().email);
    await advanceTime(SETTLE_TIME_MS);
    expect(fakeServer.listRequests('put', TIMESHEET_PATH)).toHaveLength(requestCount);
  });

  it('does not show it to another account', async () => {
    await signInWithCode(createAdministrator().email);
    await advanceTime(SETTLE_TIME_MS);
    await restartApp('offline-queue');
    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  it('keeps it while another account signs in and out', async () => {
    await signInWithCode(createAdministrator().email);
    await advanceTime(SETTLE_TIME_MS);
    await restartApp('settings');
    await pressButton('Sign out');
    await pressSheetButton('Sign out');
    await signInWithCode(scenario.user.email);
    await advanceTime(SETTLE_TIME_MS);
    expectSubmittedOnce();
  });
});

it('keeps the draft and says why when the period was locked meanwhile', async () => {
  await submitOffline();
  lockPeriod(scenario.project);
  await restoreConnection();
  expect(screen.getByText('Period 1 has been submitted.')).toBeOnTheScreen();
  expect(screen.getByLabelText(DRAFT_DAY_LABEL)).toBeOnTheScreen();
});

describe('when the day cap was reached meanwhile', () => {
  beforeEach(async () => {
    await submitOffline();
    const entries = [scenario.createEntry('2026-01-05', '1720')];
    writeTimesheet(scenario.getPath('2026-01'), { entries });
    await restoreConnection();
  });

  it('keeps the draft and says why', () => {
    expect(screen.getByText(/The 215-day cap for 2026 is exceeded/)).toBeOnTheScreen();
    expect(screen.getByLabelText(DRAFT_DAY_LABEL)).toBeOnTheScreen();
  });

  it('submits on Retry once there is room', async () => {
    writeTimesheet(scenario.getPath('2026-01'), { entries: [] });
    await pressButton('1 item could not be sent');
    await pressButton('Retry');
    await advanceTime(SETTLE_TIME_MS);
    expectSubmittedOnce();
  });

  it('opens the draft on Edit', async () => {
    await restartApp('offline-queue');
    await pressButton('Edit');
    expect(await screen.findByRole('button', { name: DRAFT_DAY_LABEL })).toBeOnTheScreen();
  });

  it('deletes the draft on Discard', async () => {
    await pressButton('1 item could not be sent');
    await pressButton('Discard');
    await pressButton('Discard changes');
    expect(await listStorageKeys('consorta_offline_record')).toEqual([]);
  });
});

describe('when the same month was edited on another device', () => {
  beforeEach(async () => {
    await submitOffline();
    writeTimesheet(scenario.getPath(), { entries: [scenario.createEntry('2026-09-01', '3')] });
    await restoreConnection();
    await pressButton('Compare');
  });

  it('shows both versions', async () => {
    expect(await screen.findByText('WP1 · 8 h')).toBeOnTheScreen();
    expect(screen.getByText('WP1 · 3 h')).toBeOnTheScreen();
  });

  it("submits the phone's version when the user keeps it", async () => {
    await pressButton('Keep this phone’s');
    await pressButton('Keep this version');
    await advanceTime(SETTLE_TIME_MS);
    expect(scenario.readServerCopy()).toMatchObject({ status: 'submitted', totalHours: '8' });
  });

  it("shows the server's version when the user keeps it", async () => {
    await pressButton('Keep the server’s');
    await pressButton('Keep this version');
    expect(await screen.findByLabelText('Tuesday 1 September, 3 hours on WP1')).toBeOnTheScreen();
  });
});

describe('signing out with unsent work', () => {
  beforeEach(async () => {
    await submitOffline();
    await restartApp('settings');
    await pressButton('Sign out');
  });

  it('warns first', () => {
    expect(screen.getByText('1 item has not been sent')).toBeOnTheScreen();
  });

  it("deletes the account's drafts and cache", async () => {
    await pressButton('Delete and sign out');
    await advanceTime(SETTLE_TIME_MS);
    expect(await listStorageKeys('consorta_')).toEqual([]);
  });
});
