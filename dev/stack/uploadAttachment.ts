import type { Schema } from '../../src/lib/apiContract';
import type { ApiAccount } from './apiAccount';
import type { Backend } from './backend';

export interface FileContent {
  fileName: string;
  mimeType: Schema<'AttachedFile'>['mimeType'];
  content: Uint8Array<ArrayBuffer>;
}

/** Uploads a file to the real server and returns the attachment's ID. */
export async function uploadAttachment(
  { apiUrl }: Backend,
  owner: ApiAccount,
  { fileName, mimeType, content }: FileContent,
): Promise<string> {
  const { id, uploadUrl } = await owner.sendApiRequest('post', '/attachments', {
    body: { fileName, mimeType, sizeBytes: content.length },
  });
  const response = await fetch(apiUrl + uploadUrl, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${owner.accessToken}`, 'Content-Type': mimeType },
    body: content,
  });
  if (!response.ok) {
    throw new Error(`Upload failed: fileName=${fileName}, response=${await response.text()}`);
  }
  return id;
}
