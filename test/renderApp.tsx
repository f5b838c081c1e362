import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { issueAccessToken } from '../dev/fakeServer/handlers/accounts';
import { App } from '../src/App';
import type { Schema } from '../src/lib/apiContract';
import { activateSession } from '../src/store/sessionStore';
import { clearAppMemory } from './appMemory';

interface Options {
  /** Starts signed in as this user. */
  user?: Schema<'User'>;
  /** A deep link without its scheme: "project-home?projectId=…". */
  link?: string;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app against the fake server. */
export async function renderApp({ user, link }: Options = {}): Promise<void> {
  if (user) {
    await activateSession({ user, accessToken: issueAccessToken(user) });
    clearAppMemory();
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `consorta://${link}` : null);
  render(<App />);
  await advanceTime(0);
}

/** Delivers a deep link to the running app. */
export async function receiveLink(link: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  act(() => listener?.({ url: `consorta://${link}` }));
  await advanceTime(0);
}

/** Ends the app's process and starts it again from what it stored. */
export async function restartApp(link?: string): Promise<void> {
  await screen.unmountAsync();
  clearAppMemory();
  jest.clearAllTimers();
  await renderApp({ link });
}
