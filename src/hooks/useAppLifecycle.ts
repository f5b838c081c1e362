import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { sendApiRequest } from '../lib/httpClient';
import { flushOfflineQueue } from '../offline/offlineQueue';
import { saveQueryCache } from '../offline/persistedQueries';
import { getServices } from '../services/registry';
import { useConnectionStatus, useConnectionStore } from '../store/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 5000;

function updateConnection(isConnected: boolean): void {
  if (isConnected !== useConnectionStore.getState().isConnected) {
    useConnectionStore.setState({ isConnected, isServerReachable: true });
  }
  onlineManager.setOnline(isConnected);
  flushOfflineQueue();
}

function updateAppState(state: AppStateStatus): void {
  focusManager.setFocused(state === 'active');
  // Also on the way to the background, where timers stop and the system may end the process.
  flushOfflineQueue();
  if (state !== 'active') {
    void saveQueryCache();
  }
}

function resumeRequests(): void {
  focusManager.onFocus();
  flushOfflineQueue();
}

/** Refreshes data and flushes the offline queue when the connection or the foreground returns. */
export function useAppLifecycle(userId: string | undefined): void {
  const connectionStatus = useConnectionStatus();

  // A subscription reports the current state first, which flushes the queue of a new session.
  useEffect(() => getServices().subscribeToConnection(updateConnection), [userId]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', updateAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (connectionStatus !== 'unreachable') {
      return;
    }
    // The response interceptor records the outcome. An answer repeats the requests that failed.
    const checkHealth = () => sendApiRequest('get', '/health', {}).then(resumeRequests, () => {});
    const interval = setInterval(() => void checkHealth(), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [connectionStatus]);
}
