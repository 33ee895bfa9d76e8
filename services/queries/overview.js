import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import { canUndo } from "../../rules/decision";
import { SETTINGS_FIELDS } from "../../rules/fields/settings";
import { goalOf } from "../../rules/goal";
import { totalOf } from "../../rules/totals";
import { localDay, monthOf } from "../../utils/dates";
import { all, one } from "../db/rows";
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

const TOTALS = `SELECT state AS kind, currency, minor, count, unpriced FROM totals
  UNION ALL SELECT fate, currency, minor, count, 0 FROM fateTotals
  UNION ALL SELECT 'skippedInMonth', currency, minor, count, unpriced FROM dayTotals
    WHERE day BETWEEN $month || '-01' AND $month || '-31' AND event = 'skipped'`;

/** What most screens need. Its cost does not grow with the history. */
export const readOverview = async (db, { now, pro }) => {
  const today = localDay(now);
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
    all(db, TOTALS, { $month: monthOf(today) }),
    readUndos(db),
    one(db, AGENDA),
  ]);

  const rowsOf = (kind) => totals.filter((row) => row.kind === kind);
  const [waiting, ready, bought, skipped] = [
    "waiting",
    "ready",
    "bought",
    "skipped",
  ].map((state) => sumBy(rowsOf(state), "count"));
  const active = waiting + ready;
  const [open, ended] = partition(undos, (undo) =>
    canUndo(undo, { now, pro, activeCount: active }),
  );

  return {
    ...agenda,
    today,
    pro,
    settings,
    categories,
    lists,
    drafts,
    kept: totalOf(rowsOf("skipped"), settings.currency),
    keptThisMonth: totalOf(rowsOf("skippedInMonth"), settings.currency),
    boughtLater: totalOf(rowsOf("boughtLater"), settings.currency),
    goal: goalOf(settings, rowsOf("goal")[0]?.minor ?? 0),
    counts: { waiting, ready, active, decided: bought + skipped, prompts },
    undos: open,
    endedUndoIds: ended.map(({ itemId }) => itemId),
  };
};
