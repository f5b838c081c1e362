import { CLOSING_DELAY_DAYS } from '@consorta/domain/supportStatus';
import type { Email } from '../../dependencies';
import type { SupportMessage, SupportRequestSummary } from './schemas';

const FOOTER = 'To answer, open Support in the Consorta app. Replies to this email are not read.';

function createEmail(request: SupportRequestSummary, heading: string, paragraphs: string[]): Email {
  return {
    to: request.requester.email,
    subject: `${heading}: ${request.subject.replace(/\s+/g, ' ')}`,
    text: [...paragraphs, FOOTER].filter(Boolean).join('\n\n'),
  };
}

export function createReplyEmail(request: SupportRequestSummary, message: SupportMessage): Email {
  const heading = message.isInformationRequest ? 'Support needs your reply' : 'Support replied';
  const fileNames = message.attachments.map((file) => file.fileName).join(', ');
  return createEmail(request, heading, [
    `${message.authorName || 'Support'} wrote:`,
    message.body,
    fileNames && `Attached in the app: ${fileNames}`,
  ]);
}

export function createResolutionEmail(request: SupportRequestSummary): Email {
  return createEmail(request, 'Resolved', [
    `Support marked your request "${request.subject}" as resolved.`,
    `If you still need help, reply within ${CLOSING_DELAY_DAYS} days. After that it closes.`,
  ]);
}
