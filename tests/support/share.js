// Opens the app as the system does. A shared part is text, or `{ file }` for a picture.
import { act } from "@testing-library/react-native";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking } from "react-native";
import { launch, wait } from "./app";
import {
  deliver,
  incoming,
  sharingModule,
  startProcess,
} from "./doubles/incoming";

const expoLinking = jest.requireMock("expo-linking");
const listen = jest.spyOn(expoLinking, "addEventListener");

// The router asks expo-linking for the first link on iOS, and React Native on Android.
jest
  .spyOn(expoLinking, "getLinkingURL")
  .mockImplementation(() => incoming.link);
jest
  .spyOn(Linking, "getInitialURL")
  .mockImplementation(async () => incoming.link);
jest.spyOn(expoLinking, "clearInitialURL").mockImplementation(() => {
  incoming.link = null;
});
// For tests that mock the whole of "expo-sharing".
getSharedPayloads.mockImplementation?.(sharingModule.getSharedPayloads);
clearSharedPayloads.mockImplementation?.(sharingModule.clearSharedPayloads);

const start = (intent) => {
  startProcess(intent);
  return launch(null);
};

export const launchByLink = (link) => start({ link });
export const launchByIcon = () => start({});
export const launchFromRecents = () => start(null);
export const shareToClosedApp = (...parts) => start({ parts });

export const shareToOpenApp = async (...parts) => {
  const [, listener] = listen.mock.lastCall;
  await act(() => listener({ url: deliver({ parts }) }));
  await wait();
};
