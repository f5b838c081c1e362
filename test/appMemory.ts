import { closeAccountData } from '../src/offline/accountData';
import { useConnectionStore } from '../src/store/connectionStore';
import { clearPendingLink } from '../src/store/pendingLinkStore';
import { usePreferencesStore } from '../src/store/preferencesStore';
import { useSessionStore } from '../src/store/sessionStore';
import { hideSnackbar } from '../src/store/snackbarStore';

/** Forgets what the app holds in memory, as ending its process would. Storage stays. */
export function clearAppMemory(): void {
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  useConnectionStore.setState(useConnectionStore.getInitialState(), true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState(), true);
  hideSnackbar();
  clearPendingLink();
  closeAccountData();
}
