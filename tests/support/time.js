const { setImmediate: realImmediate } = jest.requireActual("node:timers");

/** Every test starts on Wednesday 6 January 2027 at noon, local time. */
export const START = new Date(2027, 0, 6, 12).getTime();
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const nextTurn = () => new Promise(realImmediate);

/** The device's storage. With `maxMs` above zero, the clock also moves while a call waits. */
export const latency = { seed: 1, maxMs: 0, waiting: 0 };

const random = (limit) =>
  (latency.seed = (latency.seed * 48271) % 2147483647) % limit;

/** A native call answers some turns of the event loop later, so other work can overtake it. */
export const nativeDelay = async () => {
  latency.waiting++;
  for (let turns = random(3); turns >= 0; turns--) await nextTurn();
  if (latency.maxMs) jest.setSystemTime(Date.now() + 1 + random(latency.maxMs));
  latency.waiting--;
};

/** Lets all pending promises run, database work included. */
export const drain = async () => {
  do await nextTurn();
  while (latency.waiting > 0);
};
