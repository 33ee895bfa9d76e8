// Draws the hourglass mark into every image under assets/. Run it after changing the mark or the palette.
import { chromium } from "playwright-core";
import { darkPalette, lightPalette } from "../utils/palette.js";

const { accent, onAccent, card } = lightPalette;

// On a grid of 100, centred on the origin.
const hourglass = (frame, sand) => `
  <g fill="none" stroke="${frame}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-32-45H32M-32 45H32"/>
    <path d="M-25-45V-34C-25-16-7-11-7 0S-25 16-25 34V45M25-45V-34C25-16 7-11 7 0S25 16 25 34V45"/>
  </g>
  <g fill="${sand}" stroke="${sand}" stroke-width="3" stroke-linejoin="round">
    <path d="M-13-26H13C10-20 4-16 0-11.5C-4-16-10-20-13-26Z"/>
    <path d="M-16 36C-16 28-7 25 0 19.5C7 25 16 28 16 36Z"/>
    <circle cy="9" r="1"/>
  </g>`;

const tile = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const brand = hourglass(onAccent, card);

// `scale` keeps the mark inside each platform's safe zone.
const IMAGES = {
  icon: { size: 1024, scale: 0.64, mark: brand, ground: tile(0) },
  "adaptive-icon": { size: 1024, scale: 0.44, mark: brand },
  favicon: { size: 96, scale: 0.76, mark: brand, ground: tile(22) },
  "notification-icon": { size: 96, scale: 0.9, mark: hourglass(card, card) },
  "splash-light": {
    size: 640,
    scale: 0.7,
    mark: hourglass(lightPalette.ink, accent),
  },
  "splash-dark": {
    size: 640,
    scale: 0.7,
    mark: hourglass(darkPalette.ink, accent),
  },
};

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? "/usr/bin/chromium",
});
const page = await browser.newPage();

for (const [name, { size, scale, mark, ground = "" }] of Object.entries(
  IMAGES,
)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
      ${ground}<g transform="scale(${scale})">${mark}</g>
    </svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}

await browser.close();
