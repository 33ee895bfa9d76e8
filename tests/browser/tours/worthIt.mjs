import { NOW } from "../support/tour.mjs";

export default async (app, stop) => {
  await app.seed([
    {
      id: "headphones",
      title: "Wireless headphones",
      category: "Electronics",
      priceMinor: 34900,
      reflectionQuestion:
        "What would you do with it in the first week, and in the tenth?",
    },
    ...["regret", "regret", "glad"].map((regret, index) => ({
      title: ["Earbuds", "Travel speaker", "Desk microphone"][index],
      category: "Electronics",
      state: "bought",
      decidedAt: NOW - 20 * 86_400_000,
      score: 50,
      regret,
    })),
  ]);
  await app.editDatabase((db) =>
    db.exec(`UPDATE settings SET payMinor = 2200, payCurrency = 'USD',
      goalName = 'Lisbon in May', goalMinor = 120000, goalCurrency = 'USD',
      goalSetAt = '2027-01-01T12:00:00.000Z', goalSetOn = '2027-01-01'`),
  );

  await app.visit("/screens/WorthIt?id=headphones");
  await stop("worth-it-usage");
  await app.radio("Daily").click();
  await stop("worth-it-owned");
  for (const answer of ["No", "No", "Yes"]) await app.radio(answer).click();
  await app.button("Done").waitFor();
  await stop("worth-it-unaffordable");
  await app.field("Your note").fill("Commute. But the old pair works.");
  await app.button("Done").click();
  await stop("worth-it-row");

  await app.page.clock.fastForward(3 * 86_400_000);
  await app.button(/^Wireless headphones.*Ready/).click();
  await app.button("Answer again").scrollIntoViewIfNeeded();
  await stop("worth-it-doubt");
  await app.button("Answer again").click();
  for (const answer of ["Weekly", "Yes", "No", "Yes"])
    await app.radio(answer).click();
  await app.button("How the score adds up").click();
  await stop("worth-it-changed");
};
