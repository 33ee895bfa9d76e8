import { useNotices } from "../store/notices";
import useOverview from "../store/useOverview";

export const undoKey = ({ itemId, decidedAt }) => `${itemId} ${decidedAt}`;

export const swipeAway = (undo) =>
  useNotices.setState(({ swipedUndos }) => ({
    swipedUndos: [...swipedUndos, undoKey(undo)],
  }));

/** The decisions whose Undo toast is showing. */
const useOpenUndos = () => {
  const swiped = useNotices((state) => state.swipedUndos);
  return useOverview("undos").filter((undo) => !swiped.includes(undoKey(undo)));
};

export default useOpenUndos;
