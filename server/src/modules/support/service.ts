import {
  getClosingTime,
  getMessageAction,
  getNextSupportStatus,
  isAnswered,
  type SupportAction,
} from '@consorta/domain/supportStatus';
import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../../http/context';
import { ForbiddenError, NotFoundError, RuleError } from '../../http/errors';
import { assertAttachable } from '../attachments/service';
import { appendAuditEvent } from '../audit/auditLog';
import { enqueueNotifications } from '../notifications/delivery';
import { createReplyEmail, createResolutionEmail } from './emails';
import * as queries from './queries';
import type {
  SupportMessage,
  SupportMessageInput,
  SupportRequest,
  SupportRequestInput,
} from './schemas';

const ENTITY_TYPE = 'supportRequest';

export async function getSupportRequest(
  { database, user, now }: RequestContext,
  requestId: string,
): Promise<SupportRequest> {
  const request = await queries.findRequest(database, now, requestId);
  if (!request) {
    throw new NotFoundError('request');
  }
  if (request.userId !== user.id && !user.isSupportAgent) {
    throw new ForbiddenError('You do not have access to this request.');
  }
  return { ...request, messages: await queries.selectMessages(database, [requestId]) };
}

async function getLockedRequest(context: RequestContext, requestId: string) {
  await queries.lockRequest(context.database, requestId);
  return getSupportRequest(context, requestId);
}

/** The list holds whole threads, so that the app can open every request offline. */
export async function listSupportRequests({ database, user, now }: RequestContext) {
  const requests = await queries.selectRequestsOfUser(database, now, user.id);
  const messages = await queries.selectMessages(
    database,
    requests.map((request) => request.id),
  );
  const items = requests.map((request) => ({
    ...request,
    messages: messages.filter((message) => message.requestId === request.id),
  }));
  return { items };
}

async function addMessage(
  context: RequestContext,
  message: queries.NewMessage,
): Promise<SupportMessage> {
  await assertAttachable(context, message.attachmentIds);
  await queries.insertMessage(context.database, context.now, message);
  const thread = await queries.selectMessages(context.database, [message.requestId]);
  const addedMessage = findOwnMessage(context, thread, message.id);
  if (!addedMessage) {
    throw new RuleError('ID_TAKEN', 'This message could not be sent. Write it again.');
  }
  return addedMessage;
}

function findOwnMessage({ user }: RequestContext, thread: SupportMessage[], messageId: string) {
  return thread.find(({ id, authorId }) => id === messageId && authorId === user.id);
}

async function applyAction(
  context: RequestContext,
  request: SupportRequest,
  action: SupportAction,
): Promise<void> {
  const status = getNextSupportStatus(request.status, action);
  if (!status) {
    throw request.status === 'closed'
      ? new RuleError('REQUEST_CLOSED', 'This request is closed and takes no more replies.')
      : new RuleError('REQUEST_RESOLVED', 'This request has already been resolved.');
  }
  const { database, now } = context;
  const isStatusChanged = status !== request.status;
  const isUserFollowUp =
    action === 'userReply' && !isStatusChanged && !request.messages.at(-1)?.fromAgent;
  const resolvedAt = status === 'resolved' ? new Date(request.resolvedAt ?? now) : null;
  await queries.updateRequestStatus(database, now, {
    id: request.id,
    status,
    waitingSince: isUserFollowUp ? request.waitingSince : now,
    resolvedAt,
    closesAt: resolvedAt && getClosingTime(resolvedAt),
  });
  if (isStatusChanged) {
    await appendAuditEvent(context, {
      entityType: ENTITY_TYPE,
      entityId: request.id,
      action: 'statusChanged',
      oldValues: { status: request.status },
      newValues: { status },
    });
  }
}

export async function createSupportRequest(
  context: RequestContext,
  input: SupportRequestInput,
): Promise<SupportRequest> {
  const { database, user, now } = context;
  const { id = randomUUID(), appVersion = '', platform = '', attachmentIds = [] } = input;
  const row = { ...input, id, userId: user.id, appVersion, platform };
  if (await queries.insertRequest(database, now, row)) {
    await addMessage(context, {
      id: randomUUID(),
      requestId: id,
      authorId: user.id,
      fromAgent: false,
      isInformationRequest: false,
      body: input.description,
      attachmentIds,
    });
    await appendAuditEvent(context, { entityType: ENTITY_TYPE, entityId: id, action: 'created' });
  }
  const request = await getSupportRequest(context, id);
  if (request.userId !== user.id) {
    throw new ForbiddenError('This request belongs to someone else.');
  }
  return request;
}

export async function createSupportMessage(
  context: RequestContext,
  requestId: string,
  input: SupportMessageInput,
): Promise<SupportMessage> {
  const { id = randomUUID(), body, attachmentIds = [], isInformationRequest = false } = input;
  const request = await getLockedRequest(context, requestId);
  const repeatedMessage = findOwnMessage(context, request.messages, id);
  if (repeatedMessage) {
    return repeatedMessage;
  }
  const authorId = context.user.id;
  // In their own request, an agent is a user like any other.
  const fromAgent = request.userId !== authorId;
  if (isInformationRequest && !fromAgent) {
    throw new ForbiddenError('Only support can ask for information.');
  }

  const row = { id, requestId, authorId, fromAgent, isInformationRequest, body, attachmentIds };
  await applyAction(context, request, getMessageAction(row));
  const message = await addMessage(context, row);
  if (fromAgent) {
    await enqueueNotifications(context, 'support', [createReplyEmail(request, message)]);
  }
  return message;
}

export async function finishSupportRequest(
  context: RequestContext,
  requestId: string,
  action: 'resolve' | 'close',
): Promise<SupportRequest> {
  const request = await getLockedRequest(context, requestId);
  if (request.userId === context.user.id) {
    throw new ForbiddenError(`Only support can ${action} your request.`);
  }
  await applyAction(context, request, action);
  if (action === 'resolve') {
    await enqueueNotifications(context, 'support', [createResolutionEmail(request)]);
  }
  return getSupportRequest(context, requestId);
}

export async function deleteSupportRequest(context: RequestContext, requestId: string) {
  const request = await getLockedRequest(context, requestId);
  if (request.userId !== context.user.id) {
    throw new ForbiddenError('Only the person who sent a request can delete it.');
  }
  if (isAnswered(request.messages)) {
    throw new RuleError('REQUEST_ANSWERED', 'Support has answered, so this cannot be deleted.');
  }
  await queries.deleteRequest(context.database, requestId);
  await appendAuditEvent(context, {
    entityType: ENTITY_TYPE,
    entityId: requestId,
    action: 'deleted',
    oldValues: { status: request.status },
  });
}
