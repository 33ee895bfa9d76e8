import { useLocalSearchParams } from "expo-router";

/** The route's item id, as text whatever a link put there. */
const useItemId = () => String(useLocalSearchParams().id ?? "");

export default useItemId;
