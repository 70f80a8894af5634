import { createContext, use } from 'react';

/** Provides the services and the stores that `createAppContext` builds. It never changes after start-up. */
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

/** Open system UI through its `runPrompt`, so that returning from it does not lock the app. */
export function useSystemPrompts() {
  return use(AppContext).systemPrompts;
}
