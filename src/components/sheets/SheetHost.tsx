import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Hides the screen from screen readers while the calling sheet is mounted. */
export function useHideScreenUnderSheet(): void {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

type Props = {
  children: ReactNode;
};

/** Draws a screen's bottom sheets above it. */
export function SheetHost({ children }: Props) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          // Not flattened, so that a zIndex inside the screen cannot rise above a sheet.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screen}
        >
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
