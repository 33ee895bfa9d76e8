// Parses every Swift and Kotlin file in a folder. It finds syntax errors only, and is no compiler.
import { readdirSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

const LANGUAGES = { ".kt": "kotlin", ".swift": "swift" };
registerDynamicLanguage({ kotlin, swift });

// The parser recovers in two ways: an ERROR node, or an empty token that it had to invent.
const isFault = (node) =>
  node.kind() === "ERROR" || (node.isLeaf() && node.text() === "");

const faultsIn = (node) =>
  isFault(node) ? [node] : node.children().flatMap(faultsIn);

const folder = process.argv[2] ?? "modules";
const files = readdirSync(folder, { recursive: true })
  .filter((name) => extname(name) in LANGUAGES)
  .map((name) => join(folder, name));

const faults = files.flatMap((file) => {
  const tree = parse(LANGUAGES[extname(file)], readFileSync(file, "utf8"));
  return faultsIn(tree.root()).map(
    (node) => `${file}:${node.range().start.line + 1}: syntax error`,
  );
});
if (!files.length) faults.push(`No Swift or Kotlin files in ${folder}`);

if (faults.length) {
  console.error(faults.join("\n"));
  process.exitCode = 1;
} else {
  console.log(`${files.length} native files parse`);
}
