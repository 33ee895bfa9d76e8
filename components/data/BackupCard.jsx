import { StyleSheet } from "react-native";
import { isBackupDue } from "../../rules/backup";
import clock from "../../services/device/clock";
import { setFlags } from "../../services/device/flags";
import { hasDecidedSince } from "../../services/queries/backup";
import { t } from "../../utils/i18n";
import useFlag from "../store/useFlag";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Note from "../ui/Note";
import useBackUp from "./useBackUp";
import WorkProgress from "./WorkProgress";

const Offer = () => {
  const [share, start] = useBackUp();
  return (
    <Card style={share === null && styles.withActions}>
      <Note icon="archive-outline">{t("data.backup.card")}</Note>
      {share === null ? (
        <Inline style={styles.actions}>
          <Button
            kind="text"
            style={styles.action}
            label={t("common.notNow")}
            onPress={() => setFlags({ backupAskedAt: clock.now() })}
          />
          <Button
            kind="text"
            style={styles.action}
            label={t("data.backup.label")}
            onPress={start}
          />
        </Inline>
      ) : (
        <WorkProgress label={t("data.backup.working")} share={share} />
      )}
    </Card>
  );
};

const OfferIfDecided = ({ since }) =>
  useQuery(hasDecidedSince, { since }) ? <Offer /> : null;

/** Suggests a copy off the device, now and then. */
const BackupCard = () => {
  const { decided } = useOverview("counts");
  const today = useOverview("today");
  const backupAt = useFlag("backupAt");
  const backupAskedAt = useFlag("backupAskedAt");
  if (!isBackupDue({ decided, backupAt, backupAskedAt }, today)) return null;
  return backupAt ? <OfferIfDecided since={backupAt} /> : <Offer />;
};

const styles = StyleSheet.create({
  withActions: { gap: 0, paddingBottom: 0 },
  actions: { justifyContent: "flex-end", columnGap: 24, rowGap: 0 },
  action: { paddingHorizontal: 0 },
});

export default BackupCard;
