export function createNetwork() {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener(navigator.onLine));
  window.addEventListener('online', notifyListeners);
  window.addEventListener('offline', notifyListeners);

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(navigator.onLine);
      return () => {
        listeners.delete(listener);
      };
    },
    refresh: async () => notifyListeners(),
  };
}
