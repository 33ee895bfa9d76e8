import createLocalStore from "./createLocalStore";

export default createLocalStore();
