// Builds the browser extension into build/extension: a folder and a zip for each browser.
import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { zipSync } from "fflate";

const OUTPUT = "build/extension";
const BROWSERS = {
  chromium: { background: { service_worker: "background.js" } },
  firefox: {
    background: { scripts: ["background.js"] },
    browser_specific_settings: {
      gecko: {
        id: "cooldown@extension.invalid",
        strict_min_version: "140.0",
        data_collection_permissions: { required: ["none"] },
      },
    },
  },
};

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));
// Imported by its text, since Node warns of a module in a package that doesn't declare its type.
const { default: text } = await import(
  `data:text/javascript,${encodeURIComponent(readFileSync("locales/en/extension.js", "utf8"))}`
);
const { version } = readJson("package.json");

rmSync(OUTPUT, { recursive: true, force: true });
for (const [browser, settings] of Object.entries(BROWSERS)) {
  const outdir = join(OUTPUT, browser);
  const entryPoints = ["popup.js", "popup.css", "background.js"].map((name) =>
    join("extension", name),
  );
  buildSync({ entryPoints, outdir, bundle: true, format: "esm" });
  cpSync("extension/popup.html", join(outdir, "popup.html"));
  cpSync("assets/favicon.png", join(outdir, "icon.png"));
  const manifest = {
    ...readJson("extension/manifest.json"),
    name: text.name,
    description: text.description,
    version,
    ...settings,
  };
  writeFileSync(
    join(outdir, "manifest.json"),
    JSON.stringify(manifest, null, 2),
  );

  const files = readdirSync(outdir).map((name) => [
    name,
    readFileSync(join(outdir, name)),
  ]);
  const zip = join(OUTPUT, `cooldown-${browser}.zip`);
  writeFileSync(zip, zipSync(Object.fromEntries(files)));
  console.log(`Built ${zip}`);
}
