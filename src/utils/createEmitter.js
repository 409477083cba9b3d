/** A set of listeners for one event. `subscribe` returns the unsubscribe function. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => listeners.forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
};
