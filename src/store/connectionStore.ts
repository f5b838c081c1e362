import { create } from 'zustand';

interface ConnectionState {
  isConnected: boolean;
  /** False from a request that got no answer until the next one that does. */
  isServerReachable: boolean;
}

export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export const useConnectionStore = create<ConnectionState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

function getConnectionStatus(state: ConnectionState): ConnectionStatus {
  if (!state.isConnected) {
    return 'offline';
  }
  return state.isServerReachable ? 'online' : 'unreachable';
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnectionStore(getConnectionStatus);
}
