/** Leaves the cached plan that the web build's test store starts from. */
export const setPlan = (app, tier, source, checkedAt = new Date()) =>
  app.page.evaluate(
    (plan) => {
      localStorage.entitlement = JSON.stringify(plan);
    },
    { tier, source, expiresAt: null, checkedAt },
  );

/** Opens `path` as a lifetime owner who has long been offline. The app's own files still load. */
export const visitUnconfirmed = async (app, path) => {
  await setPlan(app, "pro", "lifetime", new Date("2020-01-01"));
  await app.page.addInitScript(() => {
    Object.defineProperty(navigator, "onLine", {
      value: false,
      configurable: true,
    });
  });
  await app.visit(path);
  await app.text("Connect to confirm Pro").waitFor();
};
