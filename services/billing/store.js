import { isRunningInExpoGo, requireOptionalNativeModule } from "expo";
import createNativeStore from "./createNativeStore";

// Release bundles drop the first branch, so the test store is not in them at all.
const store =
  __DEV__ && isRunningInExpoGo()
    ? require("./createLocalStore").default()
    : createNativeStore(requireOptionalNativeModule("StoreBilling"));

export default store;
