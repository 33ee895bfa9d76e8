import {
  getStringAsync,
  getUrlAsync,
  hasStringAsync,
  hasUrlAsync,
} from "expo-clipboard";
import { Platform } from "react-native";

// iOS holds a copied link apart from text.
const hasUrl = async () => Platform.OS === "ios" && hasUrlAsync();

/** Whether there may be a link to paste. It reads nothing, so the system shows no notice. */
export const canPaste = async () =>
  // A browser can't tell without reading.
  Platform.OS === "web" || (await hasUrl()) || hasStringAsync();

export const readClipboard = async () =>
  (await hasUrl()) ? getUrlAsync() : getStringAsync();
