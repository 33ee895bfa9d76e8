import { useState } from "react";
import { Billing } from "../../services/billing";
import { t } from "../../utils/i18n";
import { attempt, clearNotice, showNotice } from "../store/notices";

/** `run(call)` makes a Billing call and says how it ended. A cancel says nothing. */
const useStoreCall = () => {
  const [isBusy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState(null);

  const run = async (call) => {
    clearNotice();
    setBusy(true);
    const ended = (await attempt(call()))?.value;
    setBusy(false);
    setOutcome(ended);
    if (ended && ended !== "cancelled") showNotice(t(`pro.outcomes.${ended}`));
  };

  /** Asks the store for the plan, whose answer shows by itself. */
  const check = () => run(() => Billing.getEntitlement().then(() => null));

  return { isBusy, outcome, run, check };
};

export default useStoreCall;
