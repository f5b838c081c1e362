import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { signInUser } from '../../../test/factories/accounts';
import {
  createAttachment,
  readAttachmentRow,
  setUpInvoice,
  setUpReceipt,
} from '../../../test/factories/attachments';
import { markStatementReady } from '../../../test/factories/reports';
import { dependencies, setTime } from '../../../test/testServer';
import { deleteUnusedAttachmentsJob } from './cleanupJob';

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
