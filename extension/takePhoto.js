import { browser, runInTab } from "./browser";

// The web app can't read a photo whose host allows no cross-site read, so the extension brings the picture along.

const SIZE = 600;
const WAIT_MS = 3000;
const FRAME_ID = "cooldown-photo";

const decode = async (address) => {
  const response = await fetch(address, {
    credentials: "omit",
    referrerPolicy: "no-referrer",
    signal: AbortSignal.timeout(WAIT_MS),
  });
  return createImageBitmap(await response.blob());
};

// Runs in the tab. Draws the photo over the page's corner, and gives its size in the screen's pixels.
const showPhoto = async (id, src, size, waitMs) => {
  const photo = Object.assign(new Image(), { id, src, popover: "manual" });
  await Promise.race([
    photo.decode(),
    new Promise((_, fail) => setTimeout(fail, waitMs)),
  ]);
  const room = Math.min(size, innerWidth, innerHeight) - 20;
  photo.style.cssText = `all: initial; position: fixed; top: 0; left: 0; max-width: ${room}px; max-height: ${room}px; background: white`;
  document.documentElement.append(photo);
  photo.showPopover();
  await new Promise((drawn) =>
    requestAnimationFrame(() => requestAnimationFrame(drawn)),
  );
  return [photo.width, photo.height].map((side) =>
    Math.floor(side * devicePixelRatio),
  );
};

/** The extension can't read such a host either, but it may take a picture of the tab that it was clicked in. */
const photograph = async (tab, address) => {
  try {
    const [width, height] = await runInTab(
      tab.id,
      showPhoto,
      FRAME_ID,
      address,
      SIZE,
      WAIT_MS,
    );
    if (!(await browser.tabs.get(tab.id)).active) return null;
    const screen = await decode(
      await browser.tabs.captureVisibleTab(tab.windowId, { format: "png" }),
    );
    return await createImageBitmap(screen, 0, 0, width, height);
  } finally {
    await runInTab(
      tab.id,
      (id) => document.getElementById(id)?.remove(),
      FRAME_ID,
    );
  }
};

const toDataUrl = async (picture) => {
  const scale = Math.min(1, SIZE / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.ceil(side * scale),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: "image/jpeg",
    quality: 0.85,
  });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))}`;
};

/** A product's photo as a data URL, or null if it can't be had. */
export const takePhoto = (tab, address) =>
  decode(address)
    .catch(() => photograph(tab, address))
    .then((picture) => picture && toDataUrl(picture))
    .catch(() => null);
