import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  createMember,
  deactivateMember,
  signInUser,
  type TestUser,
} from '../../../test/factories/accounts';
import {
  createAttachment,
  createPdfContent,
  createPendingAttachment,
  JPEG_CONTENT,
  sendContent,
} from '../../../test/factories/attachments';
import { buildCostItemInput, createCostItem } from '../../../test/factories/costs';
import {
  createPartnerAdministrator,
  createStaffMember,
  setUpProject,
} from '../../../test/factories/projects';
import { markStatementReady } from '../../../test/factories/reports';
import {
  createDraftReport,
  createExpenseItem,
  sendReport,
  setUpTrip,
} from '../../../test/factories/trips';
import { anonymousClient, dependencies, pool, setTime } from '../../../test/testServer';
import { deleteUnusedAttachmentsJob } from './cleanupJob';
import type { Attachment } from './schemas';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const PDF_FILE = { fileName: 'invoice.pdf', mimeType: 'application/pdf' } as const;

async function readAttachmentRow({ id }: Attachment) {
  const { rows } = await pool.query('SELECT * FROM attachments WHERE id = $1', [id]);
  return rows[0];
}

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

async function setUpReceipt() {
  const fixture = await setUpTrip();
  const receipt = await createAttachment(fixture.traveller);
  const items = [createExpenseItem({ attachmentId: receipt.id })];
  await createDraftReport(fixture.trip, fixture.traveller, items);
  return { ...fixture, receipt, path: `/attachments/${receipt.id}` };
}

async function setUpInvoice() {
  const { coordinator, project } = await setUpProject();
  const invoice = await createAttachment(coordinator);
  const costItem = await createCostItem(coordinator, project, { attachmentId: invoice.id });
  return { coordinator, project, costItem, path: `/attachments/${invoice.id}` };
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

describe('downloading', () => {
  it('sends headers that keep a browser from rendering the file', async () => {
    const owner = await signInUser();
    const { id } = await createAttachment(owner, { fileName: '../bill\r\n".html' });
    expect((await owner.client.get(`/attachments/${id}`)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': 'attachment; filename=.._bill___.html.jpg',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it('gives a receipt to an approver', async () => {
    const { coordinator, path } = await setUpReceipt();
    expect((await coordinator.client.get(path)).body).toEqual(JPEG_CONTENT);
  });

  it("refuses a receipt to another organisation's administrator", async () => {
    const { project, path } = await setUpReceipt();
    const { client } = await createPartnerAdministrator(project);
    expect((await client.get(path)).status).toBe(403);
  });

  it('refuses a receipt to a colleague who does not approve', async () => {
    const { project, coordinator, path } = await setUpReceipt();
    const { client } = await createStaffMember(project, coordinator);
    expect((await client.get(path)).status).toBe(403);
  });

  it('refuses a receipt to its owner after they have left the organisation', async () => {
    const { traveller, path } = await setUpReceipt();
    await deactivateMember(traveller);
    expect((await traveller.client.get(path)).status).toBe(403);
  });

  it('refuses a file that no record holds to everyone but its owner', async () => {
    const { coordinator, traveller } = await setUpTrip();
    const { id } = await createAttachment(traveller);
    expect((await coordinator.client.get(`/attachments/${id}`)).status).toBe(403);
  });

  it('needs a token', async () => {
    expect((await anonymousClient.get(`/attachments/${randomUUID()}`)).status).toBe(401);
  });
});

describe('attaching', () => {
  it("refuses another person's file", async () => {
    const { coordinator, traveller, trip } = await setUpTrip();
    const { id } = await createAttachment(coordinator);
    const response = await sendReport(trip, traveller, [createExpenseItem({ attachmentId: id })]);
    expect(response.status).toBe(403);
  });

  it('refuses a file whose content has not arrived', async () => {
    const { traveller, trip } = await setUpTrip();
    const { id } = await createPendingAttachment(traveller);
    const response = await sendReport(trip, traveller, [createExpenseItem({ attachmentId: id })]);
    expect(response.body.code).toBe('ATTACHMENT_MISSING');
  });
});

describe("a cost item's invoice", () => {
  it('stays when another administrator edits the cost', async () => {
    const { coordinator, costItem } = await setUpInvoice();
    const { client } = await createMember(coordinator, { isAdministrator: true });
    const response = await client
      .put(`/cost-items/${costItem.id}`)
      .send({ ...costItem, amount: '5' });
    expect(response.body.attachment.fileName).toBe('receipt.jpg');
  });

  it("cannot be another person's file", async () => {
    const { coordinator, project } = await setUpProject();
    const { id: attachmentId } = await createAttachment(await signInUser());
    const response = await coordinator.client
      .post(`/projects/${project.id}/cost-items`)
      .send(buildCostItemInput({ attachmentId }));
    expect(response.status).toBe(403);
  });

  it('is refused to a supervisor', async () => {
    const { coordinator, project, path } = await setUpInvoice();
    const { client } = await createStaffMember(project, coordinator, { canApprove: true });
    expect((await client.get(path)).status).toBe(403);
  });

  it("is refused to another organisation's administrator", async () => {
    const { coordinator, project, path } = await setUpInvoice();
    await markStatementReady(project, coordinator);
    const { client } = await createPartnerAdministrator(project);
    expect((await client.get(path)).status).toBe(403);
  });
});

// The clock is set to the past, so that the job leaves the files of other tests alone.
describe('the clean-up job', () => {
  it.each([
    ['keeps', '2020-01-30T00:00:00Z', true],
    ['removes', '2020-02-01T00:00:00Z', false],
  ])('%s an unused file from 1 January on %s', async (_outcome, jobTime, isKept) => {
    setTime('2020-01-01T00:00:00Z');
    const attachment = await createAttachment(await signInUser());
    const { storage_key: storageKey } = await readAttachmentRow(attachment);
    setTime(jobTime);
    await deleteUnusedAttachmentsJob.run(dependencies);
    expect((await readdir(dependencies.attachmentDirectory)).includes(storageKey)).toBe(isKept);
  });

  it('keeps an old file that only a statement snapshot refers to', async () => {
    setTime('2020-01-01T00:00:00Z');
    const { coordinator, project, costItem, path } = await setUpInvoice();
    await markStatementReady(project, coordinator);
    await coordinator.client.delete(`/cost-items/${costItem.id}`).expect(204);
    setTime('2020-03-01T00:00:00Z');
    await deleteUnusedAttachmentsJob.run(dependencies);
    expect((await coordinator.client.get(path)).status).toBe(200);
  });

  it('keeps an old file that a report refers to', async () => {
    setTime('2020-01-01T00:00:00Z');
    const { traveller, path } = await setUpReceipt();
    setTime('2020-03-01T00:00:00Z');
    await deleteUnusedAttachmentsJob.run(dependencies);
    expect((await traveller.client.get(path)).status).toBe(200);
  });
});
