import { seedDefaults } from "./defaults";
import { toFormat2 } from "./format2";
import OpenError from "./OpenError";
import { FIRST_SCHEMA } from "./schema";
import { inTransaction } from "./transaction";

/** Append only. Each is SQL or a function of the database, whose `user_version` counts those that it has had. */
export const MIGRATIONS = [FIRST_SCHEMA, toFormat2];

/** All pending steps share a transaction, so a failure leaves the file as it was. */
export const migrate = async (db) => {
  const { user_version: version } = await db.getFirstAsync(
    "PRAGMA user_version",
  );
  if (version > MIGRATIONS.length) throw new OpenError("newer");
  if (version === MIGRATIONS.length) return;

  await inTransaction(db, async () => {
    for (const step of MIGRATIONS.slice(version)) {
      await (typeof step === "string" ? db.execAsync(step) : step(db));
    }
    await seedDefaults(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
