import { useStore } from "zustand";
import { flagStore } from "../../services/device/flags";

const useFlag = (key) => useStore(flagStore, (flags) => flags[key]);

export default useFlag;
