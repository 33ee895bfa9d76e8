// Usage: node scripts/screenshots.mjs [tour ...] [look ...]. Writes build/screenshots/<look>/<screen>.png.
import { LOOKS, takeTour, TOURS } from "../tests/browser/support/tour.mjs";

const chosen = (names) => {
  const named = names.filter((name) => process.argv.includes(name));
  return named.length > 0 ? named : names;
};

for (const tour of chosen(TOURS)) {
  for (const look of chosen(Object.keys(LOOKS))) {
    const errors = await takeTour(tour, look, (stop, { page }) =>
      page.screenshot({ path: `build/screenshots/${look}/${stop}.png` }),
    );
    console.log(tour, look, ...errors);
  }
}
