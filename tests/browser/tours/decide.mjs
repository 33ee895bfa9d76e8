import { LONG_NAME, SHOPPER } from "../support/tour.mjs";

export default async (app, stop) => {
  await app.seed([
    ...SHOPPER,
    { title: LONG_NAME, state: "ready", priceMinor: null },
  ]);

  await app.visit("/screens/WorthIt?id=trainers");
  await stop("worth-it-usage");
  await app.radio("Weekly").click();
  await app.text("2 of 4").waitFor();
  await stop("worth-it-owned");
  for (const answer of ["Yes", "Yes", "No"]) await app.radio(answer).click();
  await app.button("Done").waitFor();
  await stop("worth-it-result");

  await app.visit("/screens/Decide?id=trainers");
  await stop("decide");
  await app.button("Wait longer").click();
  await stop("decide-wait-longer");
  await app.button("Cancel").click();
  await app.button("Skip it").click();
  await stop("decide-skipped");
  await app.button("Next item").click();
  await stop("decide-long");
  await app.button("Add a price").click();
  await stop("decide-price");
  await app.field("Price").fill("120");
  await app.button("Save").click();
  await app.button("Buy it").click();
  await stop("decide-recap");
  await app.button("Done").click();
  await stop("stash-undo");

  await app.visit("/screens/Decide?id=gone");
  await stop("decide-deleted");
};
