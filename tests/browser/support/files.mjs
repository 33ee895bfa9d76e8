import Database from "better-sqlite3";

/** Presses Export data, or another button that saves a file, and gives the path of the download. */
export const downloadExport = async (
  { page, button },
  name = "Export data",
) => {
  const download = page.waitForEvent("download");
  await button(name).click();
  return (await download).path();
};

/** Presses Restore from export and picks a file with this content. */
export const pickExport = async ({ page, button }, content) => {
  const chooser = page.waitForEvent("filechooser");
  await button("Restore from export").click();
  await (
    await chooser
  ).setFiles({
    name: "export.json",
    mimeType: "application/json",
    buffer: Buffer.from(content),
  });
};

// Runs in the page.
const storePhotos = async (names) => {
  const canvas = new OffscreenCanvas(600, 600);
  const pen = canvas.getContext("2d");
  for (let stripe = 0; stripe < 200; stripe++) {
    pen.fillStyle = `hsl(${stripe * 37} 60% 60%)`;
    pen.fillRect(stripe * 3, (stripe * 53) % 300, 3, 300);
  }
  const photo = await canvas.convertToBlob({ type: "image/jpeg" });
  const request = indexedDB.open("cooldown-photos");
  request.onupgradeneeded = () => request.result.createObjectStore("photos");
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction("photos", "readwrite");
  for (const name of names) transaction.objectStore("photos").put(photo, name);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  request.result.close();
};

/** Stores a JPEG under each name, where and how format 1 stored photos. */
export const addPhotos = ({ page }, names) => page.evaluate(storePhotos, names);

/** Closes the app and wipes the last leaf page of a table or an index. */
export const zeroPage = (app, name) =>
  app.editDatabaseFile((bytes) => {
    const { pgoffset, pgsize } = new Database(bytes)
      .prepare(
        "SELECT * FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY pageno DESC",
      )
      .get(name);
    return bytes.fill(0, pgoffset, pgoffset + pgsize);
  });

// Runs in the page.
const listSnapshotFiles = async () => {
  const known = await indexedDB.databases();
  if (!known.some(({ name }) => name === "cooldown-snapshots")) return [];
  const opening = indexedDB.open("cooldown-snapshots");
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const store = opening.result.transaction("snapshots");
  const request = store.objectStore("snapshots").getAllKeys();
  await new Promise((resolve) => (request.onsuccess = resolve));
  opening.result.close();
  return request.result;
};

export const snapshotFiles = ({ page }) => page.evaluate(listSnapshotFiles);

/** Opens the app a day after `now`, and waits for that day's snapshot. It needs a page clock. */
export const passADay = async (app, now) => {
  await app.page.clock.setSystemTime(now + 86_400_000);
  await app.visit();
  while (!(await snapshotFiles(app)).includes("1.label"))
    await app.page.waitForTimeout(200);
};
