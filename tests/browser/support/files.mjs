/** Presses Export data in Settings and gives the path of the download. */
export const downloadExport = async ({ page, button }) => {
  const download = page.waitForEvent("download");
  await button("Export data").click();
  return (await download).path();
};

/** Presses Restore from export in Settings and picks a file with this content. */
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
