import NetInfo from "@react-native-community/netinfo";

// By default netinfo polls a third-party address, and this app contacts only shops and the store.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the device knows that it has no connection. */
export const isOffline = async () =>
  (await NetInfo.refresh()).isConnected === false;

/** Calls `listener` each time a lost connection returns. Gives a function to stop. */
export const onReconnect = (listener) => {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    const isBack = wasOffline && isConnected !== false;
    wasOffline = isConnected === false;
    if (isBack) listener();
  });
};
