import { PortalProvider } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrentUserContext } from '../hooks/session';
import { useSessionStore } from '../store/sessionStore';

type Props = {
  children: ReactNode;
};

/** Gives each screen its user, and its own layer for bottom sheets. */
export function ScreenProviders({ children }: Props) {
  const user = useSessionStore((state) => state.session?.user);
  // After sign-out a screen renders once more, while it leaves, and still needs its user.
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) {
    setLastUser(user);
  }

  return (
    <CurrentUserContext value={lastUser}>
      <PortalProvider>
        {/* Not flattened, so that a zIndex inside the screen cannot rise above a sheet. */}
        <View collapsable={false} style={styles.screen}>
          {children}
        </View>
      </PortalProvider>
    </CurrentUserContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
