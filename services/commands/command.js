import { currentContext } from "../sync/context";
import { transact } from "../db/connection";
import report from "../device/report";
import { syncEffects, syncScreens } from "../sync";

/**
 * The one write path. `write(db, { now, pro }, ...args)` checks its rule and writes, in one
 * transaction. The command settles once the screens show the result, and rejects only when
 * nothing was written.
 */
const command =
  (write) =>
  async (...args) => {
    const result = await transact((db) => write(db, currentContext(), ...args));
    await syncScreens().then(() => void syncEffects(), report);
    return result;
  };

export default command;
