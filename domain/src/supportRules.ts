export const SUPPORT_CATEGORIES = ['account', 'project', 'costs', 'reporting', 'other'] as const;
export type SupportCategory = (typeof SUPPORT_CATEGORIES)[number];

export const SUPPORT_CATEGORY_MESSAGE = 'Choose a category.';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_ATTACHMENT_COUNT = 5;
export const MAX_SEARCH_LENGTH = 120;

export function validateAttachmentCount(attachments: readonly unknown[]): string | undefined {
  return attachments.length > MAX_MESSAGE_ATTACHMENT_COUNT
    ? `Attach at most ${MAX_MESSAGE_ATTACHMENT_COUNT} files to one message.`
    : undefined;
}

/** A reply can be files alone. */
export function isReplyEmpty(body: string, attachments: readonly unknown[]): boolean {
  return body.trim() === '' && attachments.length === 0;
}
