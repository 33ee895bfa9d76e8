import { execFileSync } from "node:child_process";
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { generateSW } from "workbox-build";
import { subsetFonts } from "./subsetFonts.mjs";

// The worker is registered late, so that its downloads don't compete with the launch.
const INSTALLABLE = `
  <link rel="manifest" href="/manifest.json" />
  <link rel="apple-touch-icon" href="/icon.png" />
  <script>
    addEventListener("load", () =>
      setTimeout(() => navigator.serviceWorker?.register("/sw.js").then((worker) => worker.update()).catch(() => {}), 1000));
  </script>`;

execFileSync(
  process.execPath,
  ["scripts/expo.mjs", "export", "--platform", "web", "--output-dir", "dist"],
  { stdio: "inherit" },
);
await subsetFonts("dist");
copyFileSync("assets/icon.png", "dist/icon.png");

const page = readFileSync("dist/index.html", "utf8").replace(
  "</head>",
  `${INSTALLABLE}</head>`,
);

// A plain static server has no fallback page, so each route gets its own copy.
const routes = readdirSync("app", { recursive: true })
  .map((file) => file.replaceAll("\\", "/"))
  .filter((file) => file.endsWith(".jsx") && !/(^|\/)[_+]/.test(file))
  .map((file) => file.replace(/\(\w+\)\/|\/?index\.jsx$|\.jsx$/g, ""));

for (const route of routes) {
  mkdirSync(join("dist", route), { recursive: true });
  writeFileSync(join("dist", route, "index.html"), page);
}

// The whole build is kept for offline use, and a new one takes over as soon as it is downloaded.
const { warnings } = await generateSW({
  swDest: "dist/sw.js",
  globDirectory: "dist",
  globPatterns: ["*.{html,ico,png}", "manifest.json", "{_expo,assets}/**"],
  // The default leaves out node_modules, where the fonts and SQLite are.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 2 ** 24,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^[^?]*\./],
  skipWaiting: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
