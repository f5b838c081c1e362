import type { ScheduledJob } from '../../jobs/jobQueue';
import { deletePartialFiles, deleteStoredFile } from './fileStore';
import { deleteUnreferencedAttachments } from './queries';

const UNREFERENCED_LIFETIME_DAYS = 30;
const PARTIAL_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const deleteUnusedAttachmentsJob: ScheduledJob = {
  name: 'delete-unused-attachments',
  cron: '45 3 * * *',
  async run({ pool, clock, attachmentDirectory }) {
    const now = clock.getTime();
    // Rows go first, so that a failure can leave a surplus file but never a row without its file.
    const rows = await deleteUnreferencedAttachments(pool, now, UNREFERENCED_LIFETIME_DAYS);
    for (const storageKey of rows.flatMap((row) => row.storageKey ?? [])) {
      await deleteStoredFile(attachmentDirectory, storageKey);
    }
    const modifiedBefore = new Date(now.getTime() - PARTIAL_FILE_LIFETIME_MS);
    await deletePartialFiles(attachmentDirectory, modifiedBefore);
  },
};
