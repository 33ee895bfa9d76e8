const listeners = new Set();

/** Set `connection.isConnected = false` to go offline. */
export const connection = { isConnected: true };

/** Changes the connection and tells the app, as the system does. */
export const setConnected = (isConnected) => {
  connection.isConnected = isConnected;
  listeners.forEach((listener) => listener({ isConnected }));
};

export default {
  // The library drops its listeners here, which the app does as each process starts.
  configure: () => listeners.clear(),
  refresh: async () => ({ ...connection }),
  addEventListener: (listener) => {
    listeners.add(listener);
    listener({ ...connection });
    return () => listeners.delete(listener);
  },
};
