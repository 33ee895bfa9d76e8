import { totalOfItems } from "../../rules/totals";
import { allAmounts, unpricedNote } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Row from "../ui/Row";
import Section from "../ui/Section";

const ICONS = {
  skipped: "checkmark-circle-outline",
  bought: "bag-check-outline",
  waiting: "hourglass-outline",
};

/** What a run through the queue came to. */
const Recap = ({ items }) => {
  const { currency } = useOverview("settings");
  return (
    <Section title={t("decide.recap.title")}>
      {Object.keys(ICONS).map((state) => {
        const total = totalOfItems(
          items.filter((item) => item.state === state),
          currency,
        );
        const isDecided = state !== "waiting";
        return (
          total.count > 0 && (
            <Row
              key={state}
              testID={`recap-${state}`}
              icon={ICONS[state]}
              label={t(`decide.recap.${state}`, { count: total.count })}
              value={
                isDecided &&
                t(`decide.recap.${state}Amount`, { amount: allAmounts(total) })
              }
              detail={isDecided && unpricedNote(total)}
            />
          )
        );
      })}
    </Section>
  );
};

export default Recap;
