import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { signInUser, type TestUser } from '../../../test/factories/accounts';
import {
  createAttachment,
  createPdfContent,
  createPendingAttachment,
  JPEG_CONTENT,
  readAttachmentRow,
  sendContent,
} from '../../../test/factories/attachments';
import { dependencies } from '../../../test/testServer';
import type { Attachment } from './schemas';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const PDF_FILE = { fileName: 'invoice.pdf', mimeType: 'application/pdf' } as const;

/** A chunked PUT that stays open until the test ends it. */
function startUpload(user: TestUser, attachment: Attachment) {
  const template = user.client.put(attachment.uploadUrl);
  const headers = { Authorization: template.get('Authorization') };
  return createHttpRequest(template.url, { method: 'PUT', headers }).on('error', () => {});
}

// These tests list the directory, so other test files must not upload into it meanwhile.
beforeAll(() => {
  const sharedDirectory = dependencies.attachmentDirectory;
  dependencies.attachmentDirectory = join(sharedDirectory, 'attachment-tests');
  return () => {
    dependencies.attachmentDirectory = sharedDirectory;
  };
});

function listPartialFiles() {
  return readdir(join(dependencies.attachmentDirectory, 'incoming'));
}

async function interruptUpload(owner: TestUser, attachment: Attachment): Promise<void> {
  const upload = startUpload(owner, attachment);
  upload.write(JPEG_CONTENT.subarray(0, 10));
  await vi.waitUntil(async () => (await listPartialFiles().catch(() => [])).length > 0, 10_000);
  upload.destroy();
  await vi.waitUntil(
    async () => (await readAttachmentRow(attachment)).upload_state !== 'pending',
    10_000,
  );
}

describe('announcing a file', () => {
  it('refuses 12 MB with a message that names the limit', async () => {
    const { client } = await signInUser();
    const response = await client.post('/attachments').send({ ...PDF_FILE, sizeBytes: 12_582_912 });
    expect(response.status).toBe(422);
    expect(response.body.message).toMatch('10 MB');
  });

  it('reports an upload that completed when its ID is announced again', async () => {
    const owner = await signInUser();
    const { id } = await createAttachment(owner);
    expect((await createPendingAttachment(owner, { id })).uploadState).toBe('uploaded');
  });

  it("refuses another person's ID", async () => {
    const { id } = await createAttachment(await signInUser());
    const { client } = await signInUser();
    const response = await client.post('/attachments').send({ ...PDF_FILE, id, sizeBytes: 1 });
    expect(response.status).toBe(403);
  });
});

describe('uploading', () => {
  it('accepts exactly 10 MB', async () => {
    const content = createPdfContent(TEN_MEGABYTES);
    const attachment = await createAttachment(await signInUser(), { ...PDF_FILE, content });
    expect(attachment.uploadState).toBe('uploaded');
  });

  it('refuses a stream as soon as it passes 10 MB', async () => {
    const owner = await signInUser();
    const upload = startUpload(owner, await createPendingAttachment(owner, PDF_FILE));
    upload.write(createPdfContent(TEN_MEGABYTES + 1));
    const [response] = (await once(upload, 'response')) as [IncomingMessage];
    expect(await json(response)).toMatchObject({ message: expect.stringContaining('10 MB') });
    upload.destroy();
  });

  it('refuses another type of file under a .jpg name', async () => {
    const owner = await signInUser();
    const content = Buffer.from('<html><body>Not a photo</body></html>');
    const attachment = await createPendingAttachment(owner, { sizeBytes: content.length });
    const response = await sendContent(owner, attachment, content);
    expect(response.body.code).toBe('ATTACHMENT_TYPE_UNSUPPORTED');
    expect((await readAttachmentRow(attachment)).upload_state).toBe('failed');
  });

  it.each([
    ['application/pdf', createPdfContent()],
    ['image/heic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['image/heic', Buffer.from('\0\0\0\x18ftypmif1\0\0\0\0mif1heic')],
  ])('records %s by the bytes, whatever the name says', async (expectedType, content) => {
    expect((await createAttachment(await signInUser(), { content })).mimeType).toBe(expectedType);
  });

  it('refuses fewer bytes than were announced', async () => {
    const owner = await signInUser();
    const attachment = await createPendingAttachment(owner, { sizeBytes: 5000 });
    expect((await sendContent(owner, attachment)).body.code).toBe('UPLOAD_INCOMPLETE');
  });

  it('marks an interrupted upload as failed and keeps none of it', async () => {
    const owner = await signInUser();
    const attachment = await createPendingAttachment(owner);
    await interruptUpload(owner, attachment);
    expect((await readAttachmentRow(attachment)).upload_state).toBe('failed');
    expect(await listPartialFiles()).toEqual([]);
  });

  it('accepts a retry after an interrupted upload', async () => {
    const owner = await signInUser();
    const attachment = await createPendingAttachment(owner);
    await interruptUpload(owner, attachment);
    expect((await sendContent(owner, attachment)).body.uploadState).toBe('uploaded');
  });

  it('never replaces uploaded content', async () => {
    const owner = await signInUser();
    const attachment = await createAttachment(owner);
    await sendContent(owner, attachment, createPdfContent(JPEG_CONTENT.length)).expect(422);
    expect((await owner.client.get(`/attachments/${attachment.id}`)).body).toEqual(JPEG_CONTENT);
  });

  it('is forbidden to everyone but the owner', async () => {
    const attachment = await createPendingAttachment(await signInUser());
    expect((await sendContent(await signInUser(), attachment)).status).toBe(403);
  });
});
