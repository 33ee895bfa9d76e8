export { default } from "../../components/stash/StashScreen";
