import { linkKey } from "../../utils/links";
import { foldForSearch } from "../../utils/text";

/** Adds the look-up columns that follow from an item's name and link, where those are given. */
export const withLookups = (fields) => ({
  ...fields,
  ...("title" in fields && { searchText: foldForSearch(fields.title) }),
  ...("sourceUrl" in fields && {
    sourceKey: fields.sourceUrl && linkKey(fields.sourceUrl),
  }),
});
