import moment from "moment";
import { DAY_MINUTES, localMinute } from "../utils/dates";

/** Minutes of the day, until the user changes them. Equal ends mean off. */
export const QUIET_HOURS = { quietFrom: 22 * 60, quietTo: 8 * 60 };
const CATCH_UP_MINUTE = 10 * 60;

const minutesUntil = (from, to) => (to - from + DAY_MINUTES) % DAY_MINUTES;

export const isQuietMinute = (minute, { quietFrom, quietTo }) =>
  minutesUntil(quietFrom, minute) < minutesUntil(quietFrom, quietTo);

/** Someone who chose a wait shorter than a day expects to hear of it at any hour. */
export const ringsQuietly = ({ dueAt, cooldownMinutes }, settings) =>
  cooldownMinutes >= DAY_MINUTES && isQuietMinute(localMinute(dueAt), settings);

/** The one time of day for catch-ups: 10:00, or when quiet hours end if that is later. */
export const catchUpMinute = (settings) =>
  isQuietMinute(CATCH_UP_MINUTE, settings)
    ? settings.quietTo
    : Math.max(CATCH_UP_MINUTE, settings.quietTo);

/** The first catch-up time after an instant, on the device's clock. */
export const catchUpAfter = (instant, settings) => {
  const minute = catchUpMinute(settings);
  const on = (days) =>
    moment(instant)
      .add(days, "days")
      .set({ hour: Math.floor(minute / 60), minute: minute % 60 })
      .startOf("minute")
      .valueOf();
  return on(0) > new Date(instant).getTime() ? on(0) : on(1);
};
