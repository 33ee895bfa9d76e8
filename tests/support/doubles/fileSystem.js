// expo-file-system over a temporary folder. It throws where the real library does.
import fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

let root = null;

export const resetFileSystem = () => {
  if (root) fs.rmSync(root, { recursive: true });
  root = null;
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

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  text = async () => fs.readFileSync(this.path, "utf8");
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));

  async move(destination) {
    if (destination.exists) throw new Error("Destination already exists");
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
  root ??= fs.mkdtempSync(join(tmpdir(), "cooldown-files-"));
  const folder = new Directory({ path: root }, name);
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
