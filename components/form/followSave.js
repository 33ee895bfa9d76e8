import { router } from "expo-router";

/** Puts the worth-it questions, or the item that was there already, in the form's place. */
export const followSave = ({ id, outcome }, params) =>
  router.replace(
    outcome === "known"
      ? { pathname: "/screens/ItemDetail", params: { id } }
      : { pathname: "/screens/WorthIt", params: { id, ...params } },
  );
