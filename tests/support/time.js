const { setImmediate: realImmediate } = jest.requireActual("node:timers");

/** Every test starts on Wednesday 6 January 2027 at noon, local time. */
export const START = new Date(2027, 0, 6, 12).getTime();
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Lets all pending promises run, database work included, without moving the clock. */
export const drain = () => new Promise(realImmediate);
