import { getDefaultPeriodEndMonths, REPORT_DUE_DAYS } from '@consorta/domain/projectRules';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import {
  addCalendarDays,
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from '../../../src/lib/calendar';
import { Collection } from '../collection';
import { assertVersion, defineHandler } from '../handler';

type Project = Schema<'Project'>;

export const projects = new Collection<Project>();

export function buildProject(
  user: Schema<'User'>,
  input: Schema<'ProjectInput'>,
  id: string = randomUUID(),
): Project {
  const { durationMonths, title = '', startDate = `${getToday().slice(0, 7)}-01` } = input;
  const periodEndMonths = input.periodEndMonths ?? getDefaultPeriodEndMonths(durationMonths);
  const getStartDate = (monthNumber: number) =>
    toCalendarDate(addMonths(parseCalendarDate(startDate), monthNumber - 1));
  const getEndDate = (monthNumber: number) => addCalendarDays(getStartDate(monthNumber + 1), -1);

  return {
    ...input,
    id,
    title,
    startDate,
    periodEndMonths,
    endDate: getEndDate(durationMonths),
    coordinatorOrgId: user.orgId ?? '',
    createdBy: user.id,
    version: 1,
    role: 'coordinator',
    canApprove: true,
    months: Array.from({ length: durationMonths }, (_, index) => ({
      number: index + 1,
      key: getStartDate(index + 1).slice(0, 7),
      startDate: getStartDate(index + 1),
      endDate: getEndDate(index + 1),
    })),
    periods: periodEndMonths.map((endMonth, index) => {
      const startMonth = (periodEndMonths[index - 1] ?? 0) + 1;
      return {
        id: `${id}-period-${index + 1}`,
        projectId: id,
        index: index + 1,
        startMonth,
        endMonth,
        startDate: getStartDate(startMonth),
        endDate: getEndDate(endMonth),
        dueDate: addCalendarDays(getEndDate(endMonth), REPORT_DUE_DAYS),
        status: 'open',
        submittedAt: null,
      };
    }),
  };
}

export const projectHandlers = [
  defineHandler('get', '/projects', () => ({ items: projects.listItems() })),
  defineHandler('post', '/projects', ({ user, body }) => {
    const project = buildProject(user, body);
    return projects.saveItem(project.id, project);
  }),
  defineHandler('get', '/projects/{projectId}', ({ params }) =>
    projects.requireItem(params.projectId),
  ),
  defineHandler('put', '/projects/{projectId}', ({ user, params, body }) => {
    const { id, version } = projects.requireItem(params.projectId);
    assertVersion({ version }, body.version);
    return projects.saveItem(id, { ...buildProject(user, body, id), version: version + 1 });
  }),
  defineHandler('delete', '/projects/{projectId}', ({ params }) => {
    projects.delete(projects.requireItem(params.projectId).id);
  }),
  defineHandler('get', '/projects/{projectId}/periods', ({ params }) => ({
    items: projects.requireItem(params.projectId).periods,
  })),
];
