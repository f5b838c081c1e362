import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';
import { configureApp } from './src/configureApp';
import { nativeServices } from './src/services/native';

const apiUrl = z
  .url({
    protocol: /^https?$/,
    error: "EXPO_PUBLIC_API_URL must be the server's http(s) URL",
  })
  .parse(process.env.EXPO_PUBLIC_API_URL);

configureApp({ apiUrl, services: nativeServices });
registerRootComponent(App);
