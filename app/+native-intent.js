export { routeOfSystemLink as redirectSystemPath } from "../services/incoming/systemLink";
