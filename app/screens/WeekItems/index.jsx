export { default } from "../../../components/weekly/WeekItemsScreen";
