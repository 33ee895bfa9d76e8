export { default } from "../../../components/worthIt/WorthItScreen";
