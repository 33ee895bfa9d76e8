import { runInThisContext } from "node:vm";

// Jest hands tests a copy of `process.env`, and only the real one moves Node's clock.
const { env } = runInThisContext("process");
const HOME = env.TZ;

// Minutes ahead of UTC on 1 January 2027.
const OFFSETS = {
  "America/New_York": -300,
  "Pacific/Auckland": 780,
  "Asia/Kolkata": 330,
  "America/Santiago": -180,
};

export const ZONES = Object.keys(OFFSETS);

/** Puts the device in one of `ZONES` for the rest of the test. */
export const travelTo = (zone) => {
  env.TZ = zone;
  expect(-new Date("2027-01-01T00:00Z").getTimezoneOffset()).toBe(
    OFFSETS[zone],
  );
};

/** The instant of a time such as "2027-01-03T23:59" on the device's clock. */
export const local = (time) => new Date(time).getTime();

afterEach(() => {
  if (HOME === undefined) delete env.TZ;
  else env.TZ = HOME;
});
