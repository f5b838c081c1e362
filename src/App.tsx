import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppSnackbar } from './components/AppSnackbar';
import { useProfileRefresh } from './hooks/session';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { useOfflinePrefetch } from './hooks/useOfflinePrefetch';
import { queryClient } from './lib/queryClient';
import { RootNavigation } from './navigation/RootNavigation';
import { restorePreferences, usePreferencesStore } from './store/preferencesStore';
import { usePhotoRecovery } from './store/recoveredPhotoStore';
import { restoreSession, useSessionStore } from './store/sessionStore';
import { DARK_THEME, LIGHT_THEME } from './theme/theme';
import { FONT_FILES } from './theme/typography';

void preventAutoHideAsync();

function useIsDarkScheme(isSignedIn: boolean): boolean {
  const systemScheme = useColorScheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return !isSignedIn || scheme === 'dark';
}

function AppContent() {
  const userId = useSessionStore((state) => state.session?.user.id);
  const isDark = useIsDarkScheme(userId !== undefined);
  useAppLifecycle(userId);
  useProfileRefresh(userId);
  useOfflinePrefetch(userId);
  usePhotoRecovery(userId);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigation />
      <AppSnackbar />
    </ThemeProvider>
  );
}

export function App() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    // If storage fails, the app starts signed out instead of staying on the splash screen.
    void Promise.allSettled([restoreSession(), restorePreferences()]).then(() =>
      setIsStateRestored(true),
    );
  }, []);

  if (!isStateRestored || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <AppContent />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
