import sumBy from "lodash/sumBy";
import { canUndo } from "../../rules/decision";
import { SETTINGS_FIELDS } from "../../rules/fields/settings";
import { totalOf } from "../../rules/totals";
import { localDay } from "../../utils/dates";
import { all, one } from "../db/rows";
import { readFates } from "./goal";
import { readUndos } from "./undos";

const readSettings = (db) =>
  one(db, `SELECT ${Object.keys(SETTINGS_FIELDS)} FROM settings`);

export const readCategories = (db) =>
  all(db, "SELECT * FROM categories ORDER BY builtIn DESC, rowid");

export const readCooldownLists = (db) =>
  all(db, "SELECT * FROM lists ORDER BY sortIndex, rowid");

const UNANSWERED =
  "FROM items INDEXED BY buysUnanswered WHERE state = 'bought' AND regret IS NULL";

const AGENDA = `SELECT
  (SELECT min(dueAt) FROM items WHERE state = 'waiting') AS nextDueAt,
  (SELECT min(decidedAt) ${UNANSWERED} AND regretAskedAt IS NULL) AS oldestUnaskedBuyAt,
  (SELECT count(*) ${UNANSWERED} AND regretAskedAt IS NOT NULL) AS prompts,
  (SELECT min(day) FROM dayTotals) AS firstDay`;

/** What most screens need. Its cost does not grow with the history. */
export const readOverview = async (db, { now, pro }) => {
  const [
    settings,
    categories,
    lists,
    drafts,
    totals,
    undos,
    { prompts, ...agenda },
  ] = await Promise.all([
    readSettings(db),
    readCategories(db),
    readCooldownLists(db),
    all(db, "SELECT * FROM drafts ORDER BY rowid"),
    all(db, "SELECT * FROM totals"),
    readUndos(db),
    one(db, AGENDA),
  ]);

  const rowsOf = (state) => totals.filter((row) => row.state === state);
  const [waiting, ready, bought, skipped] = [
    "waiting",
    "ready",
    "bought",
    "skipped",
  ].map((state) => sumBy(rowsOf(state), "count"));
  const active = waiting + ready;

  return {
    ...agenda,
    ...(await readFates(db, settings)),
    today: localDay(now),
    pro,
    settings,
    categories,
    lists,
    drafts,
    kept: totalOf(rowsOf("skipped"), settings.currency),
    counts: { waiting, ready, active, decided: bought + skipped, prompts },
    undos: undos.filter((undo) =>
      canUndo(undo, { now, pro, activeCount: active }),
    ),
  };
};
