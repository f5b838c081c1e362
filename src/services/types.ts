import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { FileServices } from './fileTypes';

type Unsubscribe = () => void;

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(accessToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DatePickerProps {
  /** Calendar dates: "2026-03-01". */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** The device capabilities that the app uses. The entry point supplies them. */
export interface Services extends FileServices {
  appInfo: { version: string; platform: string };
  tokenStore: TokenStore;
  createId(): string;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playSuccessHaptic(): void;
  /** Calls `listener` with the current state, and again on each change. */
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  /** While subscribed, Android's back button calls `listener` instead of navigating. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
  /** Opens when it mounts. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
