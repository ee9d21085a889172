export function createFakeNetwork(online = true) {
  const listeners: ((online: boolean) => void)[] = [];
  return {
    isOnline: async () => online,
    onChange: (listener: (online: boolean) => void) => void listeners.push(listener),
    setOnline(next: boolean) {
      online = next;
      for (const listener of listeners) listener(next);
    },
  };
}
