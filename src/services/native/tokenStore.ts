import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const KEYCHAIN_ITEM_NAME = 'consorta_access_token_v1';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(KEYCHAIN_ITEM_NAME, OPTIONS),
  writeToken: (accessToken) => SecureStore.setItemAsync(KEYCHAIN_ITEM_NAME, accessToken, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEYCHAIN_ITEM_NAME, OPTIONS),
};
