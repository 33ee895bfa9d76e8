import { strongestDoubt } from "../../rules/worthIt";
import { readScoreRecord } from "../../services/queries/record";
import { tParts } from "../../utils/i18n";
import FactList from "../kept/FactList";
import useQuery from "../store/useQuery";

/** How buys with a similar score turned out. A good record is never set against a doubt. */
const ScoreRecord = ({ item }) => {
  const record = useQuery(readScoreRecord, { score: item.worthItScore });
  if (!record) return null;
  const isGood = record.glad > record.regret && !strongestDoubt(item.answers);
  const told = isGood ? "glad" : "regret";
  if (record[told] === 0) return null;
  const parts = tParts(`worthIt.record.${told}`, record);
  return <FactList facts={[{ icon: "time-outline", parts }]} />;
};

export default ScoreRecord;
