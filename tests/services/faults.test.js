import noop from "lodash/noop";
import fs from "node:fs";
import { randomUUID } from "node:crypto";
import { decideItem } from "../../services/commands/decisions";
import { saveNote } from "../../services/commands/answers";
import { stashItem } from "../../services/commands/items";
import { closeDatabase, read } from "../../services/db/connection";
import { MIGRATIONS } from "../../services/db/migrations";
import { overviewStore } from "../../services/sync/live";
import { sync } from "../../services/sync";
import { rowsOf, seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsPro } from "../support/pro";

const reopen = async () => {
  await closeDatabase();
  await read(noop);
};
const integrity = () =>
  sqlite.handle.pragma("integrity_check", { simple: true });

test("when the disk fills, exactly the acknowledged writes are there, and writing resumes with space", async () => {
  await startAsPro();
  await seed();
  const [{ id: categoryId }] = rowsOf("categories");
  const fields = {
    title: "Lamp",
    priceMinor: 100,
    currency: "USD",
    categoryId,
    cooldownMinutes: 1440,
  };
  const acknowledged = [];
  const writeOne = async () => {
    const item = { id: randomUUID(), state: "waiting", reflectionNote: null };
    await stashItem({ ...fields, id: item.id });
    acknowledged.push(item);
    await saveNote(item.id, "n".repeat(2000));
    item.reflectionNote = "n".repeat(2000);
    await decideItem(item.id, "skipped");
    item.state = "skipped";
  };
  const fillDisk = async () => {
    for (let count = 0; count < 100; count++) await writeOne();
  };

  // SQLite fails at this limit as it does on a full disk. Each limit stops a different write.
  for (let spare = 0; spare < 8; spare++) {
    const pages = sqlite.handle.pragma("page_count", { simple: true });
    sqlite.handle.pragma(`max_page_count = ${pages + spare}`);
    await expect(fillDisk()).rejects.toMatchObject({
      message: "database or disk is full",
    });

    await reopen();
    expect(integrity()).toBe("ok");
    expect(rowsOf("items")).toMatchObject(acknowledged);
  }
  await writeOne();
  const skipped = acknowledged.filter(({ state }) => state === "skipped");
  expect(overviewStore.getState().kept.minor).toBe(100 * skipped.length);
});

test("a migration that fails part-way leaves the file as it was, and a mended one then runs", async () => {
  await seed({ state: "skipped" }, { title: "Tent" });
  await sync();
  const before = rowsOf("items");
  const path = sqlite.handle.name;
  await closeDatabase();
  const bytes = fs.readFileSync(path);
  const released = MIGRATIONS.length;

  try {
    MIGRATIONS.push(
      "ALTER TABLE items ADD colour TEXT",
      "DELETE FROM items; SELECT * FROM missing",
    );
    await expect(read(noop)).rejects.toMatchObject({
      message: "no such table: missing",
    });
    expect(fs.readFileSync(path).equals(bytes)).toBe(true);

    MIGRATIONS.pop();
    await reopen();
    expect(integrity()).toBe("ok");
    expect(rowsOf("items")).toEqual(
      before.map((item) => ({ ...item, colour: null })),
    );
  } finally {
    MIGRATIONS.length = released;
  }
});
