import { serveShop } from "../support/shop.mjs";
import { LONG_NAME, SHOPPER } from "../support/tour.mjs";

export default async (app, stop) => {
  const shop = await serveShop();
  const share = (fields) => app.visit(`/share?${new URLSearchParams(fields)}`);
  try {
    await share({ url: `${shop.origin}/open` });
    await app.page.locator("img[src^='blob:']").waitFor();
    await stop("share");

    await app.seed([...SHOPPER, {}]);
    await share({ text: `${LONG_NAME} ${shop.origin}/mill` });
    await app.text("Couldn't read details").waitFor();
    await stop("share-full");
  } finally {
    shop.close();
  }
};
