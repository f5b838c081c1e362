import { useEffect } from 'react';
import { create } from 'zustand';
import type { PickedFile } from '../services/fileTypes';
import { getServices } from '../services/registry';
import { showFailure, showSuccess } from './snackbarStore';

/** The form that asked for these photos is gone, so the next attachment sheet offers them. */
export const useRecoveredPhotoStore = create<{ photos: PickedFile[] }>(() => ({ photos: [] }));

export function clearRecoveredPhotos(): void {
  useRecoveredPhotoStore.setState({ photos: [] });
}

async function recoverPhotos(userId: string | undefined): Promise<void> {
  const photos = await getServices().filePicker.recoverPhotos();
  if (userId !== undefined && photos.length > 0) {
    useRecoveredPhotoStore.setState({ photos });
    showSuccess('Your photo was kept. Go back to where you were adding it.');
  }
}

/** Android can end the app while its camera is open. The photos never pass to another account. */
export function usePhotoRecovery(userId: string | undefined): void {
  useEffect(() => {
    recoverPhotos(userId).catch(showFailure);
    return clearRecoveredPhotos;
  }, [userId]);
}
