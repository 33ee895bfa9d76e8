import { one } from "../db/rows";

/** Whether the latest decision came after the instant `since`. */
export const hasDecidedSince = async (db, { since }) => {
  const latest = await one(
    db,
    "SELECT decidedAt FROM items ORDER BY decidedOn DESC, decidedAt DESC LIMIT 1",
  );
  return Date.parse(latest?.decidedAt) > since;
};
