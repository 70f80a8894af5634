import { createContext, use } from 'react';

/** Provides `{ services, store, timeStore }`, which never change after start-up. */
export const AppContext = createContext(null);

export function useServices() {
  return use(AppContext).services;
}

export function useAppStore() {
  return use(AppContext).store;
}

export function useTimeStore() {
  return use(AppContext).timeStore;
}
