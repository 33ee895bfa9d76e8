import axe from "axe-core";
import assert from "node:assert/strict";
import { test } from "node:test";
import { findClipped } from "./support/clipping.mjs";
import { takeTour, TOURS } from "./support/tour.mjs";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const findViolations = async (page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags }),
    WCAG_AA,
  );
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
  );
};

const CHECKS = [
  [
    "meets WCAG AA and clips nothing in the light theme",
    "light",
    [findViolations, findClipped],
  ],
  [
    "meets WCAG AA and clips nothing on a tablet, in the dark theme",
    "tablet",
    [findViolations, findClipped],
  ],
  ["clips nothing at 320 wide", "narrow", [findClipped]],
  ["clips nothing at 320 wide with text at 200%", "largeText", [findClipped]],
];

for (const tour of TOURS) {
  for (const [claim, look, finders] of CHECKS) {
    test(`${tour} ${claim}`, async () => {
      const faults = [];
      const errors = await takeTour(tour, look, async (stop, { page }) => {
        for (const find of finders)
          faults.push(
            ...(await find(page)).map((fault) => `${stop}: ${fault}`),
          );
      });
      assert.deepEqual([...faults, ...errors], []);
    });
  }
}
