import { isQuiet, lastWeekOf } from "../../rules/weekly";
import { readWeekStory } from "../../services/queries/weekly";
import useFlag from "../store/useFlag";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import useArrival from "../ui/useArrival";

const readNothing = async () => null;

/** Last week as `{ week, story }` if anything happened in it, until its summary is opened or dismissed. */
const useUnseenWeek = () => {
  const today = useOverview("today");
  const week = lastWeekOf(today);
  const isSeen = useFlag("summarySeenWeek") === week;
  // What was under its card slides up to the finger that dismissed it.
  useArrival(isSeen);
  const story = useQuery(isSeen ? readNothing : readWeekStory, {
    week,
    today,
    firstDay: useOverview("firstDay"),
    currency: useOverview("settings").currency,
  });
  return story && !isSeen && !isQuiet(story.totals) ? { week, story } : null;
};

export default useUnseenWeek;
