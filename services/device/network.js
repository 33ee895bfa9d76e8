import NetInfo from "@react-native-community/netinfo";

// By default netinfo polls a third-party address, and this app contacts only shops and the store.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the device knows that it has no connection. */
export const isOffline = async () =>
  (await NetInfo.refresh()).isConnected === false;
