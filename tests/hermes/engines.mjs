// Runs a list of calls on Node and on Hermes, and gives each one's outcomes.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { runInNewContext } from "node:vm";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { URL as ExpoURL } from "whatwg-url-minimum";
import MODULES from "./modules.cjs";

export const FOLDER = "build/hermes";
const SYSTEM = { linux: "linux64", darwin: "osx", win32: "win64" };
export const HERMES = `node_modules/hermes-engine-cli/${SYSTEM[process.platform]}-bin/hermes`;

const ENTRY = `
  import { replay } from "./tests/hermes/replay";
  ${MODULES.map((path, index) => `import * as m${index} from "./${path}";`).join("\n")}
  const modules = { ${MODULES.map((path, index) => `"${path}": m${index}`)} };
  globalThis.finished = replay(modules, globalThis.calls);`;

export const bundle = (contents) =>
  buildSync({
    stdin: { contents, resolveDir: "." },
    bundle: true,
    write: false,
    conditions: ["react-native"],
    tsconfigRaw: {},
  }).outputFiles[0].text;

/** The app's own Babel preset, at the setting for a Hermes of this age. */
export const lower = (code) =>
  transformSync(code, {
    filename: "bundle.js",
    configFile: false,
    sourceType: "script",
    compact: true,
    presets: [
      [
        "babel-preset-expo",
        {
          enableBabelRuntime: false,
          unstable_transformProfile: "default",
          worklets: false,
          reanimated: false,
        },
      ],
    ],
    caller: { name: "metro", platform: "android" },
  }).code;

const given = (name, value) =>
  `globalThis.${name} = JSON.parse(${JSON.stringify(JSON.stringify(value))});\n`;

// The one known difference: Expo's `URL` leaves a host such as bücher.example as it was typed.
// So a link with more than ASCII before its path gets Expo's on both engines.
class NodeURL {
  constructor(link, base) {
    const isUnicode = /\/\/[^/]*[^ -~]/.test(link);
    return new (isUnicode ? ExpoURL : URL)(link, base);
  }
}

export const runOnNode = async (calls) => {
  const outcomes = [];
  const numberFormats = {};
  function NumberFormat(...settings) {
    const { format } = new Intl.NumberFormat(...settings);
    this.format = (number) =>
      (numberFormats[JSON.stringify([settings, number])] = format(number));
  }
  const globals = {
    ...{
      URL: NodeURL,
      URLSearchParams,
      TextDecoder,
      TextEncoder,
      setTimeout,
      atob,
    },
    Intl: { NumberFormat },
    print: (line) => outcomes.push(JSON.parse(line)),
  };
  runInNewContext(given("calls", calls) + bundle(ENTRY), globals);
  await globals.finished;
  return { outcomes, numberFormats };
};

export const runOnHermes = (calls, numberFormats) => {
  const file = `${FOLDER}/bundle.js`;
  const code = lower(bundle(`import "./tests/hermes/phoneGlobals";${ENTRY}`));
  writeFileSync(
    file,
    given("calls", calls) + given("numberFormats", numberFormats) + code,
  );
  return execFileSync(HERMES, ["-w", file], {
    encoding: "utf8",
    maxBuffer: 2 ** 28,
  })
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
};
