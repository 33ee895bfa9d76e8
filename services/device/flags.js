import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";
import report from "./report";

const KEY = "flags";
const DEFAULTS = {
  onboarded: false,
  theme: "system",
  summarySeenWeek: null,
  catchUpTimes: [],
  checkedOn: null,
  backupAt: null,
  backupAskedAt: null,
};

/** Simple preferences. Losing them loses none of the user's records. */
export const flagStore = createStore(() => DEFAULTS);

export const loadFlags = () =>
  AsyncStorage.getItem(KEY)
    .then(JSON.parse)
    .catch(report)
    .then((saved) => flagStore.setState({ ...DEFAULTS, ...saved }));

export const setFlags = (changes) => {
  flagStore.setState(changes);
  return AsyncStorage.mergeItem(KEY, JSON.stringify(changes)).catch(report);
};

export const clearFlags = () => {
  flagStore.setState(DEFAULTS);
  return AsyncStorage.removeItem(KEY);
};
