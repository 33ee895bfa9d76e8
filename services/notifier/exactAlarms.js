/** Only Android makes punctual reminders a setting of their own. */
export const openExactAlarmSetting = null;
