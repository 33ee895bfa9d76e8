import { MIN_REGRET_ANSWERS, REGRET_DELAY_DAYS } from "../../rules/decision";
import { PRICE_BAND_EDGES } from "../../rules/item";
import { categoryName, money } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { minorPerMajor } from "../../utils/money";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Heading from "../ui/Heading";
import LabelledBar from "../ui/LabelledBar";

const bandLabel = ({ band, currency }) => {
  const edge = (major) =>
    money(major * minorPerMajor(currency), currency, { whole: true });
  return t(`progress.bands.${band}`, {
    low: edge(PRICE_BAND_EDGES.low),
    high: edge(PRICE_BAND_EDGES.high),
  });
};

const Rates = ({ title, groups, labelOf }) =>
  groups.length > 0 && (
    <Card>
      <Heading variant="body" weight="semibold">
        {title}
      </Heading>
      {groups.map((group, index) => (
        <LabelledBar
          key={index}
          testID="regret-rate"
          label={labelOf(group)}
          value={t("progress.percent", group)}
          detail={t("progress.regretted", group)}
          share={group.percent / 100}
          tone="amberFill"
        />
      ))}
    </Card>
  );

const RegretInsights = ({ byCategory, byBand }) => {
  if (byCategory.length + byBand.length === 0) {
    return (
      <Card flush>
        <EmptyState
          icon="bulb-outline"
          title={t("progress.empty")}
          hint={t("progress.emptyHint", {
            days: REGRET_DELAY_DAYS,
            count: MIN_REGRET_ANSWERS,
          })}
        />
      </Card>
    );
  }
  return (
    <>
      <Rates
        title={t("progress.byCategory")}
        groups={byCategory}
        labelOf={categoryName}
      />
      <Rates title={t("progress.byBand")} groups={byBand} labelOf={bandLabel} />
    </>
  );
};

export default RegretInsights;
