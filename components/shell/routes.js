import { router } from "expo-router";

/** Opens one of `app/screens`. A double tap opens it once. */
export const openScreen = (name, params) =>
  router.navigate({ pathname: `/screens/${name}`, params });

export const goHome = () => router.dismissTo("/");

/** A screen opened by a link may have nothing behind it. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace("/");
