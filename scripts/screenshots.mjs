// Usage: node scripts/screenshots.mjs [tour ...] [look ...]. Writes build/screenshots/<look>/<screen>.png,
// and prints any text that is clipped.
import { findClipped } from "../tests/browser/support/clipping.mjs";
import { LOOKS, takeTour, TOURS } from "../tests/browser/support/tour.mjs";

const chosen = (names) => {
  const named = names.filter((name) => process.argv.includes(name));
  return named.length > 0 ? named : names;
};

for (const tour of chosen(TOURS)) {
  for (const look of chosen(Object.keys(LOOKS))) {
    const errors = await takeTour(tour, look, async (stop, { page }) => {
      await page.screenshot({ path: `build/screenshots/${look}/${stop}.png` });
      for (const fault of await findClipped(page))
        console.log(look, stop, fault);
    });
    console.log(tour, look, ...errors);
  }
}
