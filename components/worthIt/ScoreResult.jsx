import { StyleSheet } from "react-native";
import { isActive } from "../../rules/item";
import { scoreBand } from "../../rules/worthIt";
import { readScoreRecord } from "../../services/queries/record";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Note from "../ui/Note";
import Text from "../ui/Text";
import useTapGuard from "../ui/useTapGuard";
import Breakdown from "./Breakdown";
import ScoreNotes from "./ScoreNotes";
import ScoreRing from "./ScoreRing";
import { perUseLine } from "./wording";

const ScoreResult = ({ item, onChange, onBack, onDone }) => {
  const locked = useTapGuard();
  const { answers, worthItScore: score } = item;
  const band = scoreBand(score);
  const record = useQuery(readScoreRecord, { score });
  const perUse = perUseLine(item, answers.usage);
  const canChange = isActive(item);

  return (
    <Screen
      title={t("worthIt.title")}
      onLeave={onBack}
      footer={<Button label={t("common.done")} onPress={onDone} />}
    >
      <Card style={styles.summary}>
        <ScoreRing score={score} />
        <Heading
          takesFocus
          variant="title"
          center
          aria-label={`${t("worthIt.outOf100", { score })}. ${t(`worthIt.bands.${band.key}`)}`}
        >
          {t(`worthIt.bands.${band.key}`)}
        </Heading>
        {perUse && (
          <Text variant="small" tone="muted" center>
            {perUse}
          </Text>
        )}
        <ScoreNotes item={item} />
      </Card>
      <Card>
        <Breakdown
          answers={answers}
          locked={locked}
          onChange={canChange ? onChange : null}
        />
      </Card>
      {record && <Note>{t("worthIt.record", { ...record, ...band })}</Note>}
      <Note icon={canChange ? "create-outline" : "lock-closed-outline"}>
        {t(canChange ? "worthIt.tapToChange" : "worthIt.frozen")}
      </Note>
    </Screen>
  );
};

const styles = StyleSheet.create({ summary: { alignItems: "center" } });

export default ScoreResult;
