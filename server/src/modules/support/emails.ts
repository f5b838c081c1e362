import { createDeepLink } from '@consorta/domain/deepLinks';
import { CLOSING_DELAY_DAYS } from '@consorta/domain/supportStatus';
import type { Notification } from '../notifications/delivery';
import type { SupportMessage, SupportRequestSummary } from './schemas';

function createEmail(
  request: SupportRequestSummary,
  heading: string,
  paragraphs: string[],
): Notification {
  const link = createDeepLink('SupportRequest', { requestId: request.id });
  return {
    userIds: [request.userId],
    subject: `${heading}: ${request.subject}`,
    paragraphs: [
      ...paragraphs,
      `Replies to this email are not read. To answer, open Support in the Consorta app:\n${link}`,
    ],
  };
}

export function createReplyEmail(
  request: SupportRequestSummary,
  message: SupportMessage,
): Notification {
  const heading = message.isInformationRequest ? 'Support needs your reply' : 'Support replied';
  const fileNames = message.attachments.map((file) => file.fileName).join(', ');
  return createEmail(request, heading, [
    `${message.authorName || 'Support'} wrote:`,
    message.body,
    fileNames && `Attached in the app: ${fileNames}`,
  ]);
}

export function createResolutionEmail(request: SupportRequestSummary): Notification {
  return createEmail(request, 'Resolved', [
    `Support marked your request "${request.subject}" as resolved.`,
    `If you still need help, reply within ${CLOSING_DELAY_DAYS} days. After that it closes.`,
  ]);
}
