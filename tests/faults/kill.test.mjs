import Database from "better-sqlite3";
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { bundleForNode } from "./bundle.mjs";
import { itemsAfter } from "./steps.js";

const KILLS = 200;
const MAX_ATTEMPTS = 5 * KILLS;

/** Starts the writer at `firstStep`, kills it as it writes, and gives the number of steps acknowledged. */
const killMidWrite = async ({ writer, folder, journal }, firstStep, delay) => {
  const child = spawn(process.execPath, [writer, folder, firstStep], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  const closed = once(child, "close");
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  await Promise.race([once(child.stdout, "data"), closed]);

  await sleep(delay);
  // SQLite's journal exists only from a transaction's first write to its commit.
  const deadline = Date.now() + 1000;
  while (!existsSync(journal) && Date.now() < deadline);
  child.kill("SIGKILL");

  const [, signal] = await closed;
  assert.equal(signal, "SIGKILL", "the writer stopped by itself");
  return Number(output.trim().split("\n").at(-1)) + 1;
};

/** Checks the file, and gives the number of steps in it. The one in flight may be whole or absent. */
const checkDatabase = (path, acknowledged) => {
  const db = new Database(path);
  assert.equal(db.pragma("integrity_check", { simple: true }), "ok");
  assert.deepEqual(db.pragma("foreign_key_check"), []);
  const items = db
    .prepare(
      "SELECT id, state, cooldownMinutes, reflectionNote FROM items ORDER BY rowid",
    )
    .all();
  const kept = db
    .prepare("SELECT total(minor) FROM totals WHERE state = 'skipped'")
    .pluck()
    .get();
  db.close();

  const steps = [acknowledged, acknowledged + 1].find((count) =>
    isDeepStrictEqual(items, itemsAfter(count)),
  );
  assert.ok(
    steps,
    `the items are not those of ${acknowledged} acknowledged steps`,
  );
  assert.equal(
    kept,
    100 * items.filter(({ state }) => state === "skipped").length,
  );
  return steps;
};

test(`every acknowledged write survives ${KILLS} kills inside a transaction`, async (t) => {
  const folder = mkdtempSync(join(tmpdir(), "cooldown-kills-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const path = join(folder, "document/SQLite/cooldown.db");
  const run = {
    writer: await bundleForNode("writer"),
    folder,
    journal: `${path}-journal`,
  };

  let steps = 0;
  let attempts = 0;
  for (let kills = 0; kills < KILLS; attempts++) {
    assert.ok(
      attempts < MAX_ATTEMPTS,
      "too few kills landed inside a transaction",
    );
    const acknowledged = await killMidWrite(run, steps, attempts % 20);
    if (existsSync(run.journal)) kills++;
    steps = checkDatabase(path, acknowledged);
  }
  t.diagnostic(`${attempts} kills in all, over ${steps} commands`);
});
