import { update } from "../db/rows";
import command from "./command";

export const changeSettings = command((db, _, changes) =>
  update(db, "settings", 1, changes),
);
