import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { fakeServer } from '../dev/fakeServer/fakeServer';
import type { DatePickerProps, Services } from '../src/services/types';
import { fakeFileServices, resetFakeFileServices } from './fakeFileServices';

let storedToken: string | null = null;
let isConnected = true;
const connectionListeners = new Set<(isConnected: boolean) => void>();
export const backButtonListeners = new Set<() => void>();

function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Chosen date" value={value} onChangeText={onSelect} />;
}

export const fakeServices: Services = {
  ...fakeFileServices,
  appInfo: { version: '1.2.3', platform: 'Test' },
  tokenStore: {
    readToken: async () => storedToken,
    async writeToken(accessToken) {
      storedToken = accessToken;
    },
    async deleteToken() {
      storedToken = null;
    },
  },
  createId: randomUUID,
  copyText: jest.fn(async () => {}),
  shareText: jest.fn(async () => {}),
  playSuccessHaptic: jest.fn(),
  subscribeToConnection(listener) {
    connectionListeners.add(listener);
    listener(isConnected);
    return () => connectionListeners.delete(listener);
  },
  subscribeToBackButton(listener) {
    backButtonListeners.add(listener);
    return () => backButtonListeners.delete(listener);
  },
  DatePicker: FakeDatePicker,
  SheetTextInput: TextInput,
};

/** Turns the phone's network on or off. */
export function setConnection(hasConnection: boolean): void {
  isConnected = hasConnection;
  fakeServer.isReachable = hasConnection;
  act(() => connectionListeners.forEach((listener) => listener(hasConnection)));
}

export function resetFakeServices(): void {
  storedToken = null;
  isConnected = true;
  resetFakeFileServices();
}
