import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { goHome, openScreen } from "../shell/routes";
import unsavedForms from "../shell/unsavedForms";

const withoutSheets = (state) => {
  const routes = state.routes.filter(({ name }) => name !== "share");
  return { ...state, routes, index: routes.length - 1 };
};

/** Gives `leave(decideId)`, which closes every share sheet for the app, or for Decide on that item. */
const useLeaveSheets = () => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  // After a render, by when the sheets that were kept no longer count as unsaved.
  useEffect(() => {
    if (!leaving) return;
    // A form with unsaved typing is where the app was left, so it is shown and not closed.
    if (unsavedForms.size > 0)
      navigation.reset(withoutSheets(navigation.getState()));
    else goHome();
    if (leaving.decideId) openScreen("Decide", { id: leaving.decideId });
  }, [leaving, navigation]);

  return (decideId) => setLeaving((begun) => begun ?? { decideId });
};

export default useLeaveSheets;
