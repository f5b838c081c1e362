import { screen } from '@testing-library/react-native';
import { fakeServer } from '../../../dev/fakeServer/fakeServer';
import { saveSupportMessage, supportRequests } from '../../../dev/fakeServer/handlers/support';
import { createAdministrator } from '../../../test/factories/accounts';
import { createSupportAgent, createSupportRequest } from '../../../test/factories/support';
import { durableFileIds, setPickerResult } from '../../../test/fakeFileServices';
import { setConnection } from '../../../test/fakeServices';
import { fillField, pressButton, pressControl, pressSheetButton } from '../../../test/interactions';
import { advanceTime, renderApp, restartApp } from '../../../test/renderApp';
import type { Schema } from '../../lib/apiContract';

const MESSAGES_PATH = '/support-requests/{requestId}/messages';

async function fillRequestForm({ subject = 'Exchange rate' } = {}) {
  await renderApp({ user: createAdministrator(), link: 'new-support-request' });
  await fillField('Subject', subject);
  await pressControl('radio', 'Costs');
  await fillField('Description', 'Which rate should I enter?');
}

async function attachPhotos(count: number) {
  setPickerResult(Array.from({ length: count }, (_, index) => ({ fileName: `${index}.jpg` })));
  await pressButton('Add photos or files');
  await pressButton('Photo library');
}

async function openRequest(
  overrides: Partial<Schema<'SupportRequest'>> = {},
  viewer?: Schema<'User'>,
) {
  const user = createAdministrator();
  const { id } = createSupportRequest(user, overrides);
  const link = `support-request?requestId=${id}`;
  await renderApp({ user: viewer ?? user, link });
  await screen.findByText('Which rate should I enter?');
  return { id, link, readRequest: () => supportRequests.requireItem(id) };
}

async function sendReply(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
  await advanceTime(100);
}

async function reconnectPhone() {
  setConnection(true);
  await advanceTime(100);
}

function listReplyBodies({ messages }: Schema<'SupportRequest'>) {
  return messages.slice(1).map((message) => message.body);
}

describe('Support', () => {
  it('offers New request when there are none', async () => {
    await renderApp({ user: createAdministrator(), link: 'support' });
    await screen.findByText('No requests yet');
    await pressButton('New request');
    expect(await screen.findByLabelText('Subject')).toBeOnTheScreen();
  });

  it('shows a request that awaits the user first', async () => {
    const user = createAdministrator();
    createSupportRequest(user, { subject: 'Request A' });
    createSupportRequest(user, { subject: 'Request B', status: 'awaitingUser' });
    await renderApp({ user, link: 'support' });
    await screen.findByText('Request A');
    expect(screen.getAllByText(/^Request [AB]$/)[0]).toHaveTextContent('Request B');
  });

  it('counts the requests that await the user on its tab', async () => {
    const user = createAdministrator();
    createSupportRequest(user, { status: 'awaitingUser' });
    await renderApp({ user });
    expect(await screen.findByLabelText('Support, 1 awaiting your reply')).toBeOnTheScreen();
  });

  it('opens a request offline that was never opened before', async () => {
    const user = createAdministrator();
    const { id } = createSupportRequest(user);
    await renderApp({ user });
    await advanceTime(2000);
    setConnection(false);
    await restartApp(`support-request?requestId=${id}`);
    expect(await screen.findByText('Which rate should I enter?')).toBeOnTheScreen();
  });
});

