// Visits every screen. The accessibility test and the screenshots both follow it.
import { readdirSync } from "node:fs";
import { makeHistory } from "../../support/seed.js";
import { openBrowser } from "./browser.mjs";

export const NOW = new Date(2027, 0, 6, 12).getTime();
const HOUR = 3_600_000;

export const LOOKS = {
  light: {},
  dark: { colorScheme: "dark" },
  narrow: { viewport: { width: 320, height: 568 } },
  largeText: { viewport: { width: 320, height: 640 }, textScale: 2 },
  tablet: { viewport: { width: 1024, height: 768 }, colorScheme: "dark" },
};

export const LONG_NAME =
  "Extraordinarily comfortable noise-cancelling over-ear headphones with carrying case, Hochleistungskopfhörerverstärker";

/** A few weeks of ordinary use. */
export const SHOPPER = [
  {
    id: "headphones",
    title: "Wireless headphones",
    category: "Electronics",
    priceMinor: 24900,
    score: 50,
    stashedAt: NOW - 67 * HOUR,
  },
  {
    id: "overshirt",
    title: "Linen overshirt",
    priceMinor: 6800,
    score: 75,
    stashedAt: NOW - 29 * HOUR,
  },
  {
    id: "grinder",
    title: "Espresso grinder",
    category: "Home",
    priceMinor: 32900,
    days: 14,
    stashedAt: NOW - 26 * HOUR,
  },
  {
    id: "trainers",
    state: "ready",
    score: 50,
    firstScore: 65,
    sourceUrl: "https://shop.example/trainers",
    reflectionNote: "The white pair still has a year in it.",
  },
  ...makeHistory(70, NOW, 80),
];

/**
 * Each file in `tests/browser/tours` exports `async (app, stop) => {}`, which starts on a fresh
 * profile and calls `stop(name)` at each screen.
 */
export const TOURS = readdirSync("tests/browser/tours").map((file) =>
  file.replace(".mjs", ""),
);

export const takeTour = async (name, look, onStop) => {
  const { textScale = 1, ...options } = LOOKS[look];
  const app = await openBrowser({
    now: NOW,
    reducedMotion: "reduce",
    ...options,
  });
  const devtools = await app.context.newCDPSession(app.page);
  await devtools.send("Page.setFontSizes", {
    fontSizes: { standard: 16 * textScale },
  });
  const { default: tour } = await import(`../tours/${name}.mjs`);
  try {
    await tour(app, async (stop) => {
      // Outlasts the double-tap guards.
      await app.page.waitForTimeout(450);
      await onStop(stop, app);
    });
    return app.errors;
  } finally {
    await app.close();
  }
};
