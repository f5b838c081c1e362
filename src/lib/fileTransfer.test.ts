import { createStaffMember } from '../../test/factories/accounts';
import { fakeServices } from '../../test/fakeServices';
import { startUserSession } from '../../test/offlineQueue';
import { importPickedFile } from './attachedFile';
import { uploadAttachment } from './fileTransfer';

/** Uploads a file whose transfer reports progress 10 times, once per `progressIntervalMs`. */
async function runUpload(progressIntervalMs: number, response = { status: 200, body: '{}' }) {
  await startUserSession(createStaffMember());
  jest
    .spyOn(fakeServices.fileStore, 'uploadFile')
    .mockImplementationOnce(async (_uri, transfer) => {
      for (let sentBytes = 1; sentBytes <= 10; sentBytes++) {
        await new Promise((resolve) => setTimeout(resolve, progressIntervalMs));
        if (transfer.signal.aborted) {
          throw new Error('The operation was aborted.');
        }
        transfer.onProgress(sentBytes);
      }
      return response;
    });
  const photo = { uri: 'file:///picked', fileName: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 10 };
  const outcome = uploadAttachment(await importPickedFile(photo)).then(
    () => 'uploaded',
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(11 * progressIntervalMs);
  return outcome;
}

it('completes a slow upload that keeps moving', async () => {
  expect(await runUpload(50_000)).toBe('uploaded');
});

it('aborts a stalled upload with an error that the queue retries', async () => {
  expect(await runUpload(70_000)).toMatchObject({ isTransient: true });
});

it("reports the server's refusal of the content", async () => {
  const refusal = { code: 'ATTACHMENT_TYPE_UNSUPPORTED', message: 'Only JPEG.' };
  const outcome = await runUpload(100, { status: 422, body: JSON.stringify(refusal) });
  expect(outcome).toMatchObject({ ...refusal, isTransient: false });
});

it('accepts that an earlier attempt has completed in the meantime', async () => {
  const body = JSON.stringify({ code: 'ATTACHMENT_UPLOADED', message: 'Already sent.' });
  expect(await runUpload(100, { status: 422, body })).toBe('uploaded');
});
