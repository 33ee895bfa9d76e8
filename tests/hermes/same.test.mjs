// The calls that tests/pure makes, its cases and fixtures among them, give the same on Hermes as on Node.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { test } from "node:test";
import groupBy from "lodash/groupBy.js";
import jestConfig from "../../jest.config.js";
import { FOLDER, runOnHermes, runOnNode } from "./engines.mjs";

const CALLS_FILE = `${FOLDER}/calls.jsonl`;

const recordCalls = () => {
  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(CALLS_FILE, "");
  const config = {
    ...jestConfig.projects.find(({ displayName }) => displayName === "pure"),
    testTimeout: jestConfig.testTimeout,
    setupFilesAfterEnv: ["./tests/hermes/record.cjs"],
    testPathIgnorePatterns: ["nativeModules"],
  };
  // Whether those tests pass is for `npm test` to say.
  spawnSync(
    process.execPath,
    ["node_modules/jest/bin/jest.js", "-i", "--config", JSON.stringify(config)],
    { env: { ...process.env, CALLS_FILE }, stdio: "ignore" },
  );
  const lines = fs.readFileSync(CALLS_FILE, "utf8").split("\n").filter(Boolean);
  return [...new Set(lines)].map((line) => JSON.parse(line));
};

const calls = recordCalls();
const { outcomes: onNode, numberFormats } = await runOnNode(calls);
const onHermes = runOnHermes(calls, numberFormats);

test("the calls cover the page reader, shared text, the export check and the rules", (context) => {
  const answered = new Set(
    calls.filter((_, index) => onNode[index].value).map(({ name }) => name),
  );
  for (const name of [
    "extractProduct",
    "readSharedText",
    "readExport",
    "parseTypedPrice",
    "scoreAnswers",
  ]) {
    assert.ok(answered.has(name), `No call to ${name} gave a result`);
  }
  context.diagnostic(`${calls.length} calls to ${answered.size} functions`);
});

const byFile = groupBy([...calls.keys()], (index) => calls[index].path);
for (const [path, indexes] of Object.entries(byFile)) {
  test(`${path} gives the same in ${indexes.length} calls`, () => {
    for (const index of indexes) {
      const { name, args } = calls[index];
      const call = `${name}(${JSON.stringify(args).slice(1, -1).slice(0, 300)})`;
      assert.deepEqual(
        { call, ...onHermes[index] },
        { call, ...onNode[index] },
      );
    }
  });
}
