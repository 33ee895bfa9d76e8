import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { bundleForNode } from "./bundle.mjs";

const BEFORE = "old1,old2";
const RESTORED = "new1,new2";

const copier = await bundleForNode("copier");
const run = (...args) =>
  promisify(execFile)(process.execPath, [copier, ...args]);

const scratch = mkdtempSync(join(tmpdir(), "cooldown-kills-"));
after(() => rmSync(scratch, { recursive: true }));
const [prepared, phone] = ["prepared", "phone"].map((name) =>
  join(scratch, name),
);
mkdirSync(prepared);
await run(prepared, "prepare");

for (const job of ["snapshot", "backup", "restore", "repair"]) {
  test(`a kill at any step of a ${job} loses nothing`, async (t) => {
    const outcomes = new Set();
    let step = 0;
    for (let signal = "SIGKILL"; signal;) {
      rmSync(phone, { recursive: true, force: true });
      cpSync(prepared, phone, { recursive: true });
      ({ signal } = await run(phone, job, ++step).catch((error) => {
        if (error.signal !== "SIGKILL") throw error;
        return error;
      }));

      const { items, snapshots } = JSON.parse(
        (await run(phone, "look")).stdout,
      );
      outcomes.add(items);
      const where = `step ${step}: ${items}; snapshots ${snapshots.join("; ")}`;
      assert.ok(items === BEFORE || snapshots.includes(BEFORE), where);
      assert.equal(snapshots.at(-1), "old1", where);
      assert.doesNotMatch(snapshots.join(), /without/, where);
    }
    assert.deepEqual(
      [...outcomes],
      job === "restore" ? [BEFORE, RESTORED] : [BEFORE],
    );
    assert.ok(step > 10);
    t.diagnostic(`${step - 1} kills`);
  });
}
