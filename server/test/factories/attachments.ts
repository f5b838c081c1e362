import { queryRow } from '../../src/database/query';
import type { Attachment, AttachmentInput } from '../../src/modules/attachments/schemas';
import { pool } from '../testServer';
import type { TestUser } from './accounts';
import { createCostItem } from './costs';
import { setUpProject } from './projects';
import { createDraftReport, createExpenseItem, setUpTrip } from './trips';

export const JPEG_CONTENT: Buffer = Buffer.from(
  'ffd8ffe000104a46494600010100000100010000ffd9',
  'hex',
);

export function createPdfContent(sizeBytes = 1000): Buffer {
  return Buffer.from('%PDF-1.4\n'.padEnd(sizeBytes));
}

export async function createPendingAttachment(
  owner: TestUser,
  overrides: Partial<AttachmentInput> = {},
): Promise<Attachment> {
  const file = { fileName: 'receipt.jpg', mimeType: 'image/jpeg', sizeBytes: JPEG_CONTENT.length };
  const response = await owner.client
    .post('/attachments')
    .send({ ...file, ...overrides })
    .expect(201);
  return response.body as Attachment;
}

/** Sends the bytes without asserting the status. */
export function sendContent(user: TestUser, attachment: Attachment, content = JPEG_CONTENT) {
  return user.client.put(attachment.uploadUrl).type(attachment.mimeType).send(content);
}

/** By default an uploaded JPEG. */
export async function createAttachment(
  owner: TestUser,
  { content = JPEG_CONTENT, ...overrides }: Partial<AttachmentInput> & { content?: Buffer } = {},
): Promise<Attachment> {
  const pending = await createPendingAttachment(owner, { sizeBytes: content.length, ...overrides });
  const response = await sendContent(owner, pending, content).expect(200);
  return response.body as Attachment;
}

export async function readAttachmentRow({ id }: Attachment) {
  const sql = 'SELECT upload_state, storage_key FROM attachments WHERE id = $1';
  return queryRow<{ upload_state: string; storage_key: string }>(pool, sql, [id]);
}

export async function setUpReceipt() {
  const fixture = await setUpTrip();
  const receipt = await createAttachment(fixture.traveller);
  const items = [createExpenseItem({ attachmentId: receipt.id })];
  await createDraftReport(fixture.trip, fixture.traveller, items);
  return { ...fixture, receipt, path: `/attachments/${receipt.id}` };
}

export async function setUpInvoice() {
  const { coordinator, project } = await setUpProject();
  const invoice = await createAttachment(coordinator);
  const costItem = await createCostItem(coordinator, project, { attachmentId: invoice.id });
  return { coordinator, project, costItem, path: `/attachments/${invoice.id}` };
}
