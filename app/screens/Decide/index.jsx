export { default } from "../../../components/decide/DecideScreen";
