import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync, readdirSync } from "node:fs";
import { join } from "node:path";

execFileSync(
  process.execPath,
  ["scripts/expo.mjs", "export", "--platform", "web", "--output-dir", "dist"],
  { stdio: "inherit" },
);

// A plain static server has no fallback page, so each route gets its own copy.
const routes = readdirSync("app", { recursive: true })
  .map((file) => file.replaceAll("\\", "/"))
  .filter((file) => file.endsWith(".jsx") && !/(^|\/)[_+]/.test(file))
  .map((file) => file.replace(/\(\w+\)\/|\/?index\.jsx$|\.jsx$/g, ""))
  .filter(Boolean);

for (const route of routes) {
  mkdirSync(join("dist", route), { recursive: true });
  copyFileSync("dist/index.html", join("dist", route, "index.html"));
}
