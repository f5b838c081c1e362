import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';
import appConfig from '../../app.json';
import type { Services } from '../../src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileServices } from './browserFileServices';
import { TOKEN_STORAGE_KEY } from './storageKeys';

export const browserServices: Services = {
  ...browserFileServices,
  appInfo: { version: appConfig.expo.version, platform: 'Browser preview' },
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    writeToken: async (accessToken) => localStorage.setItem(TOKEN_STORAGE_KEY, accessToken),
    deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  },
  createId: randomUUID,
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => navigator.clipboard.writeText(text),
  playSuccessHaptic() {},
  subscribeToConnection(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
  subscribeToBackButton(listener) {
    const subscription = new AbortController();
    addEventListener('keydown', (event) => event.key === 'Escape' && listener(), {
      signal: subscription.signal,
    });
    return () => subscription.abort();
  },
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
};
