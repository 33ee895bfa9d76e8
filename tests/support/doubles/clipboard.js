// expo-clipboard. It is empty until a test gives `getStringAsync` and `hasStringAsync` a result.
import { Platform } from "react-native";

export const getStringAsync = jest.fn(async () => "");
export const hasStringAsync = jest.fn(async () => false);

export const hasUrlAsync = async () => {
  if (Platform.OS !== "ios") throw new Error("hasUrlAsync is not available");
  return false;
};
