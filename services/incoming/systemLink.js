import { clearInitialURL } from "expo-linking";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { toShareRoute } from "../../utils/shareLink";

const SHARE_ACTION = /^cooldown:\/{2,3}expo-sharing\b/;
const SHARE_LINK = /^cooldown:\/{2,3}(?=share\b)/;
// The value of any other payload, such as a picture, is a file's path.
const WORDS = ["text", "url"];

/** What another app has shared and the app has not yet seen, or "". */
const takeSharedText = () => {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length > 0) clearSharedPayloads();
    return payloads
      .filter(({ shareType }) => WORDS.includes(shareType))
      .map(({ value }) => value)
      .join("\n");
  } catch {
    // Expo Go on iOS has no app group to read.
    return "";
  }
};

/** The route for a link from the system. `initial` is true when the app starts with it. */
export const routeOfSystemLink = ({ path, initial }) => {
  // iOS may drop the app's scene and connect a new one, which would open this link again.
  clearInitialURL();

  // A share that brings a killed Android app back comes with no link of its own.
  const isShareAction = SHARE_ACTION.test(path);
  const text = (initial || isShareAction) && takeSharedText();
  if (text) return `/${toShareRoute({ text })}`;

  // expo-router decodes the query of a `cooldown:` link without encoding it
  // again, which cuts a shop's link at its first "&". It leaves a path alone.
  return isShareAction ? "/" : path.replace(SHARE_LINK, "/");
};
