import { expect, test } from '@playwright/test';
import { readSignInCode } from '../dev/stack/smtpSink';
import { getReviewLink, setUpSubmittedMonth } from './factories/approvals';
import { findEmailedLink, setUpReturnedMonth } from './factories/notifications';
import { fillField, getField, getText, openApp, pressButton } from './support/app';
import { getTestEnvironment } from './support/environment';

test("a returned timesheet's emailed link opens the month after sign-in", async ({ page }) => {
  const { member } = await setUpReturnedMonth();
  await expect.poll(() => findEmailedLink(member.email), { timeout: 30_000 }).toBeDefined();
  await openApp(page, { link: await findEmailedLink(member.email) });

  await fillField(page, 'Work email', member.email);
  await pressButton(page, 'Sign in');
  await getField(page, 'Sign-in code').waitFor();
  const code = await readSignInCode(getTestEnvironment().backend.mailboxPath, member.email);
  await fillField(page, 'Sign-in code', code);
  await pressButton(page, 'Continue');

  await expect(getText(page, /You were on leave on 4 March/)).toBeVisible();
});

test('an administrator reminds late staff with one tap', async ({ page }) => {
  const { administrator, project } = await setUpReturnedMonth();
  const link = `timesheet-approvals?projectId=${project.id}`;
  await openApp(page, { account: administrator, link });

  await pressButton(page, 'Remind');

  await expect(getText(page, '1 reminder sent')).toBeVisible();
});

test('an email setting survives a new install', async ({ page }) => {
  const { member } = await setUpSubmittedMonth();
  const digestSwitch = page.getByRole('switch', { name: 'Weekly summary' });
  await openApp(page, { account: member, link: 'settings' });
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await digestSwitch.click();
  await saveResponse;

  await openApp(page, { account: member, link: 'settings' });

  await expect(digestSwitch).not.toBeChecked();
});

test("a timesheet's history shows the days that were entered", async ({ page }) => {
  const { administrator, timesheet } = await setUpSubmittedMonth();
  await openApp(page, { account: administrator, link: getReviewLink(timesheet) });

  await pressButton(page, /^History/);

  await expect(page.getByLabel('Tue 4 Mar · WP1: 8 h')).toBeVisible();
});
