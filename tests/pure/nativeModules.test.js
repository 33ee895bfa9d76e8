import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const BILLING = "modules/store-billing";
const SWIFT = `${BILLING}/ios/StoreBillingModule.swift`;
const KOTLIN = `${BILLING}/android/src/main/java/app/cooldown/storebilling/PlayStore.kt`;

let project;
beforeEach(() => {
  project = fs.mkdtempSync(join(tmpdir(), "cooldown-"));
  fs.cpSync("modules", join(project, "modules"), { recursive: true });
});
afterEach(() => fs.rmSync(project, { recursive: true }));

const run = (script, ...values) =>
  spawnSync(process.execPath, [resolve(script), ...values], {
    cwd: project,
    encoding: "utf8",
  });

describe("the syntax check", () => {
  const check = () => run("scripts/checkNativeSyntax.mjs");

  test("passes the modules", () => {
    expect(check()).toMatchObject({ status: 0, stderr: "" });
  });

  test.each([
    [SWIFT, /}\s*$/, ""],
    [SWIFT, 'Name("StoreBilling")', 'Name("StoreBilling"'],
    [SWIFT, "let result =", "let = ="],
    [KOTLIN, /}\s*$/, ""],
    [KOTLIN, "setProductId(it)", "setProductId(it"],
    [KOTLIN, "val found =", "val = ="],
  ])("fails %s with %s broken", (file, sound, broken) => {
    const source = fs.readFileSync(file, "utf8");
    fs.writeFileSync(join(project, file), source.replace(sound, broken));
    const { status, stderr } = check();
    expect(status).toBe(1);
    expect(stderr).toContain(join(file));
  });
});

test.each(["apple", "android"])(
  "the documented switch leaves billing out of an %s build",
  (platform) => {
    const linked = (manifest) => {
      fs.writeFileSync(join(project, "package.json"), JSON.stringify(manifest));
      const options = ["resolve", "--platform", platform, "--json"];
      const { stdout } = run("node_modules/expo/bin/autolinking", ...options);
      return JSON.parse(stdout).modules.map((one) => one.packageName);
    };
    const expo = { autolinking: { exclude: ["store-billing"] } };
    expect(linked({})).toContain("store-billing");
    expect(linked({ expo })).not.toContain("store-billing");
  },
);
