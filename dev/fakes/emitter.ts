import type {Unsubscribe} from '../../src/services/device';

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  hasListeners(): boolean;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    hasListeners: () => listeners.size > 0,
  };
}
