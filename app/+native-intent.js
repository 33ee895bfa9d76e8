import { routeOfSystemLink } from "../services/incoming/systemLink";

export const redirectSystemPath = ({ path }) => routeOfSystemLink(path);
