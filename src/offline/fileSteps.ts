import type { ApiError } from '../lib/apiError';
import type { AttachedFile } from '../lib/attachedFile';
import { uploadAttachment } from '../lib/fileTransfer';
import { getServices } from '../services/registry';
import type { QueueStep } from './recordKind';

// The parts of a RecordKind whose draft holds files. Its server state includes `uploadedFileIds`.

interface UploadState {
  uploadedFileIds: string[];
}

/** Await it before `enqueueAction`. */
export async function createDurableCopies(files: readonly AttachedFile[]): Promise<void> {
  await Promise.all(files.map((file) => getServices().fileStore.createDurableCopy(file)));
}

/** For `deleteFiles`, and for a file that the user removes from a draft. */
export async function deleteDurableCopies(files: readonly AttachedFile[]): Promise<void> {
  await Promise.all(files.map((file) => getServices().fileStore.deleteDurableCopy(file)));
}

/** For `listSteps`, before the step that saves the record. */
export function listUploadSteps<ServerState extends UploadState>(
  files: readonly AttachedFile[],
  serverState: ServerState,
): QueueStep<ServerState>[] {
  return files
    .filter((file) => !serverState.uploadedFileIds.includes(file.id))
    .map((file) => ({
      name: `upload-${file.id}`,
      async send() {
        await uploadAttachment(file);
        return { ...serverState, uploadedFileIds: [...serverState.uploadedFileIds, file.id] };
      },
    }));
}

/** For `recoverFromRefusal`: uploads again what the server's clean-up job has removed. */
export function recoverFromMissingFile<ServerState extends UploadState>(
  error: ApiError,
  serverState: ServerState,
): ServerState | undefined {
  return error.code === 'ATTACHMENT_MISSING' ? { ...serverState, uploadedFileIds: [] } : undefined;
}
