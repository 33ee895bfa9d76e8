import { plainExport } from "../../support/exportFile.js";
import { passADay, pickExport, zeroPage } from "../support/files.mjs";
import { NOW, SHOPPER } from "../support/tour.mjs";

export default async (app, stop) => {
  await app.seed(SHOPPER);
  await passADay(app, NOW);
  await app.visit("/Settings");
  await app.text(/not in its cloud backup/).scrollIntoViewIfNeeded();
  await stop("data-settings");

  await pickExport(app, JSON.stringify(plainExport()).slice(0, 200));
  await app.text(/cut short/).waitFor();
  await stop("data-bad-file");
  await app.button("Close").click();
  await app.button("Delete all data").click();
  await stop("data-delete-all");
  await app.button("Cancel").click();

  await pickExport(app, JSON.stringify(plainExport()));
  await app.button("Replace my data").waitFor();
  await stop("data-restore");
  await app.button("Cancel").click();
  await app.button("Snapshots").click();
  await app.text("Daily").waitFor();
  await stop("data-snapshots");

  await zeroPage(app, "items");
  await app.visit();
  await app.text("Your data is damaged").waitFor();
  await stop("data-recovery");
  await app.button("Start again").click();
  await stop("data-start-again");
};
