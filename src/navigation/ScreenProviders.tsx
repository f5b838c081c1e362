import { useDeferredValue, useState, type ReactNode } from 'react';
import { AppErrorBoundary } from '../components/AppErrorBoundary';
import { IsContentMountedContext } from '../components/screen/Screen';
import { SheetHost } from '../components/sheets/SheetHost';
import { CurrentUserContext } from '../hooks/session';
import { useSessionStore } from '../store/sessionStore';

type Props = {
  children: ReactNode;
};

/** Gives each screen its user, its error boundary and its layer for bottom sheets, and defers its content. */
export function ScreenProviders({ children }: Props) {
  const user = useSessionStore((state) => state.session?.user);
  // After sign-out a screen renders once more, while it leaves, and still needs its user.
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) {
    setLastUser(user);
  }

  const isContentMounted = useDeferredValue(true, false);

  return (
    <CurrentUserContext value={lastUser}>
      <SheetHost>
        <IsContentMountedContext value={isContentMounted}>
          <AppErrorBoundary>{children}</AppErrorBoundary>
        </IsContentMountedContext>
      </SheetHost>
    </CurrentUserContext>
  );
}
