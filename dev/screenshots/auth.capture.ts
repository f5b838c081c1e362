import type { Page } from '@playwright/test';
import {
  createAccount,
  createAdministrator,
  createEmailAddress,
} from '../../e2e/factories/accounts';
import {
  createPartnerInvite,
  createStaffInvite,
  createStaffMember,
  deactivateMember,
} from '../../e2e/factories/people';
import { createProject } from '../../e2e/factories/projects';
import { fillField, getField, getText, openApp, pressButton } from '../../e2e/support/app';
import { captureState } from './capture';

captureState('auth-sign-in', async (page) => {
  await openApp(page);
  await getField(page, 'Work email').waitFor();
});

captureState('auth-code-refused', async (page) => {
  await openApp(page);
  await fillField(page, 'Work email', createEmailAddress());
  await pressButton(page, 'Sign in');
  await fillField(page, 'Sign-in code', '12345678');
  await pressButton(page, 'Continue');
  await getText(page, /This code is not right/).waitFor();
});

async function openOrganisationStep(page: Page) {
  await openApp(page, { account: await createAccount() });
  await fillField(page, 'Your name', 'Piet Smit');
  await pressButton(page, 'Continue');
  await getField(page, 'Invite code').waitFor();
}

captureState('auth-onboarding-name', async (page) => {
  await openApp(page, { account: await createAccount() });
  await getField(page, 'Your name').waitFor();
});

captureState('auth-onboarding-organisation', openOrganisationStep);

captureState('auth-onboarding-country', async (page) => {
  await openOrganisationStep(page);
  await pressButton(page, 'Create organisation');
  await pressButton(page, /^Country/);
  await getField(page, 'Search').waitFor();
});

captureState('auth-onboarding-partner', async (page) => {
  const coordinator = await createAdministrator();
  const { code } = await createPartnerInvite(coordinator, await createProject(coordinator));
  await openOrganisationStep(page);
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Join');
  await getField(page, 'Legal name').waitFor();
});

captureState('auth-onboarding-deactivated', async (page) => {
  const administrator = await createAdministrator();
  const account = await createStaffMember(administrator);
  await deactivateMember(administrator, account);
  await openApp(page, { account });
  await fillField(page, 'Invite code', (await createStaffInvite(administrator)).code);
  await pressButton(page, 'Join');
  await getText(page, /a code cannot restore it/).waitFor();
});
