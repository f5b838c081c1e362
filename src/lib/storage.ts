import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const KEY_PREFIX = 'consorta_';
const UNREADABLE_MARKER = ':unreadable:';

/** Format versions are part of the key. A new format gets a new key and migrates the old one. */
export function getStorageKey(name: string, formatVersion: number, userId?: string): string {
  const key = `${KEY_PREFIX}${name}_v${formatVersion}`;
  return userId === undefined ? key : `${key}:${userId}`;
}

/** A value that fails `schema` is set aside under another key, never erased, and reads as absent. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    await AsyncStorage.setItem(`${key}${UNREADABLE_MARKER}${Date.now()}`, text);
    await AsyncStorage.removeItem(key);
    return undefined;
  }
}

/** The keys that start with `prefix`, without those of values that were set aside. */
export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && !key.includes(UNREADABLE_MARKER));
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function deleteStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
