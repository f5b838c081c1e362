import { isWorkPackageActive } from '@consorta/domain/timesheetRules';
import type { Schema } from '../../src/lib/apiContract';
import { getToday, getWeekday, getYear, listDates } from '../../src/lib/calendar';
import type { DemoPeople, DemoPerson } from './organisations';
import { getNumberedItem, type DemoProject, type DemoProjects } from './projects';

const MONTH_PATH = '/projects/{projectId}/timesheets/{userId}/{month}';
const FRIDAY = 5;

/** Hours on work packages 1, 2 and 3. The days of a month take these in turn, each 8 hours. */
const DAY_PATTERNS = [
  [0, 8, 0],
  [0, 6, 2],
  [1.5, 4, 2.5],
  [0, 0, 8],
  [2, 6, 0],
  [0, 4, 4],
  [0, 8, 0],
];

interface MonthDetails {
  person: DemoPerson;
  approver: DemoPerson;
  monthNumber: number;
  dayCount: number;
  status: Schema<'TimesheetSummary'>['status'];
}

function createEntries(project: DemoProject, { monthNumber, dayCount }: MonthDetails) {
  const activeWorkPackages = project.workPackages.filter((workPackage) =>
    isWorkPackageActive(workPackage, monthNumber),
  );
  const weekdays = listDates(getNumberedItem(project.months, monthNumber)).filter(
    (date) => getWeekday(date) <= FRIDAY,
  );
  return weekdays.slice(0, dayCount).flatMap((date, dayIndex) => {
    const [wp1Hours = 0, wp2Hours = 0, wp3Hours = 0] =
      DAY_PATTERNS[dayIndex % DAY_PATTERNS.length] ?? [];
    const pattern =
      activeWorkPackages.length > 2
        ? [wp1Hours, wp2Hours, wp3Hours]
        : [wp1Hours, wp2Hours + wp3Hours];
    return pattern.map((hours, index) => ({
      date,
      wpId: getNumberedItem(activeWorkPackages, index + 1).id,
      hours: String(hours),
    }));
  });
}

async function createMonth(project: DemoProject, details: MonthDetails): Promise<void> {
  const { person, approver, status } = details;
  const { key: month } = getNumberedItem(project.months, details.monthNumber);
  const path = { projectId: project.id, userId: person.id, month };
  const draft = await person.sendApiRequest('put', MONTH_PATH, {
    path,
    body: { entries: createEntries(project, details), version: 0 },
  });
  if (status === 'draft') {
    return;
  }
  const { version } = await person.sendApiRequest('post', `${MONTH_PATH}/submit`, {
    path,
    body: { version: draft.version },
  });
  if (status === 'approved') {
    await approver.sendApiRequest('post', `${MONTH_PATH}/approve`, { path, body: { version } });
  } else if (status === 'returned') {
    const comment =
      'You were at the training course in the first week. Please take those days out.';
    await approver.sendApiRequest('post', `${MONTH_PATH}/return`, {
      path,
      body: { version, comment },
    });
  }
}

/** Approved months up to last month, apart from those in `statuses`. */
async function createHistory(
  project: DemoProject,
  details: Pick<MonthDetails, 'person' | 'approver' | 'dayCount'>,
  statuses: Record<number, MonthDetails['status']> = {},
): Promise<void> {
  for (let monthNumber = 1; monthNumber < project.currentMonth; monthNumber += 1) {
    const dayCount = details.dayCount - (monthNumber % 3);
    const status = statuses[monthNumber] ?? 'approved';
    await createMonth(project, { ...details, monthNumber, dayCount, status });
  }
}

/** 11 approved months of 18 days and a draft December of 16: 214 days in the previous year. */
async function createYearAtDayCap(project: DemoProject, person: DemoPerson, approver: DemoPerson) {
  const previousYear = getYear(getToday()) - 1;
  for (const month of project.months.filter(({ key }) => getYear(key) === previousYear)) {
    const isDecember = month.key.endsWith('-12');
    await createMonth(project, {
      person,
      approver,
      monthNumber: month.number,
      dayCount: isDecember ? 16 : 18,
      status: isDecember ? 'draft' : 'approved',
    });
  }
}

export async function createTimesheets(people: DemoPeople, { gridx, heatloop }: DemoProjects) {
  const { marta, jonas, amara, elin, tiago, rita, piet, tereza, eleni } = people;
  await Promise.all([
    createHistory(gridx, { person: marta, approver: amara, dayCount: 18 }, { 13: 'draft' }),
    createHistory(
      gridx,
      { person: jonas, approver: amara, dayCount: 17 },
      { 12: 'submitted', 13: 'returned' },
    ),
    createHistory(gridx, { person: amara, approver: marta, dayCount: 9 }, { 13: 'submitted' }),
    createHistory(gridx, { person: rita, approver: tiago, dayCount: 16 }, { 13: 'submitted' }),
    createHistory(gridx, { person: piet, approver: piet, dayCount: 11 }),
    createHistory(gridx, { person: tereza, approver: tereza, dayCount: 17 }),
    createHistory(gridx, { person: eleni, approver: eleni, dayCount: 13 }),
    createHistory(heatloop, { person: piet, approver: piet, dayCount: 5 }),
    createYearAtDayCap(heatloop, elin, marta),
    createMonth(heatloop, {
      person: elin,
      approver: marta,
      monthNumber: 1,
      dayCount: 19,
      status: 'approved',
    }),
  ]);
}
