import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Stepper from "../ui/Stepper";
import { recencyOf, weekRange } from "./wording";

const WeekPicker = ({ week, previous, next, onMove }) => {
  const recency = recencyOf(week, useOverview("today"));
  return (
    <Stepper
      value={week}
      name={weekRange}
      caption={recency !== "earlier" && t(`weekly.when.${recency}`)}
      previous={{ label: t("weekly.previous"), to: previous }}
      next={{ label: t("weekly.next"), to: next }}
      onMove={onMove}
    />
  );
};

export default WeekPicker;
