import { useEffect, useState } from "react";
import { listSnapshots } from "../../services/db/snapshots";
import report from "../../services/device/report";

/** The snapshots, newest first, or undefined until they are listed. */
const useSnapshots = () => {
  const [snapshots, setSnapshots] = useState();
  useEffect(() => {
    listSnapshots()
      .catch(report)
      .then((found = []) => setSnapshots(found));
  }, []);
  return snapshots;
};

export default useSnapshots;
