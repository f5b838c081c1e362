import { OfflineQueueScreen } from './OfflineQueueScreen';

export const offlineScreens = {
  OfflineQueue: OfflineQueueScreen,
};
