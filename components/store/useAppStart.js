import { useEffect, useState } from "react";
import { damageStore } from "../../services/db/connection";
import { isDiskFull } from "../../services/db/health";
import report from "../../services/device/report";
import { loadApp, runApp } from "../../services/startup";

/**
 * Loads the app and keeps it running while mounted. `status` is "loading", "running" or a key of
 * `data.trouble`. Call `resume` once damaged data has been replaced.
 */
const useAppStart = () => {
  const [status, setStatus] = useState("loading");

  useEffect(() => {
    loadApp().then(
      () => setStatus("running"),
      (error) => {
        report(error);
        setStatus(error.reason ?? (isDiskFull(error) ? "full" : "database"));
      },
    );
    return damageStore.subscribe(
      (isDamaged) => isDamaged && setStatus("damaged"),
    );
  }, []);

  useEffect(() => (status === "running" ? runApp() : undefined), [status]);
  return { status, resume: () => setStatus("running") };
};

export default useAppStart;
