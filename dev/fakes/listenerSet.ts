export interface ListenerSet<Value> {
  /** Returns a function that removes `listener`. */
  addListener: (listener: (value: Value) => void) => () => void;
  notifyListeners: (value: Value) => void;
}

export function createListenerSet<Value>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(value) {
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
