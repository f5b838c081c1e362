import type { Page } from '@playwright/test';
import type { ApiAccount } from '../../dev/stack/apiAccount';
import { createAdministrator } from '../factories/accounts';
import { createWorkPackage } from '../factories/plan';
import { createProject } from '../factories/projects';
import { fillField, openApp, pressButton, pressSheetButton } from './app';

interface MemberOnProject {
  member: ApiAccount;
  project: { id: string };
}

/** A coordinator, who also logs the hours, and a project from 2025 with one work package. */
export async function createTimesheetScenario() {
  const member = await createAdministrator();
  const project = await createProject(member);
  const workPackage = await createWorkPackage(member, project);
  return { member, project, workPackage };
}

export function openMonth(
  page: Page,
  { member, project }: MemberOnProject,
  month: string,
): Promise<void> {
  return openApp(page, {
    account: member,
    link: `timesheet?projectId=${project.id}&month=${month}`,
  });
}

export function readServerCopy({ member, project }: MemberOnProject, month: string) {
  return member.sendApiRequest('get', '/projects/{projectId}/timesheets/{userId}/{month}', {
    path: { projectId: project.id, userId: member.id, month },
  });
}

/** `dayName` is as in "Monday 1 September". */
export async function enterHours(page: Page, dayName: string, text: string): Promise<void> {
  await pressButton(page, new RegExp(`^${dayName},`));
  await fillField(page, 'Hours on WP1', text);
  await pressSheetButton(page, 'Done');
}

export async function submitMonth(page: Page): Promise<void> {
  await pressButton(page, 'Submit month');
  await pressSheetButton(page, 'Sign and submit');
}
