// A value that the console, the handset and the browser parts all follow.

import { useSyncExternalStore } from 'react';

interface Cell<T> {
  get(): T;
  set(value: T): void;
  watch(listener: () => void): () => void;
}

export function cell<T>(value: T): Cell<T> {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useCell<T>({ watch, get }: Cell<T>): T {
  return useSyncExternalStore(watch, get);
}
