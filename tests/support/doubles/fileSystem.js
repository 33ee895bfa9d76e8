// expo-file-system over a temporary folder. It throws wherever the library does on either phone.
import fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** With `isFull`, a write stops half-way and fails. Each async call waits for `pause`. */
export const disk = { root: null, isFull: false, pause: () => {} };

export const resetFileSystem = () => {
  if (disk.root) fs.rmSync(disk.root, { recursive: true });
  Object.assign(disk, { root: null, isFull: false });
};

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };

const writeTo = (target, content) => {
  const bytes = Buffer.from(content);
  const room = disk.isFull ? bytes.length >> 1 : bytes.length;
  fs.writeFileSync(target, bytes.subarray(0, room));
  if (disk.isFull) throw new Error("No space left on device");
};

class Entry {
  constructor(base, ...names) {
    this.path = join(base.path ?? fileURLToPath(base), ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get extension() {
    return extname(this.path);
  }

  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  write(content) {
    writeTo(this.path, content);
  }

  async text() {
    await disk.pause();
    return fs.readFileSync(this.path, "utf8");
  }

  async bytes() {
    await disk.pause();
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** As on iOS, no mode makes the file. */
  open(mode) {
    const { O_RDONLY, O_WRONLY } = fs.constants;
    const flags = mode === FileMode.ReadOnly ? O_RDONLY : O_WRONLY;
    const descriptor = fs.openSync(this.path, flags);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes: (bytes) => writeTo(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async move(destination, { overwrite } = {}) {
    await disk.pause();
    if (destination.exists && !overwrite)
      throw new Error("Destination already exists");
    if (destination.exists) destination.delete();
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(
        (entry) =>
          new (entry.isDirectory() ? Directory : File)(this, entry.name),
      );
  }
}

const appFolder = (name) => {
  disk.root ??= fs.mkdtempSync(join(tmpdir(), "cooldown-files-"));
  const folder = new Directory({ path: disk.root }, name);
  folder.create({ idempotent: true });
  return folder;
};

export const Paths = {
  get document() {
    return appFolder("document");
  },
  get cache() {
    return appFolder("cache");
  },
};
