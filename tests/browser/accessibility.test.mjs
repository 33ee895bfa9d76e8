import axe from "axe-core";
import assert from "node:assert/strict";
import { test } from "node:test";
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

// Text and controls that stick out of the window or of their own box.
const findClipped = (page) =>
  page.evaluate(() =>
    Array.from(
      document.querySelectorAll(
        "[dir=auto], input, [role=button], [role=radio], [role=tab]",
      ),
    )
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        if (width === 0) return false;
        const spills =
          element.dir === "auto" &&
          element.tagName !== "INPUT" &&
          getComputedStyle(element).textOverflow !== "ellipsis" &&
          element.scrollWidth > element.clientWidth + 1;
        return left < -1 || right > innerWidth + 1 || spills;
      })
      .map((element) => `clipped: ${element.textContent || element.ariaLabel}`),
  );

const CHECKS = [
  ["meets WCAG AA in the light theme", "light", findViolations],
  ["meets WCAG AA in the dark theme", "dark", findViolations],
  ["clips nothing at 320 wide with text at 200%", "largeText", findClipped],
];

for (const tour of TOURS) {
  for (const [claim, look, find] of CHECKS) {
    test(`${tour} ${claim}`, async () => {
      const faults = [];
      const errors = await takeTour(tour, look, async (stop, { page }) => {
        faults.push(...(await find(page)).map((fault) => `${stop}: ${fault}`));
      });
      assert.deepEqual([...faults, ...errors], []);
    });
  }
}
