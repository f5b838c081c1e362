import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';

/** The editor's rows of controls need more width than a list row. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowEditor(): boolean {
  return useIsNarrowWindow(MIN_REGULAR_WIDTH);
}
