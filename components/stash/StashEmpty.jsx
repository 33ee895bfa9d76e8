import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

const ICONS = {
  start: "hourglass-outline",
  waiting: "hourglass-outline",
  allReady: "alarm-outline",
  ready: "checkmark-done-outline",
  history: "time-outline",
  noMatch: "search-outline",
};

const kindOf = (tab, { active, ready, decided }) => {
  if (tab === "history") return decided > 0 ? "noMatch" : "history";
  if (tab === "ready") return "ready";
  if (active + decided === 0) return "start";
  return ready > 0 ? "allReady" : "waiting";
};

const StashEmpty = ({ tab, onShowReady }) => {
  const counts = useOverview("counts");
  const kind = kindOf(tab, counts);
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`stash.empty.${kind}.title`)}
      hint={t(`stash.empty.${kind}.hint`, { count: counts.ready })}
    >
      {kind === "allReady" && (
        <Button
          kind="outline"
          label={t("stash.showReady")}
          onPress={onShowReady}
        />
      )}
    </EmptyState>
  );
};

export default StashEmpty;
