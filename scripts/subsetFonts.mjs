// Cuts the web build's fonts down to what the app can draw, as WOFF2. Phones keep the whole files.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { basename, dirname, join } from "node:path";
import subsetFont from "subset-font";

const GLYPHS = createRequire(import.meta.url)(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json",
);

// Latin with its accents, Greek, Cyrillic, Vietnamese, punctuation, currency signs and arrows.
const LETTER_RANGES = [
  [0x20, 0x17f],
  [0x192, 0x192],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x300, 0x30c],
  [0x384, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0xe3f, 0xe3f],
  [0x1ea0, 0x1ef9],
  [0x2000, 0x203a],
  [0x20a0, 0x20bf],
  [0x2116, 0x2122],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => join(folder, file));

const letters = () =>
  LETTER_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );

// Any quoted word in the source may be an icon's name, with or without its outline.
const icons = () =>
  ["app", "components", "rules", "services"]
    .flatMap((folder) => filesIn(folder, /\.jsx?$/))
    .flatMap((file) => readFileSync(file, "utf8").match(/(?<=")[a-z-]+(?=")/g))
    .flatMap((name) => [GLYPHS[name], GLYPHS[`${name}-outline`]])
    .filter(Number.isInteger);

export const subsetFonts = async (dist) => {
  const renamed = [];
  for (const file of filesIn(dist, /(Inter_|Ionicons)[^/\\]*\.ttf$/)) {
    const name = basename(file);
    const kept = name.startsWith("Ionicons") ? icons() : letters();
    const font = await subsetFont(
      readFileSync(file),
      String.fromCodePoint(...new Set(kept)),
      { targetFormat: "woff2" },
    );
    const hash = createHash("md5").update(font).digest("hex");
    const newName = `${name.split(".")[0]}.${hash}.woff2`;
    writeFileSync(join(dirname(file), newName), font);
    rmSync(file);
    renamed.push([name, newName]);
  }
  for (const file of filesIn(dist, /\.(js|html)$/)) {
    const text = renamed.reduce(
      (last, [name, newName]) => last.replaceAll(name, newName),
      readFileSync(file, "utf8"),
    );
    writeFileSync(file, text);
  }
};
