/** Leaves the cached plan that the web build's test store starts from. */
export const setPlan = (app, tier, source) =>
  app.page.evaluate(
    (plan) => {
      const checkedAt = new Date().toISOString();
      localStorage.entitlement = JSON.stringify({
        ...plan,
        expiresAt: null,
        checkedAt,
      });
    },
    { tier, source },
  );
