/** Something that happens, for parts of the app that must not import each other. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    /** Returns how to stop listening. */
    listen(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value: Value): void {
      listeners.forEach((listener) => listener(value));
    },
  };
}
