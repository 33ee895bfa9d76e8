import { plainExport } from "../../support/exportFile.js";
import { makeHistory } from "../../support/seed.js";
import { passADay, pickExport, zeroPage } from "../support/files.mjs";
import { NOW } from "../support/tour.mjs";

export default async (app, stop) => {
  // Nothing happened last week, so its card leaves room for the backup's.
  await app.seed([{}, ...makeHistory(30, NOW - 30 * 86_400_000)]);
  await passADay(app, NOW);
  await app.button("Back up everything").waitFor();
  await stop("data-card");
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
