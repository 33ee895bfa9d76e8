// Opens the app as the system does. Tests that use it mock "expo-sharing".
import { act } from "@testing-library/react-native";
import { getSharedPayloads } from "expo-sharing";
import { Linking } from "react-native";
import { launch, wait } from "./app";

const SHARE_ACTION = "cooldown://expo-sharing";

const expoLinking = jest.requireMock("expo-linking");
const listen = jest.spyOn(expoLinking, "addEventListener");

const offer = (texts) =>
  getSharedPayloads.mockReturnValueOnce(
    texts.map((value) => ({ value, shareType: "text" })),
  );

/** The router asks expo-linking for the first link on iOS, and React Native on Android. */
export const launchByLink = (link) => {
  jest.spyOn(expoLinking, "getLinkingURL").mockReturnValue(link);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
  return launch(null);
};

export const shareToClosedApp = (...texts) => {
  offer(texts);
  return launchByLink(SHARE_ACTION);
};

export const shareToOpenApp = async (...texts) => {
  offer(texts);
  const [, listener] = listen.mock.lastCall;
  await act(() => listener({ url: SHARE_ACTION }));
  await wait();
};
