import { queryRow } from '../../src/database/query';
import type { Project, ProjectInput } from '../../src/modules/projects/schemas';
import { pool } from '../testServer';
import { createAdministrator, createMember, type TestMember } from './accounts';

/** By default 2026 to 2028, with one period per calendar year. */
export async function createProject(
  coordinator: TestMember,
  overrides: Partial<ProjectInput> = {},
): Promise<Project> {
  const response = await coordinator.client
    .post('/projects')
    .send({
      acronym: 'GRIDX',
      grantNumber: '101234567',
      startDate: '2026-01-01',
      durationMonths: 36,
      periodEndMonths: [12, 24, 36],
      ...overrides,
    })
    .expect(201);
  return response.body as Project;
}

export function createWorkPackage(
  project: Project,
  { number = 1, startMonth = 1, endMonth = project.durationMonths } = {},
) {
  return queryRow<{ id: string }>(
    pool,
    `INSERT INTO work_packages (project_id, number, title, lead_org_id, start_month, end_month)
     VALUES ($1, $2, 'Management', $3, $4, $5) RETURNING id`,
    [project.id, number, project.coordinatorOrgId, startMonth, endMonth],
  );
}

/** The administrator of a new organisation that is a partner in `project`. */
export async function createPartnerAdministrator(
  project: Project,
  shortName = 'Brenholt',
): Promise<TestMember> {
  const administrator = await createAdministrator({ displayName: 'Piet Smit', shortName });
  await pool.query(
    `INSERT INTO partners (project_id, org_id, number)
     SELECT $1, $2, max(number) + 1 FROM partners WHERE project_id = $1`,
    [project.id, administrator.orgId],
  );
  return administrator;
}

export async function assignMember(
  project: Project,
  member: TestMember,
  { canApprove = false } = {},
): Promise<void> {
  await pool.query(
    `INSERT INTO project_assignments (project_id, org_id, user_id, can_approve)
     VALUES ($1, $2, $3, $4)`,
    [project.id, member.orgId, member.id, canApprove],
  );
}

/** A new member of `colleague`'s organisation, assigned to `project`. */
export async function createStaffMember(
  project: Project,
  colleague: TestMember,
  options: { displayName?: string; canApprove?: boolean } = {},
): Promise<TestMember> {
  const member = await createMember(colleague, options);
  await assignMember(project, member, options);
  return member;
}

/** A project with its coordinator and one work package that spans it. */
export async function setUpProject(overrides: Partial<ProjectInput> = {}) {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator, overrides);
  const workPackage = await createWorkPackage(project);
  return { coordinator, project, workPackage };
}

export type ProjectSetup = Awaited<ReturnType<typeof setUpProject>>;

/** Sets the lock directly, for tests that are not about submitting. */
export async function lockPeriod(project: Project, periodIndex = 1): Promise<void> {
  await pool.query(
    `UPDATE reporting_periods SET submitted_at = now(), submitted_by = $3
     WHERE project_id = $1 AND index = $2`,
    [project.id, periodIndex, project.createdBy],
  );
}
