export { default } from "../../../components/weekly/WeeklySummaryScreen";
