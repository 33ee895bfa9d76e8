import { router } from "expo-router";

/** Opens one of `app/screens`. A double tap opens it once. */
export const openScreen = (name, params) =>
  router.navigate({ pathname: `/screens/${name}`, params });

/** Goes to Stash, from another tab too, and closes every screen above it. */
export const goHome = () =>
  router.canDismiss() ? router.dismissTo("/") : router.navigate("/");

/** A screen opened by a link may have nothing behind it. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace("/");

/** `reason` is "limit" or a key of the `pro.reasons` text. */
export const openPaywall = (reason) => openScreen("Paywall", { reason });
