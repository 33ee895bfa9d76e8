import { withLater } from "../db/format2/links";
import { one } from "../db/rows";

/** An SQL condition on `items`: a skip that was marked by hand, or whose later wait ended in a buy. */
export const BOUGHT_LATER =
  "items.id IN (SELECT itemId FROM skipFates WHERE fate = 'boughtLater')";

/** Where a skip's story stands: the buy that followed from it, else its newest wait, else null. */
export const readSequel = (db, { id }) =>
  one(
    db,
    `${withLater("$id")}
     SELECT id, state, decidedOn FROM later CROSS JOIN items USING (id) WHERE id != $id
     ORDER BY state = 'bought' DESC, stashedAt DESC, items.rowid DESC LIMIT 1`,
    { $id: id },
  );
