import { useStore } from "zustand";
import { flagStore } from "../../services/flags";

const useFlag = (key) => useStore(flagStore, (flags) => flags[key]);

export default useFlag;
