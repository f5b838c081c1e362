import { create } from 'zustand';

/** `progress` runs from 0 to 1. */
type UploadState = { status: 'uploading'; progress: number } | { status: 'failed' };

/** By file ID. A file that waits, or that has been uploaded, has no state. */
const useUploadStore = create<Record<string, UploadState | undefined>>(() => ({}));

export function setUploadState(fileId: string, state: UploadState | undefined): void {
  useUploadStore.setState({ [fileId]: state });
}

export function useUploadState(fileId: string): UploadState | undefined {
  return useUploadStore((states) => states[fileId]);
}
