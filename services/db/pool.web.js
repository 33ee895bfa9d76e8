// expo-sqlite keeps its files in a fixed pool, each behind a header that starts with its path.
const POOL_SIZE = 6;
const HEADER_BYTES = 4096;

const openPool = async () => {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle("expo-sqlite", {
    create: true,
  });
  const handles = [];
  for await (const handle of directory.values()) handles.push(handle);
  return { directory, handles };
};

/** The library fills only an empty pool, so one that a first launch left short would stay so. */
export const completePool = async () => {
  const { directory, handles } = await openPool();
  if (handles.length === 0) return;
  for (let count = handles.length; count < POOL_SIZE; count++)
    await directory.getFileHandle(crypto.randomUUID(), { create: true });
};

export const readPooledFile = async (name) => {
  for (const handle of (await openPool()).handles) {
    const file = await handle.getFile();
    if ((await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`))
      return file.slice(HEADER_BYTES).arrayBuffer();
  }
  return null;
};
