import { useState } from "react";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Section from "../ui/Section";
import GoalDialog from "./GoalDialog";
import PayRow from "./PayRow";
import { goalProgressLine } from "./wording";

/** The goal and hourly pay, for Settings. */
const GoalSection = () => {
  const goal = useOverview("goal");
  const [dialog, setDialog] = useState(null);

  return (
    <>
      <Section title={t("kept.section")}>
        {goal && (
          <Row
            icon="flag-outline"
            label={goal.name}
            value={goal.isReached && t("kept.goal.reached")}
            detail={goalProgressLine(goal)}
            trailing={
              <IconButton
                icon="pencil"
                label={t("kept.goal.edit")}
                onPress={() => setDialog({ goal })}
              />
            }
          />
        )}
        {(!goal || goal.isReached) && (
          <Row
            icon={goal ? "add" : "flag-outline"}
            label={t(goal ? "kept.goal.new" : "kept.goal.set")}
            detail={!goal && t("kept.goal.hint")}
            onPress={() => setDialog({})}
          />
        )}
        <PayRow />
      </Section>
      {dialog && <GoalDialog {...dialog} onDismiss={() => setDialog(null)} />}
    </>
  );
};

export default GoalSection;
