import { extractProduct } from "../../../services/autofill/extractProduct";
import cases from "../../cases/pages.json";

test.each(cases)("$kind", ({ html, url, want }) => {
  const found = extractProduct(html, url);
  for (const [field, allowed] of Object.entries(want))
    expect([allowed].flat()).toContain(found[field]);
});
