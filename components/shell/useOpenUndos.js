import { useNotices } from "../store/notices";
import useOverview from "../store/useOverview";

export const undoKey = ({ itemId, decidedAt }) => `${itemId} ${decidedAt}`;

export const swipeAway = (undos) =>
  useNotices.setState(({ swipedUndos }) => ({
    swipedUndos: [...swipedUndos, ...undos.map(undoKey)],
  }));

/** The decisions that can be undone and were not swiped away, oldest first. */
const useOpenUndos = () => {
  const swiped = useNotices((state) => state.swipedUndos);
  return useOverview("undos").filter((undo) => !swiped.includes(undoKey(undo)));
};

export default useOpenUndos;
