import { readWeekRest } from "../../services/queries/weekly";
import PatternCard from "../patterns/PatternCard";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import WeekDays from "./WeekDays";
import WeekFacts from "./WeekFacts";

/** What follows a summary's tiles. */
const WeekRest = ({ summary }) => {
  const rest = useQuery(readWeekRest, {
    week: summary.week,
    today: useOverview("today"),
    currency: useOverview("settings").currency,
    pro: useOverview("pro"),
  });
  // Another week's figures never stand under these dates.
  if (rest?.week !== summary.week) return null;
  return (
    <>
      {rest.pattern && <PatternCard pattern={rest.pattern} />}
      <WeekFacts {...rest} />
      <WeekDays summary={summary} {...rest} />
    </>
  );
};

export default WeekRest;
