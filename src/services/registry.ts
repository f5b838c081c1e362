import type { Services } from './types';

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) {
    throw new Error('getServices() was called before configureApp()');
  }
  return registeredServices;
}
