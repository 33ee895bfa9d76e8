import { currentContext } from "../sync/context";
import { read, transact } from "../db/connection";
import report from "../device/report";
import { syncEffects, syncScreens } from "../sync";
import { readWatched } from "../sync/live";

const commandThen =
  (show) =>
  (write) =>
  async (...args) => {
    const result = await transact((db) => write(db, currentContext(), ...args));
    await show().catch(report);
    return result;
  };

/**
 * The one write path. `write(db, { now, pro }, ...args)` checks its rule and writes, in one
 * transaction. The command settles once the screens show the result, and rejects only when
 * nothing was written.
 */
const command = commandThen(() => syncScreens().then(() => void syncEffects()));

/** For a write that no total, reminder or widget depends on, such as each keystroke of a note. */
export const lightCommand = commandThen(async () =>
  (await read(readWatched))(),
);

export default command;
