import noop from "lodash/noop";
import { read } from "../../services/db/connection";
import report from "../../services/device/report";
import { sqlite } from "./doubles/sqlite";
import { seedItems } from "./seed";

/** An onboarded database with these brief items (see `seed.js`). Returns their rows. */
export const seed = async (...items) => {
  await read(noop);
  return seedItems(sqlite.handle, items, Date.now());
};

export const rowsOf = (table) =>
  sqlite.handle.prepare(`SELECT * FROM ${table}`).all();

export const itemById = (id) => rowsOf("items").find((item) => item.id === id);

/** The messages of the failures that the app has reported, which then no longer fail the test. */
export const takeReports = () =>
  report.mock.calls.splice(0).map(([error]) => error.message);
