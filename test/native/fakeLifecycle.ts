export function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      listener(true);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground: boolean) => listeners.forEach(listener => listener(isForeground)),
  };
}
