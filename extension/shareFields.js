const listed = (prices) =>
  prices
    .map(({ priceMinor, currency }) => `${priceMinor}:${currency ?? ""}`)
    .join() || null;

/** A product as the parameters of a share link. */
export const toShareFields = ({
  url,
  title,
  priceMinor,
  currency,
  imageUrl,
  category,
  otherPrices,
}) => ({
  url,
  title,
  // Minor units mean nothing without their currency, so such a price goes as a plain figure.
  ...(currency || !priceMinor
    ? { priceMinor, currency }
    : { price: (priceMinor / 100).toFixed(2) }),
  otherPrices: listed(otherPrices),
  category,
  image: imageUrl,
});
