import { randomUUID } from "expo-crypto";
import Refusal from "../../rules/Refusal";
import { requirePro } from "../../rules/tier";
import { t } from "../../utils/i18n";
import { foldForSearch, tidyLine } from "../../utils/text";
import { insert, remove, update } from "../db/rows";
import { readCooldownLists } from "../queries/overview";
import command from "./command";

/** A Pro command on the list `id`. `write` gets all lists in order, and that one if it has an id. */
const listCommand = (write) =>
  command(async (db, { pro }, { id, ...input }) => {
    requirePro(pro);
    const lists = await readCooldownLists(db);
    const list = lists.find((one) => one.id === id);
    if (id && !list) throw new Refusal(t("pro.lists.gone"));
    return write(db, { lists, list }, input);
  });

/** Changes a list's name and wait, or adds a list when there is no id. */
export const saveList = listCommand(
  async (db, { lists, list }, { name: typed, cooldownMinutes }) => {
    const name = tidyLine(typed);
    const twin = lists.find(
      (other) =>
        other !== list && foldForSearch(other.name) === foldForSearch(name),
    );
    if (twin) throw new Refusal(t("pro.lists.taken", twin));

    if (!list) {
      const sortIndex = lists.at(-1).sortIndex + 1;
      return insert(db, "lists", {
        id: randomUUID(),
        name,
        cooldownMinutes,
        sortIndex,
        isDefault: false,
      });
    }
    if (list.isDefault) {
      await update(db, "settings", 1, {
        defaultCooldownMinutes: cooldownMinutes,
      });
    }
    return update(db, "lists", list.id, { name, cooldownMinutes });
  },
);

export const deleteList = listCommand(async (db, { lists, list }) => {
  if (list.isDefault) throw new Refusal(t("pro.lists.keepsDefault"));
  const home = lists.find(({ isDefault }) => isDefault);
  for (const table of ["items", "drafts"]) {
    await db.runAsync(`UPDATE ${table} SET listId = ? WHERE listId = ?`, [
      home.id,
      list.id,
    ]);
  }
  await remove(db, "lists", list.id);
});

/** Moves a list to the index `to`. */
export const moveList = listCommand(async (db, { lists, list }, { to }) => {
  const order = lists.filter((other) => other !== list);
  order.splice(to, 0, list);
  for (const [sortIndex, { id }] of order.entries()) {
    await update(db, "lists", id, { sortIndex });
  }
});
