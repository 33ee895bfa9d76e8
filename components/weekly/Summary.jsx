import { StyleSheet } from "react-native";
import { isQuiet } from "../../rules/weekly";
import { t } from "../../utils/i18n";
import PatternCard from "../patterns/PatternCard";
import Columns from "../ui/Columns";
import Later from "../ui/Later";
import Text from "../ui/Text";
import EventTiles from "./EventTiles";
import StoryCard from "./StoryCard";
import WeekDays from "./WeekDays";
import WeekFacts from "./WeekFacts";

/** A week's cards. Each shows only when it has something true to say. */
const Summary = ({ summary, rest }) => (
  <Columns>
    <>
      <StoryCard summary={summary} />
      {!isQuiet(summary.totals) && <EventTiles summary={summary} />}
      {summary.usual && (
        <Text variant="small" tone="muted" style={styles.usual}>
          {t("weekly.usual", summary.usual)}
        </Text>
      )}
    </>
    <>
      {/* Another week's figures never stand under these dates. */}
      {rest?.week === summary.week && (
        <>
          {rest.pattern && <PatternCard pattern={rest.pattern} />}
          <WeekFacts {...rest} />
          <Later>
            <WeekDays summary={summary} {...rest} />
          </Later>
        </>
      )}
    </>
  </Columns>
);

const styles = StyleSheet.create({ usual: { marginTop: -4 } });

export default Summary;
