import { useEffect, useState } from "react";
import report from "../../services/device/report";
import { loadApp, runApp } from "../../services/startup";

/** Gives `{ loaded, error }`, and keeps the app running while mounted. */
const useAppStart = () => {
  const [state, setState] = useState({ loaded: false, error: null });

  useEffect(() => {
    loadApp().then(
      () => setState({ loaded: true, error: null }),
      (error) => {
        report(error);
        setState({ loaded: false, error });
      },
    );
  }, []);

  useEffect(() => (state.loaded ? runApp() : undefined), [state.loaded]);
  return state;
};

export default useAppStart;
