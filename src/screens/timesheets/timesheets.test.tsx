import { screen } from '@testing-library/react-native';
import { savePersonnelRate } from '../../../dev/fakeServer/handlers/personnelRecords';
import { writeTimesheet } from '../../../dev/fakeServer/handlers/timesheets';
import { createAdministrator, createStaffMember } from '../../../test/factories/accounts';
import { createWorkPackage } from '../../../test/factories/plan';
import { createProject, lockPeriod } from '../../../test/factories/projects';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  createTimesheetScenario,
  enterHours,
  submitMonth,
  type TimesheetScenario,
} from '../../../test/timesheetEditor';

const SAVE_DELAY_MS = 1000;

let scenario: TimesheetScenario;

beforeEach(() => {
  scenario = createTimesheetScenario();
});

function openMonth(month?: string) {
  return renderApp({ user: scenario.user, link: scenario.getLink(month) });
}

async function readSavedMonth(month?: string) {
  await advanceTime(SAVE_DELAY_MS);
  return scenario.readServerCopy(month);
}

describe('the day sheet', () => {
  beforeEach(async () => {
    await openMonth();
    await pressButton(/^Thursday 3 September,/);
  });

  it('saves hours typed with a decimal comma', async () => {
    await fillField('Hours on WP1', '7,5');
    expect((await readSavedMonth()).entries).toEqual([scenario.createEntry('2026-09-03', '7.5')]);
  });

  it('adds half an hour to a preset', async () => {
    await pressControl('radio', '4 h');
    await pressButton('Half an hour more on WP1');
    expect((await readSavedMonth()).totalHours).toBe('4.5');
  });

  it('moves on to the next day', async () => {
    await pressButton('Next day');
    await pressControl('radio', '8 h');
    expect((await readSavedMonth()).entries).toEqual([scenario.createEntry('2026-09-04')]);
  });

  it('explains text that is not a number', async () => {
    await fillField('Hours on WP1', '7h');
    expect(screen.getByText('Enter the hours as a number, such as 7,5.')).toBeOnTheScreen();
  });

  it('names the 24-hour limit and keeps what was typed', async () => {
    await fillField('Hours on WP1', '25');
    expect(screen.getAllByText(/The 24-hour limit for 3 Sep 2026 is exceeded/)).not.toEqual([]);
    expect(screen.getByLabelText('Hours on WP1')).toHaveDisplayValue('25');
  });

  it('does not render the other days again when one is edited', async () => {
    const getOtherDayProps = () =>
      screen.getByLabelText('Friday 4 September, no hours', { includeHiddenElements: true }).props;
    const propsBeforeEdit = getOtherDayProps();
    await pressControl('radio', '8 h');
    expect(getOtherDayProps()).toBe(propsBeforeEdit);
  });
});

describe('Fill weekdays', () => {
  it('leaves out days off', async () => {
    await openMonth();
    await pressButton('Fill weekdays');
    await pressButton('Leave out days off');
    await pressControl('checkbox', 'Friday 4 September');
    await pressButton('Fill 21 days · 168 hours');
    expect((await readSavedMonth()).entries.map(({ date }) => date)).not.toContain('2026-09-04');
  });

  it("repeats the month's usual day on the empty days only", async () => {
    const entries = [
      scenario.createEntry('2026-09-01', '2'),
      scenario.createEntry('2026-09-02', '6'),
      scenario.createEntry('2026-09-03', '6'),
    ];
    writeTimesheet(scenario.getPath(), { entries });
    await openMonth();
    await pressButton('Fill weekdays');
    await pressButton('Fill 19 days · 114 hours');
    expect((await readSavedMonth()).totalHours).toBe('128');
  });

  it('cannot exceed the day cap', async () => {
    writeTimesheet(scenario.getPath('2026-01'), {
      entries: [scenario.createEntry('2026-01-05', '1712')],
    });
    await openMonth();
    await pressButton('Fill weekdays');
    expect(screen.getByRole('button', { name: 'Fill 22 days · 176 hours' })).toBeDisabled();
  });
});

