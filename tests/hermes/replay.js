// Makes each recorded call, and prints what it gave or threw.
const revive = (value) =>
  value?.fileBytes
    ? { size: value.size, bytes: async () => Uint8Array.from(value.fileBytes) }
    : value;

// JSON would hide the difference between these and null.
const showOddValues = (_, value) =>
  value === undefined || (typeof value === "number" && !Number.isFinite(value))
    ? `<${value}>`
    : value;

export const replay = async (modules, calls) => {
  for (const { path, name, args } of calls) {
    let outcome;
    try {
      outcome = { value: await modules[path][name](...args.map(revive)) };
    } catch (error) {
      // Each engine words its own errors.
      outcome = { threw: error.name === "Error" ? error.message : error.name };
    }
    print(JSON.stringify(outcome, showOddValues));
  }
};
