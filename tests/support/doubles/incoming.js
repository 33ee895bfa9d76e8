// How each system hands a link or a share to the app, with expo-sharing's native module.
// It follows the libraries' sources and plugins/withFreshIntents.js, and runs none of them.
import { Platform } from "react-native";
import appConfig from "../../../app.json";

const SHARE_ACTION = "cooldown://expo-sharing";
const hasFreshIntents = appConfig.expo.plugins.includes(
  "./plugins/withFreshIntents",
);

/** `link` is what the app reads at its start. `card` is the intent behind Android's card in Recents. */
export const incoming = {
  reset: () =>
    Object.assign(incoming, {
      link: null,
      card: null,
      payloads: [],
      hasAppGroup: true,
    }),
};

const toPayload = (part) =>
  part.file
    ? { shareType: "image", value: part.file }
    : { shareType: /^https?:\S+$/.test(part) ? "url" : "text", value: part };

// iOS gives a payload for each part, and Android only the share's text.
const payloadsOf = (parts) =>
  (Platform.OS === "ios"
    ? parts
    : [parts.filter(({ file }) => !file).join(" ")].filter(Boolean)
  ).map(toPayload);

/** Gives an intent, `{ link }` or `{ parts }`, to the libraries, and returns the link that they announce. */
export const deliver = ({ link = null, parts }) => {
  if (parts) incoming.payloads = payloadsOf(parts);
  incoming.link = parts ? SHARE_ACTION : link;
  return incoming.link;
};

const startAndroid = (intent) => {
  const { card } = incoming;
  incoming.payloads = [];
  incoming.card ??= intent;
  if (!card) return deliver(intent ?? {});

  // onCreate gets the card's old intent, and onNewIntent the new one, whose announcement no one hears.
  const oldLink = deliver(hasFreshIntents ? {} : card);
  deliver(intent ?? {});
  incoming.link = hasFreshIntents ? (intent?.link ?? null) : oldLink;
};

/** Starts a new process for an intent, or with none for a tap on the app's card. */
export const startProcess = (intent) =>
  Platform.OS === "ios" ? deliver(intent ?? {}) : startAndroid(intent);

export const sharingModule = {
  shareAsync: async () => {},
  getSharedPayloads: () => {
    if (!incoming.hasAppGroup) throw new Error("No app group id");
    return incoming.payloads;
  },
  clearSharedPayloads: () => {
    incoming.payloads = [];
  },
};
