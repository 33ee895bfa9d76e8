export { default } from "../../../components/weekly/ItemsScreen";
