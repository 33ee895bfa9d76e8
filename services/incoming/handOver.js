export { onExtensionShare as onHandOver } from "./extension";
