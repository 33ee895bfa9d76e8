export { default } from "../../components/spending/SpendingScreen";
