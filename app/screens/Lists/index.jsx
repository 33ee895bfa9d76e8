export { default } from "../../../components/lists/ListsScreen";
