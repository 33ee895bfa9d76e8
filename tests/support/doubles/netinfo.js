/** Set `connection.isConnected = false` to go offline. */
export const connection = { isConnected: true };

export default {
  configure: () => {},
  refresh: async () => ({ ...connection }),
};
