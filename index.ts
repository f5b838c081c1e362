import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';
import { configureApp } from './src/configureApp';
import { nativeServices } from './src/services/native';

const apiUrl = z
  .url({
    protocol: __DEV__ ? /^https?$/ : /^https$/,
    error: "EXPO_PUBLIC_API_URL must be the server's URL, with https in a release build",
  })
  .parse(process.env.EXPO_PUBLIC_API_URL);

configureApp({ apiUrl, services: nativeServices });
registerRootComponent(App);
