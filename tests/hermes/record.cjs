// A Jest set-up file. It writes down the calls that tests/pure makes, for both engines to repeat.
const { appendFileSync } = require("node:fs");
const { isDeepStrictEqual } = require("node:util");
const mapValues = require("lodash/mapValues");

const CALLS_PER_FUNCTION = 300;
const MAX_CALL_LENGTH = 100_000;

let depth = 0;

// An export is read from a file, which is kept as its bytes.
const isFile = (value) => typeof value?.bytes === "function";

const write = async (path, name, values) => {
  const args = isFile(values[0])
    ? [{ fileBytes: [...(await values[0].bytes())], size: values[0].size }]
    : values;
  const line = JSON.stringify({ path, name, args });
  const survivesJson = isDeepStrictEqual(JSON.parse(line).args, args);
  if (survivesJson && line.length < MAX_CALL_LENGTH) {
    appendFileSync(process.env.CALLS_FILE, `${line}\n`);
  }
};

const recorded = (path) => (original, name) => {
  if (typeof original !== "function" || name === "default") return original;
  let count = 0;
  return (...values) => {
    if (depth === 0 && count++ < CALLS_PER_FUNCTION) {
      write(path, name, values).catch(() => {});
    }
    depth++;
    try {
      return original(...values);
    } finally {
      depth--;
    }
  };
};

for (const path of require("./modules.cjs")) {
  jest.doMock(`../../${path}`, () => ({
    __esModule: true,
    ...mapValues(jest.requireActual(`../../${path}`), recorded(path)),
  }));
}