describe('New request', () => {
  it('sends the app version and platform with the request', async () => {
    await fillRequestForm();
    await pressButton('Send request');
    await screen.findByText('We will email you when we answer.');
    expect(supportRequests.listItems()).toMatchObject([
      { subject: 'Exchange rate', category: 'costs', appVersion: '1.2.3', platform: 'Test' },
    ]);
  });

  it('names the limit of a subject that is too long', async () => {
    await fillRequestForm({ subject: 'a'.repeat(121) });
    await pressButton('Send request');
    expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
  });

  it('asks for a missing category', async () => {
    await renderApp({ user: createAdministrator(), link: 'new-support-request' });
    await pressButton('Send request');
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  it('offers no sixth attachment', async () => {
    await fillRequestForm();
    await attachPhotos(5);
    expect(screen.queryByRole('button', { name: 'Add photos or files' })).toBeNull();
  });

  it('keeps its draft across a restart', async () => {
    await fillRequestForm();
    await restartApp('new-support-request');
    expect(await screen.findByDisplayValue('Which rate should I enter?')).toBeOnTheScreen();
  });

  it('deletes the copy of a removed attachment', async () => {
    await fillRequestForm();
    await attachPhotos(2);
    await pressButton('Remove 0.jpg');
    expect(durableFileIds.size).toBe(1);
  });

  it('waits offline, and goes out once with its attachments after a restart', async () => {
    await fillRequestForm();
    await attachPhotos(2);
    setConnection(false);
    await pressButton('Send request');
    await restartApp('support');
    await screen.findByText('Waiting to send');
    await reconnectPhone();
    expect(supportRequests.listItems()).toMatchObject([{ attachmentCount: 2 }]);
  });

  it('is listed once after its response was lost', async () => {
    fakeServer.injectFault('post', '/support-requests', { type: 'droppedResponse' });
    await fillRequestForm();
    await pressButton('Send request');
    await advanceTime(100);
    await restartApp('support');
    await screen.findByText('Open');
    expect(screen.getAllByText('Exchange rate')).toHaveLength(1);
  });
});

describe('Request detail', () => {
  it("shows an agent's new message without leaving the screen", async () => {
    const { id } = await openRequest();
    saveSupportMessage(createSupportAgent(), id, { body: 'Use the card rate.' });
    await advanceTime(5000);
    expect(await screen.findByText('Use the card rate.')).toBeOnTheScreen();
  });

  it('shows In progress after the user answers a question', async () => {
    await openRequest({ status: 'awaitingUser' });
    await sendReply('Here it is.');
    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('keeps a half-written reply across a restart', async () => {
    const { link } = await openRequest();
    await fillField('Message', 'One moment');
    await restartApp(link);
    expect(await screen.findByDisplayValue('One moment')).toBeOnTheScreen();
  });

  it('sends replies written offline in their order', async () => {
    const { readRequest } = await openRequest();
    setConnection(false);
    await sendReply('First');
    await sendReply('Second');
    expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
    await reconnectPhone();
    expect(listReplyBodies(readRequest())).toEqual(['First', 'Second']);
  });

  it('sends a reply once after its response was lost', async () => {
    const { readRequest } = await openRequest();
    fakeServer.injectFault('post', MESSAGES_PATH, { type: 'droppedResponse' });
    await sendReply('Only once');
    await advanceTime(10_000);
    expect(listReplyBodies(readRequest())).toEqual(['Only once']);
  });

  it('takes a waiting reply back into the reply box', async () => {
    await openRequest();
    setConnection(false);
    await sendReply('Not quite right');
    await pressButton('Edit');
    expect(screen.getByDisplayValue('Not quite right')).toBeOnTheScreen();
  });

  it('keeps a reply, with the reason, when the request closed in the meantime', async () => {
    const { id, readRequest } = await openRequest();
    setConnection(false);
    await sendReply('Too late');
    supportRequests.set(id, { ...readRequest(), status: 'closed' });
    await reconnectPhone();
    await screen.findByText('This request is closed and takes no more replies.');
    expect(screen.getByText('Too late')).toBeOnTheScreen();
  });

  it('disables the reply box of a closed request', async () => {
    await openRequest({ status: 'closed' });
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  it('deletes an unanswered request', async () => {
    await openRequest();
    await pressButton('More actions');
    await pressButton('Delete request');
    await pressSheetButton('Delete request');
    expect(supportRequests.size).toBe(0);
  });

  it('offers no deletion once an agent has written', async () => {
    const { id } = await openRequest();
    saveSupportMessage(createSupportAgent(), id, { body: 'Use the card rate.' });
    await advanceTime(5000);
    await screen.findByText('Use the card rate.');
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });
});

describe('an agent', () => {
  it('without an organisation starts on Queue and has no Projects tab', async () => {
    await renderApp({ user: createSupportAgent() });
    await screen.findByText('Nobody is waiting');
    expect(screen.queryByRole('tab', { name: 'Projects' })).toBeNull();
  });

  it('is the only one with a Queue tab', async () => {
    await renderApp({ user: createAdministrator() });
    await screen.findByRole('tab', { name: 'Support' });
    expect(screen.queryByRole('tab', { name: 'Queue' })).toBeNull();
  });

  it('filters the queue by status', async () => {
    createSupportRequest(createAdministrator(), { status: 'resolved' });
    await renderApp({ user: createSupportAgent() });
    await pressControl('radio', 'Resolved · 1');
    expect(await screen.findByText('Exchange rate')).toBeOnTheScreen();
  });

  it('searches the queue', async () => {
    createSupportRequest(createAdministrator());
    await renderApp({ user: createSupportAgent() });
    await screen.findByText('Exchange rate');
    await fillField('Search requests', 'Invite');
    expect(await screen.findByText('No matching requests')).toBeOnTheScreen();
  });

  it("sees the requester's app version", async () => {
    await openRequest({}, createSupportAgent());
    expect(screen.getByText('App version 1.2.0')).toBeOnTheScreen();
  });

  it('asks for information', async () => {
    const { readRequest } = await openRequest({}, createSupportAgent());
    await pressControl('radio', 'Ask for information');
    await sendReply('Which card did you use?');
    expect(readRequest().status).toBe('awaitingUser');
  });

  it.each([
    ['Resolve request', 'resolved'],
    ['Close request', 'closed'],
  ])('uses %s to make it %s', async (actionLabel, expectedStatus) => {
    const { readRequest } = await openRequest({}, createSupportAgent());
    await pressButton('More actions');
    await pressButton(actionLabel);
    await pressSheetButton(actionLabel);
    expect(readRequest().status).toBe(expectedStatus);
  });
});
