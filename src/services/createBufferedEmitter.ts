/**
 * An event emitter that holds the latest event while it has no listener, and
 * gives it to the next one. The event that launches the app precedes any screen.
 */
export function createBufferedEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  let undeliveredEvents: Event[] = [];

  function emit(event: Event): void {
    undeliveredEvents = listeners.size === 0 ? [event] : [];
    listeners.forEach(listener => listener(event));
  }

  function subscribe(listener: (event: Event) => void): () => void {
    listeners.add(listener);
    undeliveredEvents.forEach(emit);
    return () => {
      listeners.delete(listener);
    };
  }

  return { emit, subscribe };
}
