import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { startAgain } from "../../services/commands/restore";
import { readSnapshot } from "../../services/db/snapshots";
import { dayAndTime, joinFacts } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { GAP } from "../Theme";
import Button from "../ui/Button";
import RestoreButton from "./RestoreButton";
import SnapshotsDialog from "./SnapshotsDialog";
import Trouble from "./Trouble";
import useRestore from "./useRestore";
import useSnapshots from "./useSnapshots";
import WorkDialog from "./WorkDialog";

/** Stands in for the app while its data is beyond repair. */
const Recovery = ({ onDone }) => {
  const snapshots = useSnapshots();
  const latest = useRestore("snapshots", onDone);
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  if (!snapshots) return null;

  const [newest] = snapshots;
  return (
    <Trouble reason="damaged">
      <View style={styles.choices}>
        {newest && (
          <Button
            label={t("data.snapshots.latest")}
            caption={joinFacts([
              dayAndTime(newest.at),
              t("data.restore.items", { count: newest.items }),
            ])}
            onPress={() => latest.start(() => readSnapshot(newest))}
          />
        )}
        <RestoreButton kind={newest ? "outline" : "primary"} onDone={onDone} />
        {snapshots.length > 1 && (
          <Button
            kind="text"
            label={t("data.snapshots.earlier")}
            onPress={() => setDialog("snapshots")}
          />
        )}
        <Button
          kind="text"
          label={t("data.startAgain.label")}
          onPress={() => setDialog("startAgain")}
        />
      </View>
      {latest.dialog}
      {dialog === "snapshots" && (
        <SnapshotsDialog onDone={onDone} onDismiss={close} />
      )}
      {dialog === "startAgain" && (
        <WorkDialog
          danger
          title={t("data.startAgain.title")}
          message={t("data.startAgain.message")}
          confirmLabel={t("data.startAgain.confirm")}
          working={t("data.startAgain.working")}
          work={() => startAgain().then(onDone)}
          onDismiss={close}
        />
      )}
    </Trouble>
  );
};

const styles = StyleSheet.create({
  choices: { width: 360, maxWidth: "100%", gap: GAP },
});

export default Recovery;
