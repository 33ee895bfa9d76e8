import { priceScale } from "../utils/currencies";
import { DAY_MINUTES, DAY_MS, MINUTE_MS, toIso } from "../utils/dates";
import { minorPerMajor } from "../utils/money";

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_WAIT_DAYS = 365;
export const WAIT_PRESET_DAYS = [1, 3, 7, 14, 30];
export const EXTENSION_DAYS = [1, 7];

/** Waiting or ready: it takes a free slot and can be decided. */
export const isActive = ({ state }) => state === "waiting" || state === "ready";

/** The wait fields for a cooldown that counts from `stashedAt`. */
export const withWait = (stashedAt, cooldownMinutes, now) => {
  const due = Date.parse(stashedAt) + cooldownMinutes * MINUTE_MS;
  return {
    cooldownMinutes,
    dueAt: toIso(due),
    state: now >= due ? "ready" : "waiting",
  };
};

export const extendedWait = ({ stashedAt, dueAt }, days, now) => {
  const due = Math.max(now, Date.parse(dueAt)) + days * DAY_MS;
  const minutes = Math.ceil((due - Date.parse(stashedAt)) / MINUTE_MS);
  return withWait(stashedAt, minutes, now);
};

/** How much of the wait has passed, from 0 to 1. */
export const waitProgress = ({ stashedAt, cooldownMinutes }, now) =>
  Math.min(
    1,
    Math.max(0, (now - Date.parse(stashedAt)) / MINUTE_MS / cooldownMinutes),
  );

/** A length of time in its largest fitting unit, as `{ unit, count }`. */
export const coarseSpan = (ms, round = Math.round) => {
  const minutes = Math.max(1, round(ms / MINUTE_MS));
  if (minutes < 60) return { unit: "minutes", count: minutes };
  const hours = round(minutes / 60);
  if (hours < 24) return { unit: "hours", count: hours };
  return { unit: "days", count: round(minutes / DAY_MINUTES) };
};

/** In major units. Both edges belong to the middle band. */
export const PRICE_BAND_EDGES = { low: 50, high: 300 };

/** Each band's first and last price in a currency's minor units. */
export const priceBands = (currency) => {
  const [low, high] = Object.values(PRICE_BAND_EDGES).map(
    (major) => major * minorPerMajor(currency),
  );
  return [
    { band: "low", min: 0, max: low - 1 },
    { band: "middle", min: low, max: high },
    { band: "high", min: high + 1, max: Number.MAX_SAFE_INTEGER },
  ];
};

export const priceBand = ({ priceMinor, currency }) =>
  priceMinor === null
    ? null
    : priceBands(currency).find(({ max }) => priceMinor <= max).band;

const SUITED_DAYS = { middle: 7, high: 14 };

/** A longer wait that would suit the price, in days, or null when the chosen one does. */
export const suggestLongerWait = ({
  priceMinor,
  currency,
  cooldownMinutes,
}) => {
  const scaled = priceMinor && priceMinor / priceScale(currency);
  const days = SUITED_DAYS[priceBand({ priceMinor: scaled, currency })];
  return days && days * DAY_MINUTES > cooldownMinutes ? days : null;
};
