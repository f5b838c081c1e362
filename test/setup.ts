import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { fakeServerAdapter } from '../dev/fakeServer/axiosAdapter';
import { fakeServer } from '../dev/fakeServer/fakeServer';
import { configureApp } from '../src/configureApp';
import { httpClient } from '../src/lib/httpClient';
import { clearAppMemory } from './appMemory';
import { fakeServices, resetFakeServices } from './fakeServices';

const TEST_TIME = new Date(2026, 9, 12, 9);

// `findBy…` and `waitFor` advance the fake clock, so this is simulated time.
configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notify) => act(notify));

httpClient.defaults.adapter = fakeServerAdapter;
configureApp({ apiUrl: 'https://consorta.example', services: fakeServices });

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_TIME });
});

afterEach(async () => {
  await cleanupAsync();
  clearAppMemory();
  jest.clearAllTimers();
  jest.clearAllMocks();
  fakeServer.reset();
  resetFakeServices();
  await AsyncStorage.clear();
});