it('copies the first Monday of last month to the first Monday', async () => {
  writeTimesheet(scenario.getPath('2026-08'), {
    entries: [scenario.createEntry('2026-08-03', '6')],
  });
  await openMonth();
  await pressButton('Copy last month');
  expect((await readSavedMonth()).entries).toEqual([scenario.createEntry('2026-09-07', '6')]);
});

it('deletes the draft when the month is cleared', async () => {
  writeTimesheet(scenario.getPath(), { entries: [scenario.createEntry('2026-09-01')] });
  await openMonth();
  await pressButton('Clear month');
  await pressButton('Delete the hours');
  expect((await readSavedMonth()).id).toBeNull();
});

it('shows the cost of the hours as they are entered', async () => {
  savePersonnelRate(scenario.user, 2026, '64500.00');
  await openMonth();
  await enterHours('Tuesday 1 September', '16');
  expect(screen.getByText('€600.00')).toBeOnTheScreen();
});

it('shows a submitted month as Submitted', async () => {
  await openMonth();
  await enterHours('Tuesday 1 September', '8');
  await submitMonth();
  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

it("shows a returned month's comment", async () => {
  writeTimesheet(scenario.getPath(), { status: 'returned', comment: 'You were on leave.' });
  await openMonth();
  expect(await screen.findByText('You were on leave.')).toBeOnTheScreen();
});

it('names the period that locks a month, and offers no editing', async () => {
  lockPeriod(scenario.project);
  await openMonth();
  expect(await screen.findByText('Locked by period 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: / September,|Fill weekdays/ })).toBeNull();
});

it('offers only the work packages that run in the month', async () => {
  createWorkPackage(scenario.project, { number: 2, startMonth: 10 });
  await openMonth();
  await pressButton(/^Tuesday 1 September,/);
  expect(screen.getAllByLabelText(/^Hours on WP/)).toHaveLength(1);
});

it('shows the days of a project month that starts mid-month', async () => {
  scenario = createTimesheetScenario(scenario.user, { startDate: '2026-03-15' });
  await openMonth('2026-03');
  await enterHours('Tuesday 14 April', '8');
  expect((await readSavedMonth('2026-03')).entries).toEqual([scenario.createEntry('2026-04-14')]);
});

describe('the month picker', () => {
  it('opens a month of another year', async () => {
    await openMonth();
    await pressButton('September 2026, choose another month');
    await pressControl('radio', 'March 2028, no hours');
    expect(await screen.findByLabelText('Wednesday 1 March, no hours')).toBeOnTheScreen();
  });

  it("shows each month's status", async () => {
    writeTimesheet(scenario.getPath('2026-05'), { status: 'returned' });
    await openMonth();
    await pressButton('September 2026, choose another month');
    expect(await screen.findByRole('radio', { name: 'May 2026, Returned' })).toBeOnTheScreen();
  });
});

describe('without a work package', () => {
  it.each([
    ['the coordinator', createAdministrator, 1],
    ['staff', createStaffMember, 0],
  ])('offers %s the right next step', async (_role, createUser, expectedButtonCount) => {
    const user = createUser();
    await renderApp({ user, link: `timesheet?projectId=${createProject(user).id}` });
    await screen.findByText('No work packages yet');
    expect(screen.queryAllByRole('button', { name: 'Add work package' })).toHaveLength(
      expectedButtonCount,
    );
  });
});

describe('without a month', () => {
  it.each([
    ['last month while it is still to submit', '2026-09', 'draft', 'September 2026'],
    ['this month once last month is submitted', '2026-09', 'submitted', 'October 2026'],
    ['a returned month first', '2026-05', 'returned', 'May 2026'],
  ] as const)('opens %s', async (_description, month, status, expectedMonthName) => {
    writeTimesheet(scenario.getPath(month), { status });
    await renderApp({ user: scenario.user, link: `timesheet?projectId=${scenario.project.id}` });
    expect(await screen.findByText(expectedMonthName)).toBeOnTheScreen();
  });
});
