export type Unsubscribe = () => void;

export interface Signal<Value = void> {
  on(listener: (value: Value) => unknown): Unsubscribe;
  /** Calls every listener, and rejects if any of them fails. */
  emit(value: Value): Promise<void>;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(value) {
      await Promise.all([...listeners].map(async (listener) => listener(value)));
    },
  };
}
