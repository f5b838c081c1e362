import type { NavigationState, PartialState } from '@react-navigation/native';
import { create } from 'zustand';

/** The target of a deep link that arrived during sign-in or Onboarding. */
export const usePendingLinkStore = create<{ target?: PartialState<NavigationState> }>(() => ({}));

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ target: undefined });
}
