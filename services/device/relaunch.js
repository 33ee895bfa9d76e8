export { reloadAppAsync as relaunch } from "expo";
