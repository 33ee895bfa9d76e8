import { useCallback, useEffect, useState } from "react";
import { Billing } from "../../services/billing";
import { onReconnect } from "../../services/device/network";

/** The store's own prices. `products` is undefined while it is asked, and null if it didn't answer. */
const usePrices = () => {
  const [products, setProducts] = useState();
  const load = useCallback(
    () => Billing.getProducts().then(setProducts, () => setProducts(null)),
    [],
  );
  useEffect(() => {
    load();
    return onReconnect(load);
  }, [load]);

  const retry = () => {
    setProducts(undefined);
    load();
  };
  return { products, retry };
};

export default usePrices;
