import type { ApiAccount } from '../../dev/stack/apiAccount';
import { uploadAttachment, type FileContent } from '../../dev/stack/uploadAttachment';
import { getTestEnvironment } from '../support/environment';

/** Returns the ID of the uploaded attachment. */
export function createAttachment(owner: ApiAccount, file: FileContent): Promise<string> {
  return uploadAttachment(getTestEnvironment().backend, owner, file);
}
