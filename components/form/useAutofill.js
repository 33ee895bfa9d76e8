import { useEffect, useState } from "react";
import createAutofill from "./createAutofill";

/** A form's auto-fill (see `createAutofill`), with its `status`. */
const useAutofill = (options) => {
  const [status, onStatus] = useState(null);
  const [autofill] = useState(() => createAutofill({ ...options, onStatus }));
  useEffect(() => autofill.open(), [autofill]);
  return { ...autofill, status };
};

export default useAutofill;
