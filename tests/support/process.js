import { closeDatabase } from "../../services/db/connection";
import { drain } from "./time";

/** Leaves only what is on the device: no timer, open file or module state (see `restartable.js`). */
export const endProcess = async () => {
  await drain();
  await closeDatabase();
  jest.useFakeTimers({ now: Date.now() });
  globalThis.appModules.forEach((run) => run());
};
