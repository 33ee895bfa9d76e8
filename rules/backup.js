import moment from "moment";

const MIN_DECISIONS = 10;

/** Whether it is time to suggest a backup, provided that something was decided since the last. */
export const isBackupDue = ({ decided, backupAt, backupAskedAt }, today) =>
  decided >= MIN_DECISIONS &&
  [backupAt, backupAskedAt].every(
    (at) => !at || moment(at).add(1, "month").isSameOrBefore(today, "day"),
  );
