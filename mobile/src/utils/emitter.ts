export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit: (event: Event) => void;
  listen: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
