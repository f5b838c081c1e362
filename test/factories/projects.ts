import { buildProject, projects } from '../../dev/fakeServer/handlers/projects';
import type { Schema } from '../../src/lib/apiContract';

type Project = Schema<'Project'>;

/** By default 2026 to 2028, with one period per calendar year. The tests' today is in month 10. */
export function createProject(user: Schema<'User'>, overrides: Partial<Project> = {}): Project {
  const project = buildProject(user, {
    acronym: 'GRIDX',
    title: 'Flexible grids for island communities',
    grantNumber: '101234567',
    startDate: '2026-01-01',
    durationMonths: 36,
    periodEndMonths: [12, 24, 36],
    ...overrides,
  });
  const access = user.isAdministrator ? {} : { role: 'staff' as const, canApprove: false };
  return projects.saveItem(project.id, { ...project, ...access, ...overrides });
}

export function lockPeriod(project: Project, periodIndex = 1): Project {
  const periods = project.periods.map((period) =>
    period.index === periodIndex
      ? { ...period, status: 'submitted' as const, submittedAt: new Date().toISOString() }
      : period,
  );
  return projects.saveItem(project.id, { ...project, periods });
}
