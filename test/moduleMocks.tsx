import type { ReactNode } from 'react';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// The real sheet waits for native layout events before it shows its content.
jest.mock('@gorhom/bottom-sheet', () => {
  const { ScrollView, TextInput } =
    jest.requireActual<typeof import('react-native')>('react-native');
  return {
    __esModule: true,
    default: ({ children }: { children: ReactNode }) => children,
    BottomSheetScrollView: ScrollView,
    BottomSheetTextInput: TextInput,
  };
});

// FlashList renders only the rows that fit the sizes that it measures.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 900 });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
  };
});

// Fonts are not loaded in tests.
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// It calls its native module when it is imported.
jest.mock('react-native-pdf', () => jest.fn(() => null));
