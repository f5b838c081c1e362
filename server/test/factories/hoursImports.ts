import type { TimesheetMonth } from '../../src/modules/timesheets/schemas';
import { createCsv, getHoursImportPath } from './imports';
import { getTimesheetPath, setUpTimesheet } from './timesheets';

export const HOURS_HEADER = 'Date,Work package,Hours';

/** Jonas Weber with his own file. `entries` are 8 hours on 16 and 17 March 2026, not yet saved. */
export async function setUpOwnHours(...rows: string[]) {
  const setup = await setUpTimesheet();
  const path = getHoursImportPath(setup.project);
  return { ...setup, actor: setup.member, path, file: createCsv(HOURS_HEADER, ...rows) };
}

export async function setUpTeamHours(...rows: string[]) {
  const setup = await setUpTimesheet();
  const path = getHoursImportPath(setup.project, 'team');
  return {
    ...setup,
    actor: setup.coordinator,
    path,
    file: createCsv(`Name,${HOURS_HEADER}`, ...rows),
  };
}

export type HoursImportSetup = Awaited<ReturnType<typeof setUpOwnHours>>;

export async function getTimesheetMonth({ project, member }: HoursImportSetup, month = '2026-03') {
  const response = await member.client.get(getTimesheetPath(project.id, member.id, month));
  return response.body as TimesheetMonth;
}

export async function listHours(setup: HoursImportSetup, month?: string): Promise<string[]> {
  return (await getTimesheetMonth(setup, month)).entries.map(
    ({ date, hours }) => `${date} ${hours}`,
  );
}
