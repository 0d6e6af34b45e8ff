import { createContext, useContext, type Provider } from 'react';

/** A provider and its hook, for something that the app's root supplies. */
export function createServiceContext<T>(name: string): [Provider<T | null>, () => T] {
  const Context = createContext<T | null>(null);
  function useService(): T {
    const service = useContext(Context);
    if (service === null) throw new Error(`No ${name} is provided above this component`);
    return service;
  }
  return [Context.Provider, useService];
}
