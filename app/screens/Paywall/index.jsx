export { default } from "../../../components/pro/PaywallScreen";
