import { readTimesheet } from '../dev/fakeServer/handlers/timesheets';
import type { Schema } from '../src/lib/apiContract';
import { createStaffMember } from './factories/accounts';
import { createWorkPackage } from './factories/plan';
import { createProject } from './factories/projects';
import { fillField, pressButton } from './interactions';

/** A user on GRIDX, which has one work package. The default month is September 2026. */
export function createTimesheetScenario(
  user = createStaffMember(),
  projectOverrides: Partial<Schema<'Project'>> = {},
) {
  const project = createProject(user, projectOverrides);
  const workPackage = createWorkPackage(project);
  const getPath = (month = '2026-09') => ({ projectId: project.id, userId: user.id, month });
  return {
    user,
    project,
    getPath,
    getLink: (month = '2026-09') => `timesheet?projectId=${project.id}&month=${month}`,
    createEntry: (date: string, hours = '8') => ({ date, wpId: workPackage.id, hours }),
    readServerCopy: (month?: string) => readTimesheet(getPath(month)),
  };
}

export type TimesheetScenario = ReturnType<typeof createTimesheetScenario>;

/** `dayName` is as in "Tuesday 1 September". */
export async function enterHours(dayName: string, text: string): Promise<void> {
  await pressButton(new RegExp(`^${dayName},`));
  await fillField('Hours on WP1', text);
  await pressButton('Done');
}

export async function submitMonth(): Promise<void> {
  await pressButton('Submit month');
  await pressButton('Sign and submit');
}
