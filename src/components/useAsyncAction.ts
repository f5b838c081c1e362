import { useCallback, useRef, useState } from 'react';
import { getErrorMessage } from '../lib/apiError';

/** Runs `action` once at a time, so that a double tap is ignored, and keeps its error message. */
export function useAsyncAction(action: () => Promise<unknown>) {
  // A ref, because the second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  const clearError = useCallback(() => setErrorMessage(undefined), []);
  return { run: () => void runAction(), isRunning, errorMessage, clearError };
}
