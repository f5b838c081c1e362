import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { configureApp } from '../../src/configureApp';
import { DEV_PORTS } from '../ports';
import { browserServices } from './browserServices';
import { API_URL_STORAGE_KEY } from './storageKeys';

configureApp({
  // The end-to-end tests run their own server, and store its address before the page loads.
  apiUrl:
    localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${DEV_PORTS.api}`,
  services: browserServices,
});
registerRootComponent(App);
