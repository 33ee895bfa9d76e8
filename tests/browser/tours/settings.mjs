import { plainExport } from "../../support/exportFile.js";
import { pickExport } from "../support/files.mjs";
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

  await app.text(/on this device only/).scrollIntoViewIfNeeded();
  await stop("settings-data");
  await pickExport(app, JSON.stringify(plainExport()).slice(0, 200));
  await app.text(/cut short/).waitFor();
  await stop("settings-bad-file");
  await app.button("Close").click();
  await pickExport(app, JSON.stringify(plainExport()));
  await app.button("Replace my data").waitFor();
  await stop("settings-restore");
  await app.button("Cancel").click();

  await app.button("Delete all data").click();
  await stop("settings-delete-all");
};
