import { expect, test, type Page } from '@playwright/test';
import { createAccount, createAdministrator } from './factories/accounts';
import {
  createPartnerInvite,
  createStaffInvite,
  createStaffMember,
  deactivateMember,
} from './factories/people';
import { createProject } from './factories/projects';
import {
  fillField,
  getButton,
  getText,
  openApp,
  pressButton,
  pressSheetButton,
  selectOption,
} from './support/app';

async function enterInviteCode(page: Page, code: string) {
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Join');
}

async function startOnboarding(page: Page) {
  await openApp(page, { account: await createAccount() });
  await fillField(page, 'Your name', 'Piet Smit');
  await pressButton(page, 'Continue');
}

test('a partner joins with the code that the coordinator sees', async ({ page }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  await openApp(page, { account: coordinator, link: `invite-partner?projectId=${project.id}` });
  await pressButton(page, 'Create invite code');
  const code = await page.getByLabel(/^Invite code /).innerText();

  await openApp(page, { account: await createAdministrator({ shortName: 'Brenholt' }) });
  await enterInviteCode(page, code.toLowerCase());
  await pressSheetButton(page, 'Join project');

  await expect(getText(page, 'Grant 101234567 · Partner admin')).toBeVisible();
});

test('a partner code in Onboarding creates the organisation and joins', async ({ page }) => {
  const coordinator = await createAdministrator();
  const { code } = await createPartnerInvite(coordinator, await createProject(coordinator));
  await startOnboarding(page);
  await enterInviteCode(page, code);
  await fillField(page, 'Legal name', 'Brenholt Systems GmbH');
  await fillField(page, 'Short name', 'Brenholt');
  await selectOption(page, 'Country', 'Austria');
  await pressButton(page, 'Create and join');

  await expect(getButton(page, /^GRIDX, Partner admin/)).toBeVisible();
});

test('a staff code in Onboarding joins the organisation and its project', async ({ page }) => {
  const coordinator = await createAdministrator();
  const { code } = await createStaffInvite(coordinator, await createProject(coordinator));
  await startOnboarding(page);
  await enterInviteCode(page, code);
  await pressSheetButton(page, 'Join project');

  await expect(getButton(page, /^GRIDX, Staff/)).toBeVisible();
});

test('an administrator makes a colleague a supervisor', async ({ page }) => {
  const coordinator = await createAdministrator();
  const project = await createProject(coordinator);
  const member = await createStaffMember(coordinator, project);
  await openApp(page, { account: coordinator, link: `project-team?projectId=${project.id}` });
  await pressButton(page, /^Jonas Weber/);
  await pressSheetButton(page, /^Make supervisor, /);
  await pressSheetButton(page, 'Make supervisor');
  await getButton(page, /^Jonas Weber, .*, Supervisor$/).waitFor();

  await openApp(page, { account: member });
  await expect(getButton(page, /^GRIDX, Supervisor/)).toBeVisible();
});

test('a deactivated person returns to Onboarding, where a code is refused', async ({ page }) => {
  const administrator = await createAdministrator();
  const member = await createStaffMember(administrator);
  await openApp(page, { account: member });
  await deactivateMember(administrator, member);
  await page.reload();
  await getText(page, 'You are not in an organisation').waitFor();
  await enterInviteCode(page, (await createStaffInvite(administrator)).code);

  await expect(getText(page, /^Your access to Nordvik Energy AB was deactivated/)).toBeVisible();
});
