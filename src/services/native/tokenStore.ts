import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const TOKEN_KEY = 'consorta_access_token_v1';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (accessToken) => SecureStore.setItemAsync(TOKEN_KEY, accessToken, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
