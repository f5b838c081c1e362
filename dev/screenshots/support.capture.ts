import type { Page } from '@playwright/test';
import { createAdministrator, getDemoAccount } from '../../e2e/factories/accounts';
import { createPdf } from '../../e2e/factories/attachments';
import { createSupportRequest } from '../../e2e/factories/support';
import { fillField, getButton, getText, openApp, pressButton } from '../../e2e/support/app';
import { attachFiles } from '../../e2e/support/files';
import { fillRequestForm, sendReply } from '../../e2e/support/supportForms';
import { captureState } from './capture';

async function openDemoRequest(page: Page, subject: RegExp) {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'support' });
  await pressButton(page, subject);
  await getButton(page, 'Send').waitFor();
}

async function openQueuedRequest(page: Page) {
  await openApp(page, { account: getDemoAccount('supportAgent') });
  await pressButton(page, /^Our invite code/);
  await getText(page, /^App version/).waitFor();
}

async function openNewRequest(page: Page) {
  await openApp(page, { account: await createAdministrator(), link: 'new-support-request' });
}

captureState('support', async (page) => {
  await openApp(page, { account: getDemoAccount('coordinator'), link: 'support' });
  await getText(page, 'Other requests').waitFor();
});

captureState('support-empty', async (page) => {
  await openApp(page, { account: await createAdministrator(), link: 'support' });
  await getText(page, 'No requests yet').waitFor();
});

captureState('support-new-request', async (page) => {
  await openNewRequest(page);
  await fillRequestForm(page);
});

captureState('support-new-request-invalid', async (page) => {
  await openNewRequest(page);
  await pressButton(page, 'Send request');
});

captureState('support-request', async (page) => {
  await openDemoRequest(page, /^Exchange rate for a hotel bill/);
  await fillField(page, 'Message', 'Of course, one moment');
});

captureState('support-request-closed', (page) => openDemoRequest(page, /^Returning a statement/));

captureState('support-request-waiting', async (page) => {
  await openNewRequest(page);
  await fillRequestForm(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Send request');
  await getText(page, 'Waiting to send').waitFor();
});

captureState('support-reply-waiting', async (page) => {
  await openDemoRequest(page, /^Daily rate for part-time/);
  await pressButton(page, 'Add photos or files');
  await attachFiles(page, 'Files', [createPdf()]);
  await getButton(page, 'Remove hotel-lipovka.pdf').waitFor();
  await page.context().setOffline(true);
  await sendReply(page, 'And if they start in March?');
  await getText(page, 'Waiting to send').waitFor();
  await pressButton(page, 'Add photos or files');
  await attachFiles(page, 'Files', [createPdf()]);
  await getButton(page, 'Remove hotel-lipovka.pdf').waitFor();
});

captureState('support-reply-refused', async (page) => {
  const account = await createAdministrator();
  const subject = 'The statement of our second reporting period differs from our own books '.repeat(
    2,
  );
  const { id: requestId } = await createSupportRequest(account, { subject: subject.slice(0, 120) });
  await openApp(page, { account, link: `support-request?requestId=${requestId}` });
  await getButton(page, 'Send').waitFor();
  await page.context().setOffline(true);
  await sendReply(page, 'I found the difference.');
  await getDemoAccount('supportAgent').sendApiRequest(
    'post',
    '/support-requests/{requestId}/close',
    {
      path: { requestId },
    },
  );
  await page.context().setOffline(false);
  await getText(page, 'Not sent').waitFor();
});

captureState('support-queue', async (page) => {
  await openApp(page, { account: getDemoAccount('supportAgent') });
  await getText(page, 'Our invite code has expired').waitFor();
});

captureState('support-queue-no-matches', async (page) => {
  await openApp(page, { account: getDemoAccount('supportAgent') });
  await fillField(page, 'Search requests', 'depreciation');
  await getText(page, 'No matching requests').waitFor();
});

captureState('support-agent-settings', async (page) => {
  await openApp(page, { account: getDemoAccount('supportAgent'), link: 'settings' });
  await getText(page, 'Appearance').waitFor();
});

captureState('support-request-agent', openQueuedRequest);

captureState('support-request-resolve', async (page) => {
  await openQueuedRequest(page);
  await pressButton(page, 'Resolve');
  await getText(page, 'Resolve this request?').waitFor();
});
