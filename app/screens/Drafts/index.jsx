export { default } from "../../../components/stash/DraftsScreen";
