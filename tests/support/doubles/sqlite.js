// expo-sqlite's native module over better-sqlite3, so that the real SQL and the library's own JavaScript run.
import Database from "better-sqlite3";
import memoize from "lodash/memoize";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Paths } from "./fileSystem";

/** `handle` is the open database, `log` lists its statements, and one that matches `failOn` fails. Each waits for `pause`. */
export const sqlite = {
  get directory() {
    return join(Paths.document.path, "SQLite");
  },
  handle: null,
  log: [],
  failOn: null,
  pause: () => {},
};

export const resetSqlite = () =>
  Object.assign(sqlite, { log: [], failOn: null });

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
    // The real library leaves SQLite's defensive mode off.
    this.db = new Database(path).unsafeMode(true);
    if (!this.db.memory) sqlite.handle = this.db;
    this.prepare = memoize((source) => this.db.prepare(source));
  }

  async initAsync() {
    // Off unless the app turns it on, as in the real library.
    this.db.pragma("foreign_keys = OFF");
    try {
      // Waiting for the disk guards against power cuts, which tests don't have.
      this.db.pragma("synchronous = OFF");
    } catch {
      // The real library reads nothing as it opens, so a damaged file opens too.
    }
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
  ensureDatabasePathExistsAsync: async () => {
    mkdirSync(sqlite.directory, { recursive: true });
  },
  get defaultDatabaseDirectory() {
    return sqlite.directory;
  },
};
