import { seedShopper } from "../support/deciding.mjs";
import { LONG_NAME, NOW } from "../support/tour.mjs";

export default async (app, stop) => {
  await seedShopper(app, NOW, [
    { title: LONG_NAME, state: "ready", priceMinor: null },
    {
      id: "early",
      title: "Espresso grinder",
      priceMinor: 32900,
      priceUnseen: 1,
      reflectionNote: "The hand grinder takes four minutes.",
    },
  ]);

  await app.visit("/screens/Decide?id=headphones");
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
  await app.field("Price").fill("320");
  await app.button("Save").click();
  await app.button("Skip it").click();
  await stop("decide-recap");
  await app.button("Set a new goal").click();
  await stop("goal-dialog");
  await app.button("Cancel").click();

  await app.visit("/screens/Decide?id=early");
  await stop("decide-early");
  await app.button("Buy it").click();
  await stop("decide-sleep");
  await app.button("Buy it now").click();
  await stop("decide-bought");
  await app.button("Done").click();
  await stop("stash-undo");

  await app.visit("/screens/Decide?id=coat");
  await app.button("Bought it after all").click();
  await stop("decide-bought-later");

  await app.visit("/screens/Decide?id=gone");
  await stop("decide-deleted");
};
