import { StyleSheet } from "react-native";
import { isQuiet } from "../../rules/weekly";
import { t } from "../../utils/i18n";
import Columns from "../ui/Columns";
import Later from "../ui/Later";
import Text from "../ui/Text";
import EventTiles from "./EventTiles";
import StoryCard from "./StoryCard";
import WeekRest from "./WeekRest";

/** A week's cards. Each shows only when it has something true to say. */
const Summary = ({ summary }) => (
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
    <Later>
      <WeekRest summary={summary} />
    </Later>
  </Columns>
);

const styles = StyleSheet.create({ usual: { marginTop: -4 } });

export default Summary;
