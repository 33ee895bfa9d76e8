import { openBrowserAsync } from "expo-web-browser";
import { toWebLink } from "../../utils/links";

/** Opens an http or https link, and nothing else. */
export const openLink = async (url) => {
  const link = toWebLink(url);
  if (link)
    await openBrowserAsync(link, {
      windowFeatures: "noopener=yes,noreferrer=yes",
    });
};
