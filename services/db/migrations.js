import { seedDefaults } from "./defaults";
import { toFormat2 } from "./format2";
import OpenError from "./OpenError";
import { FIRST_SCHEMA } from "./schema";
import { inTransaction } from "./transaction";

/** Append only. Each is SQL or a function of the database, whose `user_version` counts those that it has had. */
export const MIGRATIONS = [FIRST_SCHEMA, toFormat2];

// No release will get this far, so a higher one is damage.
const MAX_VERSION = 255;

export const readVersion = async (db) =>
  (await db.getFirstAsync("PRAGMA user_version")).user_version;

export const runSteps = async (db, steps) => {
  for (const step of steps)
    await (typeof step === "string" ? db.execAsync(step) : step(db));
};

/** All pending steps share a transaction, so a failure leaves the file as it was. */
export const migrate = async (db, beforeChange) => {
  const version = await readVersion(db);
  if (version < 0 || version > MAX_VERSION) throw new OpenError("damaged");
  if (version > MIGRATIONS.length) throw new OpenError("newer");
  if (version === MIGRATIONS.length) return;

  if (version > 0) await beforeChange();
  await inTransaction(db, async () => {
    await runSteps(db, MIGRATIONS.slice(version));
    await seedDefaults(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
