import type { Page } from '@playwright/test';
import type { ApiAccount } from '../../dev/stack/apiAccount';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
  selectDate,
  selectOption,
} from '../support/app';

export interface Participant {
  account: ApiAccount;
  displayName: string;
}

export interface Administrator extends Participant {
  orgName: string;
}

async function startOnboarding(page: Page, { account, displayName }: Participant) {
  await openApp(page, { account });
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Continue');
}

async function fillOrganisationForm(page: Page, orgName: string) {
  await fillField(page, 'Legal name', `${orgName} GmbH`);
  await fillField(page, 'Short name', orgName);
  await selectOption(page, 'Country', 'Austria');
}

async function enterInviteCode(page: Page, inviteCode: string) {
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join');
}

export async function onboardCoordinator(page: Page, coordinator: Administrator): Promise<void> {
  await startOnboarding(page, coordinator);
  await pressButton(page, 'Create organisation');
  await fillOrganisationForm(page, coordinator.orgName);
  await pressButton(page, 'Continue');
}

export async function onboardPartner(page: Page, partner: Administrator, inviteCode: string) {
  await startOnboarding(page, partner);
  await enterInviteCode(page, inviteCode);
  await fillOrganisationForm(page, partner.orgName);
  await pressButton(page, 'Create and join');
  await getButton(page, /^GRIDX, Partner admin/).waitFor();
}

export async function onboardStaffMember(page: Page, member: Participant, inviteCode: string) {
  await startOnboarding(page, member);
  await enterInviteCode(page, inviteCode);
  await pressSheetButton(page, 'Join project');
  await getButton(page, /^GRIDX, Staff/).waitFor();
}

/** January to April 2025 in two periods. It has ended, so no screen depends on the current date. */
export async function createProject(page: Page): Promise<void> {
  await pressButton(page, 'Create project');
  await fillField(page, 'Acronym', 'GRIDX');
  await fillField(page, 'Grant number', '101234567');
  await selectDate(page, 'Start date', '2025-01-01');
  await fillField(page, 'Duration', '4');
  await fillField(page, 'Reporting periods end in months', '2, 4');
  await pressButton(page, 'Save project');
}

export async function addWorkPackage(page: Page): Promise<void> {
  await pressButton(page, /^Add the work packages/);
  await fillField(page, 'Title', 'Management');
  await pressButton(page, 'Save work package');
  await getText(page, 'WP1 Management').waitFor();
}

/** Returns the new code. `previousCode` is the one that the screen shows beforehand, if any. */
export async function createInviteCode(page: Page, previousCode?: string): Promise<string> {
  await pressButton(page, previousCode ? 'Create another code' : 'Create invite code');
  return page
    .getByLabel(/^Invite code /)
    .filter({ hasNotText: previousCode })
    .innerText();
}

/** Starts the app as `participant` and opens Project home from the Projects list. */
export async function openProject(page: Page, { account }: Participant): Promise<void> {
  await openApp(page, { account });
  await pressButton(page, /^GRIDX, /);
}

export async function appointSupervisor(page: Page, { displayName }: Participant): Promise<void> {
  await pressButton(page, /^Team, /);
  await pressButton(page, new RegExp(`^${displayName}, `));
  await pressSheetButton(page, /^Make supervisor, /);
  await pressSheetButton(page, 'Make supervisor');
  await getButton(page, new RegExp(`^${displayName}, .*, Supervisor$`)).waitFor();
}
