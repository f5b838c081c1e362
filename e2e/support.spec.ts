import { expect, test } from '@playwright/test';
import { readEmails } from '../dev/stack/smtpSink';
import { createAdministrator, getDemoAccount } from './factories/accounts';
import { createSupportMessage, createSupportRequest } from './factories/support';
import { fillField, getButton, getField, getText, openApp, pressButton } from './support/app';
import { getTestEnvironment } from './support/environment';
import { fillRequestForm, sendReply } from './support/supportForms';

test('acceptance check 8: a request with two photos and a PDF is listed as Open with 3 attachments', async ({
  page,
}) => {
  await openApp(page, { account: await createAdministrator() });
  await page.getByRole('tab', { name: 'Support' }).click();
  await getText(page, 'No requests yet').waitFor();
  await pressButton(page, 'New request');
  await fillRequestForm(page);

  await pressButton(page, 'Send request');
  await getText(page, 'We will email you when we answer.').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Exchange rate, Costs · today · 3 attachments, Open')).toBeVisible();
});

test('acceptance check 9: a question shows Awaiting your reply, and the answer In progress', async ({
  page,
}) => {
  const user = await createAdministrator();
  await createSupportRequest(user);
  await openApp(page, { account: getDemoAccount('supportAgent') });
  await fillField(page, 'Search requests', user.email);
  await page.getByRole('radio', { name: 'To do · 1', exact: true }).waitFor();
  await pressButton(page, /^Exchange rate, Open/);
  await page.getByRole('radio', { name: 'Ask for information' }).click();
  await sendReply(page, 'Which card did you use?');
  await getText(page, /^Asked .* ago\.$/).waitFor();

  await openApp(page, { account: user, link: 'support' });
  await expect(getText(page, 'Awaiting your reply')).toBeVisible();
  await pressButton(page, /^Exchange rate, Awaiting your reply/);
  await sendReply(page, 'The company card.');
  await getText(page, 'Support is working on it.').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Exchange rate, .*, In progress$/)).toBeVisible();
});

test('a request sent offline goes out once, with its attachments', async ({ page, context }) => {
  const user = await createAdministrator();
  await openApp(page, { account: user, link: 'new-support-request' });
  await fillRequestForm(page);
  await context.setOffline(true);
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Waiting to send')).toBeVisible();

  await context.setOffline(false);

  await getText(page, 'We will email you when we answer.').waitFor();
  const { items } = await user.sendApiRequest('get', '/support-requests', {});
  expect(items).toMatchObject([{ attachmentCount: 3 }]);
});

test("an agent's reply is emailed to the user", async () => {
  const user = await createAdministrator();
  const { id } = await createSupportRequest(user);

  await createSupportMessage(getDemoAccount('supportAgent'), id, { body: 'Use the card rate.' });

  const { mailboxPath } = getTestEnvironment().backend;
  await expect
    .poll(async () => (await readEmails(mailboxPath, user.email)).at(-1)?.subject)
    .toBe('Support replied: Exchange rate');
});

test('a long thread opens at its latest message and follows a new one', async ({ page }) => {
  const user = await createAdministrator();
  const { id } = await createSupportRequest(user);
  for (let index = 1; index <= 30; index += 1) {
    await createSupportMessage(user, id, { body: `Detail ${index}` });
  }
  await openApp(page, { account: user, link: `support-request?requestId=${id}` });
  await expect(getText(page, 'Detail 30')).toBeInViewport();

  await createSupportMessage(getDemoAccount('supportAgent'), id, { body: 'Use the card rate.' });

  await expect(getText(page, 'Use the card rate.')).toBeInViewport();
});

test('the reply box keeps every typed character', async ({ page }) => {
  const user = await createAdministrator();
  const { id } = await createSupportRequest(user);
  await openApp(page, { account: user, link: `support-request?requestId=${id}` });

  await getField(page, 'Message').pressSequentially('Of course, one moment');

  await expect(getField(page, 'Message')).toHaveValue('Of course, one moment');
});

test("the queue loads its second page when scrolled to the first one's end", async ({ page }) => {
  const user = await createAdministrator();
  for (let index = 1; index <= 26; index += 1) {
    await createSupportRequest(user, { subject: `Question ${index}` });
  }
  await openApp(page, { account: getDemoAccount('supportAgent') });
  await fillField(page, 'Search requests', user.email);
  await page.getByRole('radio', { name: 'To do · 26', exact: true }).waitFor();
  await getText(page, 'Question 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getText(page, 'Question 26').isVisible()).toBe(true);
  }).toPass();
});
