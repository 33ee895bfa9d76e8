import { useStore } from "zustand";
import { overviewStore } from "../../services/sync/live";

/** One part of the overview, such as "settings" or "counts". */
const useOverview = (key) =>
  useStore(overviewStore, (overview) => overview[key]);

export default useOverview;
