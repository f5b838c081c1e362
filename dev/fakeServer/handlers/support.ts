import {
  ACTIVE_STATUSES,
  getMessageAction,
  getNextSupportStatus,
  SUPPORT_STATUSES,
  type SupportAction,
} from '@consorta/domain/supportStatus';
import { randomUUID } from 'node:crypto';
import type { Schema } from '../../../src/lib/apiContract';
import { Collection } from '../collection';
import { defineHandler, FakeHttpError } from '../handler';
import { requireAttachedFile } from './attachments';

type User = Schema<'User'>;
type SupportRequest = Schema<'SupportRequest'>;

export const supportRequests = new Collection<SupportRequest>();

function applyAction(requestId: string | undefined, action: SupportAction): SupportRequest {
  const request = supportRequests.requireItem(requestId);
  const status = getNextSupportStatus(request.status, action);
  if (!status) {
    const message = 'This request is closed and takes no more replies.';
    throw new FakeHttpError(422, { code: 'REQUEST_CLOSED', message });
  }
  const updatedAt = new Date().toISOString();
  return supportRequests.saveItem(request.id, { ...request, status, updatedAt });
}

function buildMessage(
  author: User,
  request: Pick<SupportRequest, 'id' | 'userId'>,
  input: Schema<'SupportMessageInput'>,
): Schema<'SupportMessage'> {
  const { id = randomUUID(), body, attachmentIds = [], isInformationRequest = false } = input;
  return {
    id,
    requestId: request.id,
    authorId: author.id,
    authorName: author.displayName,
    fromAgent: author.id !== request.userId,
    isInformationRequest,
    body,
    attachmentIds,
    attachments: attachmentIds.map(requireAttachedFile),
    sentAt: new Date().toISOString(),
  };
}

export function saveSupportMessage(
  author: User,
  requestId: string | undefined,
  input: Schema<'SupportMessageInput'>,
): Schema<'SupportMessage'> {
  const message = buildMessage(author, supportRequests.requireItem(requestId), input);
  const request = applyAction(requestId, getMessageAction(message));
  supportRequests.set(request.id, {
    ...request,
    attachmentCount: request.attachmentCount + message.attachments.length,
    messages: [...request.messages, message],
  });
  return message;
}

export function saveSupportRequest(user: User, input: Schema<'SupportRequestInput'>) {
  const { id = randomUUID(), subject, category, appVersion = '', platform = '' } = input;
  const { description: body, attachmentIds } = input;
  const message = buildMessage(user, { id, userId: user.id }, { body, attachmentIds });
  const { displayName, email, organisation } = user;
  return supportRequests.saveItem(id, {
    id,
    userId: user.id,
    requester: { displayName, email, organisationName: organisation?.shortName ?? null },
    subject,
    category,
    status: 'open',
    appVersion,
    platform,
    attachmentCount: message.attachments.length,
    createdAt: message.sentAt,
    updatedAt: message.sentAt,
    waitingSince: message.sentAt,
    resolvedAt: null,
    closesAt: null,
    messages: [message],
  });
}

function getQueuePage({ status: filter, search = '' }: Record<string, string>) {
  const requests = supportRequests.listItems().filter(({ subject }) => subject.includes(search));
  const items = requests
    .filter(({ status }) =>
      filter === 'active' ? ACTIVE_STATUSES.includes(status) : status === filter,
    )
    .map(({ messages, ...request }) => {
      const { body = '', fromAgent = false } = messages.at(-1) ?? {};
      return { ...request, latestMessage: { excerpt: body, fromAgent } };
    });
  const counts = SUPPORT_STATUSES.map((status) => ({
    status,
    count: requests.filter((request) => request.status === status).length,
  }));
  return { items, counts, nextCursor: null };
}

export const supportHandlers = [
  defineHandler('get', '/support-requests', ({ user }) => ({
    items: supportRequests.listItems().filter((request) => request.userId === user.id),
  })),
  defineHandler('post', '/support-requests', ({ user, body }) => saveSupportRequest(user, body)),
  defineHandler('get', '/support-requests/{requestId}', ({ params }) =>
    supportRequests.requireItem(params.requestId),
  ),
  defineHandler('delete', '/support-requests/{requestId}', ({ params }) => {
    supportRequests.delete(supportRequests.requireItem(params.requestId).id);
  }),
  defineHandler('post', '/support-requests/{requestId}/messages', ({ user, params, body }) =>
    saveSupportMessage(user, params.requestId, body),
  ),
  defineHandler('post', '/support-requests/{requestId}/resolve', ({ params }) =>
    applyAction(params.requestId, 'resolve'),
  ),
  defineHandler('post', '/support-requests/{requestId}/close', ({ params }) =>
    applyAction(params.requestId, 'close'),
  ),
  defineHandler('get', '/support-queue', ({ params }) => getQueuePage(params)),
];
