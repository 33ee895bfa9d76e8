import { useState } from "react";
import { StyleSheet } from "react-native";
import { MIN_REGRET_ANSWERS, REGRET_DELAY_DAYS } from "../../rules/decision";
import { t } from "../../utils/i18n";
import { openItems } from "../patterns/links";
import { groupName } from "../patterns/wording";
import { GAP, GUTTER } from "../Theme";
import Button from "../ui/Button";
import LabelledBar from "../ui/LabelledBar";
import Section from "../ui/Section";
import Text from "../ui/Text";
import useArrival from "../ui/useArrival";

const FIRST_ROWS = 8;

const Rates = ({ title, rates }) => {
  const [showsAll, setShowsAll] = useState(false);
  useArrival(showsAll);
  if (rates.length === 0) return null;
  const shown = showsAll ? rates : rates.slice(0, FIRST_ROWS);
  return (
    <Section title={title}>
      {shown.map(({ trait, group, ...rate }) => (
        <LabelledBar
          key={group}
          testID="regret-rate"
          label={groupName({ trait, group, ...rate })}
          value={t("progress.percent", rate)}
          detail={t("progress.regretted", rate)}
          share={rate.percent / 100}
          tone="amberFill"
          onPress={() => openItems({ list: "answered", trait, group })}
          style={styles.rate}
        />
      ))}
      {shown.length < rates.length && (
        <Button
          kind="text"
          label={t("progress.showAll", { count: rates.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
};

/** The rates of the groups that have enough answers, or when they will come. */
const RegretRates = ({ byCategory, byBand }) =>
  byCategory.length + byBand.length === 0 ? (
    <Section title={t("progress.rates")}>
      <Text variant="small" tone="muted" style={styles.rate}>
        {t("progress.ratesHint", {
          days: REGRET_DELAY_DAYS,
          count: MIN_REGRET_ANSWERS,
        })}
      </Text>
    </Section>
  ) : (
    <>
      <Rates title={t("progress.byCategory")} rates={byCategory} />
      <Rates title={t("progress.byBand")} rates={byBand} />
    </>
  );

const styles = StyleSheet.create({
  rate: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: GAP },
});

export default RegretRates;
