import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { sendRequest } from '../lib/httpClient';
import { getServices } from '../services/registry';
import { useConnectionStatus, useConnectionStore } from '../store/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 5000;

function updateConnection(isConnected: boolean): void {
  if (isConnected !== useConnectionStore.getState().isConnected) {
    useConnectionStore.setState({ isConnected, isServerReachable: true });
  }
  onlineManager.setOnline(isConnected);
}

/** Follows the connection and the foreground state, so that data refreshes when either returns. */
export function useAppLifecycle(): void {
  const connectionStatus = useConnectionStatus();

  useEffect(() => getServices().subscribeToConnection(updateConnection), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (connectionStatus !== 'unreachable') {
      return;
    }
    // The response interceptor records the outcome. An answer refreshes the queries that failed.
    const checkHealth = () =>
      sendRequest('get', '/health', {}).then(
        () => focusManager.onFocus(),
        () => {},
      );
    const interval = setInterval(() => void checkHealth(), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [connectionStatus]);
}
