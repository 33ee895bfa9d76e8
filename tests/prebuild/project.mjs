// Generates both native projects in a temporary copy of the app.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const NOT_COPIED = /^(\..*|node_modules|android|ios|dist|build|tests|docs)$/;

export const require = createRequire(import.meta.url);
export const root = fs.mkdtempSync(join(tmpdir(), "cooldown-prebuild-"));
process.on("exit", () => fs.rmSync(root, { recursive: true }));

export const run = (...command) =>
  execFileSync(process.execPath, command, { cwd: root, encoding: "utf8" });
export const read = (path) => fs.readFileSync(resolve(root, path), "utf8");

for (const name of fs.readdirSync(".")) {
  if (!NOT_COPIED.test(name))
    fs.cpSync(name, join(root, name), { recursive: true });
}
fs.symlinkSync(resolve("node_modules"), join(root, "node_modules"), "junction");
run("scripts/expo.mjs", "prebuild", "--no-install");

export const { expo: config } = JSON.parse(read("app.json"));
