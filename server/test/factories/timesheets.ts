import type { TimesheetEntry } from '@consorta/domain/timesheetRules';
import { addCalendarDays, getMonthKey } from '../../src/calendar';
import type { Project, ProjectInput } from '../../src/modules/projects/schemas';
import type { TimesheetMonth } from '../../src/modules/timesheets/schemas';
import type { TestMember } from './accounts';
import { createStaffMember, setUpProject } from './projects';

interface TimesheetOptions {
  project: Project;
  member: TestMember;
  /** The month's key. By default the calendar month of the first entry. */
  month?: string;
  entries: TimesheetEntry[];
}

export function getTimesheetPath(projectId: string, userId: string, month: string): string {
  return `/projects/${projectId}/timesheets/${userId}/${month}`;
}

/** Spreads `totalHours` over consecutive days from `startDate`. */
export function createEntries(
  workPackage: { id: string },
  startDate: string,
  totalHours: number,
  hoursPerDay = 8,
): TimesheetEntry[] {
  return Array.from({ length: Math.ceil(totalHours / hoursPerDay) }, (_, index) => ({
    date: addCalendarDays(startDate, index),
    wpId: workPackage.id,
    hours: String(Math.min(hoursPerDay, totalHours - index * hoursPerDay)),
  }));
}

/** Sends the save without asserting its status. */
export function sendTimesheet({ project, member, month, entries }: TimesheetOptions, version = 0) {
  const monthKey = month ?? entries[0]?.date.slice(0, 7) ?? project.startDate.slice(0, 7);
  return member.client
    .put(getTimesheetPath(project.id, member.id, monthKey))
    .send({ entries, version });
}

/** Sends the action without asserting its status. */
export function sendTimesheetAction(
  actor: TestMember,
  { projectId, userId, monthKey, version }: TimesheetMonth,
  action: 'submit' | 'approve' | 'return',
  comment = 'Check the first week.',
) {
  return actor.client
    .post(`${getTimesheetPath(projectId, userId, monthKey)}/${action}`)
    .send(action === 'return' ? { version, comment } : { version });
}

export async function createDraftTimesheet(options: TimesheetOptions): Promise<TimesheetMonth> {
  const response = await sendTimesheet(options).expect(200);
  return response.body as TimesheetMonth;
}

export async function createSubmittedTimesheet(options: TimesheetOptions): Promise<TimesheetMonth> {
  const draft = await createDraftTimesheet(options);
  const response = await sendTimesheetAction(options.member, draft, 'submit').expect(200);
  return response.body as TimesheetMonth;
}

export async function createApprovedTimesheet(
  options: TimesheetOptions & { approver: TestMember },
): Promise<TimesheetMonth> {
  const submitted = await createSubmittedTimesheet(options);
  const response = await sendTimesheetAction(options.approver, submitted, 'approve').expect(200);
  return response.body as TimesheetMonth;
}

/** Spreads `dayCount` days of 8 hours over January to March 2026, at 24 hours a day. */
export async function recordDays(
  options: Pick<TimesheetOptions, 'project' | 'member'> & { workPackage: { id: string } },
  dayCount: number,
): Promise<TimesheetMonth[]> {
  const entries = createEntries(options.workPackage, '2026-01-01', dayCount * 8, 24);
  const timesheets = [];
  for (const month of new Set(entries.map(({ date }) => getMonthKey(date)))) {
    const monthEntries = entries.filter(({ date }) => getMonthKey(date) === month);
    timesheets.push(await createDraftTimesheet({ ...options, entries: monthEntries }));
  }
  return timesheets;
}

/** A project with its coordinator, a staff member, and 16 hours in March 2026 to save. */
export async function setUpTimesheet(overrides: Partial<ProjectInput> = {}) {
  const { coordinator, project, workPackage } = await setUpProject(overrides);
  const member = await createStaffMember(project, coordinator);
  const entries = createEntries(workPackage, '2026-03-16', 16);
  const path = getTimesheetPath(project.id, member.id, '2026-03');
  return { coordinator, approver: coordinator, project, workPackage, member, entries, path };
}
