import { SHOPPER } from "../support/tour.mjs";

// Text that only some answers bring out is seen only if a tour gives those answers.
const ALL_DOUBTS = {
  id: "doubted",
  title: "Doubted boots",
  state: "ready",
  score: 0,
  firstScore: 100,
  answers: {
    usage: "rarely",
    ownAlternative: true,
    affordable: false,
    fullPriceStillWant: false,
  },
};

export default async (app, stop) => {
  await app.seed([...SHOPPER, ALL_DOUBTS]);
  await app.visit("/screens/Decide?id=doubted");
  await stop("shell-unaffordable-decide");
  await app.visit("/screens/ItemDetail?id=doubted");
  await stop("shell-unaffordable-item");

  await app.visit("/Settings");
  await app.button("Add category").click();
  await app.field("Name").fill("Gifts");
  await stop("shell-dialog");
  await app.page.keyboard.press("Escape");
  await stop("shell-dialog-discard");
};
