import { create } from 'zustand';
import { getErrorMessage } from '../lib/apiError';
import { getServices } from '../services/registry';

interface SnackbarMessage {
  id: string;
  text: string;
  tone: 'success' | 'danger';
}

export const useSnackbarStore = create<{ message?: SnackbarMessage }>(() => ({}));

function showSnackbar(text: string, tone: SnackbarMessage['tone']): void {
  useSnackbarStore.setState({ message: { id: getServices().createId(), text, tone } });
}

export function showSuccess(text: string): void {
  showSnackbar(text, 'success');
  getServices().playSuccessHaptic();
}

/** For actions that have no form or sheet to show the error in. */
export function showFailure(error: unknown): void {
  showSnackbar(getErrorMessage(error), 'danger');
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: undefined });
}
