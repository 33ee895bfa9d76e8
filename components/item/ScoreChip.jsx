import { t } from "../../utils/i18n";
import Chip from "../ui/Chip";

export const scoreLabel = (score) =>
  score === null ? t("worthIt.notScored") : t("worthIt.chip", { score });

const ScoreChip = ({ score }) => <Chip label={scoreLabel(score)} />;

export default ScoreChip;
