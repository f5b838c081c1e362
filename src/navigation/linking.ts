import { DEEP_LINK_PREFIX } from '@consorta/domain/deepLinks';
import { createNavigationContainerRef, getStateFromPath } from '@react-navigation/native';
import { onboardingScreens, signInScreens } from '../screens/auth/screens';
import { clearPendingLink, usePendingLinkStore } from '../store/pendingLinkStore';
import { useSessionStore } from '../store/sessionStore';
import { getSessionStage } from './sessionStage';

// React Navigation's "lastUnhandled" behaviour is not used. It restores a link that arrived while
// the app was running without the tabs under it, and hides an invite link from Onboarding.

export const navigationRef = createNavigationContainerRef();

function isSessionReady(): boolean {
  return getSessionStage(useSessionStore.getState().session) === 'ready';
}

const resolveLink: typeof getStateFromPath = (path, config) => {
  const state = /\w/.test(path) ? getStateFromPath(path, config) : undefined;
  if (
    !state ||
    state.routes.some(({ name }) => name in signInScreens || name in onboardingScreens)
  ) {
    return undefined;
  }
  // With empty `params`, a link without its query shows the server's refusal instead of crashing.
  const target = { ...state, routes: state.routes.map((route) => ({ params: {}, ...route })) };
  if (isSessionReady()) {
    return target;
  }
  usePendingLinkStore.setState({ target });
  return undefined;
};

export function openPendingLink(): void {
  const { target } = usePendingLinkStore.getState();
  if (target && isSessionReady()) {
    clearPendingLink();
    navigationRef.resetRoot(target);
  }
}

// A screen's link is its name in kebab case, with its parameters, all strings, in the query:
// consorta://project-home?projectId=…
export const LINKING = {
  enabled: 'auto' as const,
  prefixes: [DEEP_LINK_PREFIX],
  config: { initialRouteName: 'Tabs' },
  getStateFromPath: resolveLink,
  // Without an action the stack is reset, so an open screen never keeps another record's state.
  getActionFromState: () => undefined,
};
