import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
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
      <Portal.Host>{children}</Portal.Host>
    </CurrentUserContext>
  );
}
