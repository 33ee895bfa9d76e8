// Stack traces that no test reads took a sixth of the run.
import { __CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE as react } from "react";

// React takes one for each element until this count reaches its cap.
Object.defineProperty(react, "recentlyCreatedOwnerStacks", {
  get: () => Infinity,
  set: () => {},
});

// jest-expo takes one for each native module, and needs its file names but no source map.
const stackTrace = require("stacktrace-js");

const { getSync } = stackTrace;
stackTrace.getSync = () => {
  const { prepareStackTrace } = Error;
  Error.prepareStackTrace = (error, frames) =>
    [error, ...frames].join("\n    at ");
  const frames = getSync.call(stackTrace);
  Error.prepareStackTrace = prepareStackTrace;
  return frames;
};
