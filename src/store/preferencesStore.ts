import { z } from 'zod';
import { create } from 'zustand';
import { getStorageKey, readStoredValue, writeStoredValue } from '../lib/storage';

const STORAGE_KEY = getStorageKey('preferences', 1);

const preferencesSchema = z.object({ appearance: z.enum(['system', 'light', 'dark']) });
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = create<Preferences>(() => ({ appearance: 'system' }));

export async function restorePreferences(): Promise<void> {
  const preferences = await readStoredValue(STORAGE_KEY, preferencesSchema);
  usePreferencesStore.setState(preferences ?? usePreferencesStore.getInitialState());
}

export function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferencesStore.setState(changes);
  return writeStoredValue(STORAGE_KEY, usePreferencesStore.getState());
}
