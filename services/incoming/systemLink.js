import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { toShareRoute } from "../../utils/shareLink";

const SHARE_ACTION = /^cooldown:\/{2,3}expo-sharing\b/;
const SHARE_LINK = /^cooldown:\/{2,3}(?=share\b)/;

/** The route for a link that the system opened the app with. */
export const routeOfSystemLink = (link) => {
  // expo-router decodes the query of a `cooldown:` link without encoding it
  // again, which cuts a shop's link at its first "&". It leaves a path alone.
  if (!SHARE_ACTION.test(link)) return link.replace(SHARE_LINK, "/");

  const payloads = getSharedPayloads();
  clearSharedPayloads();
  // Android repeats the link when the app is reopened from Recents.
  if (payloads.length === 0) return "/";
  return `/${toShareRoute({ text: payloads.map(({ value }) => value).join("\n") })}`;
};
