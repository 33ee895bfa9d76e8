import { SHOPPER } from "../support/tour.mjs";

export default async (app, stop) => {
  await app.seed(SHOPPER);
  await app.visit("/Settings");
  await stop("settings");

  await app.button("Add category").click();
  await app.field("Name").fill("clothing");
  await app.button("Save").click();
  await stop("settings-category");
  await app.field("Name").fill("Hochleistungskopfhörerverstärker & cable");
  await app.button("Save").click();
  await app.button(/^Hochleistung/).click();
  await stop("settings-category-menu");
  await app.button("Delete").click();
  await stop("settings-category-delete");
  await app.button("Cancel").click();

  await app.button("Quiet hours").click();
  await stop("settings-quiet-hours");
};
