import { serveShop } from "../support/shop.mjs";
import { LONG_NAME, NOW, SHOPPER } from "../support/tour.mjs";

export default async (app, stop) => {
  const shop = await serveShop();
  const share = (fields) => app.visit(`/share?${new URLSearchParams(fields)}`);
  try {
    await app.page.clock.setSystemTime(NOW + 11 * 3_600_000);
    await share({ url: `${shop.origin}/headphones` });
    await app.button("Category: Electronics").waitFor();
    await stop("share");
    await app.button("Category: Electronics").click();
    await stop("share-category");
    await app.button("Cancel").click();
    await app.button("More details").click();
    await stop("share-more");

    const url = `${shop.origin}/doubtful`;
    const sourceKey = `${new URL(url).host}/doubtful?`;
    await app.seed([
      ...SHOPPER,
      { state: "skipped", sourceUrl: url, sourceKey },
    ]);
    await app.visit("/screens/ItemForm");
    await app.field("Link").fill(url);
    await app.radio("$349.00").click();
    await stop("form-prices");
    await app.button("Save").click();
    await stop("form-duplicate");
    await app.button("Same thing").click();
    await app.button("Not now").waitFor();

    await share({ text: `${LONG_NAME} ${shop.origin}/mill` });
    await app.text("Couldn't read details").waitFor();
    await stop("share-full");
    await app.button("Save").click();
    await stop("share-kept");

    await app.visit("/screens/ItemForm?id=overshirt");
    await app.radio("1 day").click();
    await stop("form-edit");
  } finally {
    shop.close();
  }
};
