import { useEffect, useRef, useState } from 'react';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  downloadDocument,
  type DocumentRequest,
  type DownloadedDocument,
} from '../../lib/documentDownload';

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes?: number;
}

/** Leaving the screen cancels the download. `progress` is defined while one runs. */
export function useDocumentDownload(
  request: DocumentRequest,
  openDocument: (document: DownloadedDocument) => Promise<void> | void,
) {
  const cancelRef = useRef<() => void>(undefined);
  const [progress, setProgress] = useState<DownloadProgress>();
  useEffect(() => () => cancelRef.current?.(), []);

  async function runDownload() {
    const controller = new AbortController();
    // The stall timeout aborts the controller too, and is an error that the user must see.
    let isCancelled = false;
    cancelRef.current = () => {
      isCancelled = true;
      controller.abort();
    };
    setProgress({ receivedBytes: 0 });
    try {
      const document = await downloadDocument(request, controller, (receivedBytes, totalBytes) =>
        setProgress({ receivedBytes, totalBytes }),
      );
      return isCancelled ? undefined : document;
    } catch (error) {
      if (!isCancelled) {
        throw error;
      }
    } finally {
      setProgress(undefined);
    }
  }

  const { run, errorMessage } = useAsyncAction(async () => {
    const document = await runDownload();
    if (document) {
      await openDocument(document);
    }
  });
  return {
    startDownload: run,
    cancelDownload: () => cancelRef.current?.(),
    progress,
    errorMessage,
  };
}
