// Installs dependencies when they are missing or out of date, so that each npm script works alone.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));

const isInstalled = ([name, version]) => {
  const manifest = `node_modules/${name}/package.json`;
  return existsSync(manifest) && readJson(manifest).version === version;
};

const { dependencies, devDependencies } = readJson("package.json");
// npm writes this file last, so an interrupted install is run again.
const finished = existsSync("node_modules/.package-lock.json");

if (
  !finished ||
  !Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)
) {
  // `npm pack` leaves the lockfile out of the tarball.
  const verb = existsSync("package-lock.json") ? "ci" : "install";
  execSync(`npm ${verb} --include=dev --loglevel=warn`, { stdio: "inherit" });
}
