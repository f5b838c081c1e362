import { useQuery } from '@tanstack/react-query';
import type { AttachedFile } from '../lib/attachedFile';
import { loadAttachment } from '../lib/fileTransfer';

/** The address of the file on the phone. It is downloaded once, and then opens offline too. */
export function useAttachmentUri(file: AttachedFile, isEnabled = true) {
  return useQuery({
    queryKey: ['attachments', file.id],
    queryFn: () => loadAttachment(file),
    enabled: isEnabled,
    // The first attempt can succeed without a connection. Only its retry waits for one.
    networkMode: 'offlineFirst',
  });
}
