// expo-sqlite's native module over better-sqlite3, so that the real SQL and the library's own JavaScript run.
import Database from "better-sqlite3";
import memoize from "lodash/memoize";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** `handle` is the open database, `log` lists its statements, and one that matches `failOn` fails. Each waits for `pause`. */
export const sqlite = {
  directory: null,
  handle: null,
  log: [],
  failOn: null,
  pause: () => {},
};

export const resetSqlite = () => {
  if (sqlite.directory) rmSync(sqlite.directory, { recursive: true });
  Object.assign(sqlite, { directory: null, log: [], failOn: null });
};

const check = async (source) => {
  await sqlite.pause();
  sqlite.log.push(source);
  if (sqlite.failOn?.test(source)) throw new Error("database or disk is full");
};

// better-sqlite3 names parameters without their prefix.
const toArguments = (params, isArray) =>
  isArray
    ? Object.values(params)
    : [
        Object.fromEntries(
          Object.entries(params).map(([key, value]) => [key.slice(1), value]),
        ),
      ];

class NativeStatement {
  async runAsync(_, params, _blobs, isArray) {
    await check(this.statement.source);
    const values = toArguments(params, isArray);
    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(...values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(...values);
    return {
      changes: 0,
      lastInsertRowId: 0,
      firstRowValues: this.rows.shift() ?? [],
    };
  }

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () =>
    this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  constructor(path) {
    this.db = sqlite.handle = new Database(path);
    this.prepare = memoize((source) => this.db.prepare(source));
  }

  async initAsync() {
    // Off unless the app turns it on, as in the real library.
    this.db.pragma("foreign_keys = OFF");
    // Waiting for the disk guards against power cuts, which tests don't have.
    this.db.pragma("synchronous = OFF");
  }

  async execAsync(source) {
    await check(source);
    this.db.exec(source);
  }

  async prepareAsync(native, source) {
    native.statement = this.prepare(source);
  }

  isInTransactionAsync = async () => this.db.inTransaction;
  closeAsync = async () => this.db.close();
}

export default {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => {},
  get defaultDatabaseDirectory() {
    return (sqlite.directory ??= mkdtempSync(join(tmpdir(), "cooldown-")));
  },
};
