import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { BackHandler, Platform, Share } from 'react-native';
import type { Services } from '../types';
import { nativeFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfView } from './NativePdfView';
import { secureTokenStore } from './tokenStore';

// By default NetInfo probes a Google address on iOS. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeServices: Services = {
  appInfo: {
    version: Constants.expoConfig?.version ?? 'unknown',
    platform: Platform.OS === 'ios' ? `iOS ${Platform.Version}` : `Android API ${Platform.Version}`,
  },
  tokenStore: secureTokenStore,
  filePicker: nativeFilePicker,
  fileStore: nativeFileStore,
  createId: randomUUID,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  playSuccessHaptic() {
    void impactAsync(ImpactFeedbackStyle.Light);
  },
  subscribeToConnection(listener) {
    // `isConnected` is null while the state is unknown.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  DatePicker: NativeDatePicker,
  PdfView: NativePdfView,
  SheetTextInput: BottomSheetTextInput,
};
