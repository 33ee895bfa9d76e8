import { backUp } from "../../services/backup/backUp";
import { t } from "../../utils/i18n";
import { attempt, showNotice } from "../store/notices";
import useProgress from "./useProgress";

/** Gives `[share, start]`, as `useProgress` does. */
const useBackUp = () => {
  const [share, track] = useProgress();
  const start = () =>
    track(async (onProgress) => {
      const made = await attempt(backUp(onProgress), t("data.backup.failed"));
      if (made?.value)
        showNotice(t("data.photosLeftOut", { count: made.value }));
    });
  return [share, start];
};

export default useBackUp;
