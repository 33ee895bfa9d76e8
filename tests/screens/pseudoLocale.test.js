// Every message is swapped for one with no Latin letter, between ⟦ and ⟧. Latin letters on screen
// are then English from outside `locales/`, and anything outside the marks is glue.
import { getLocales } from "expo-localization";
import cloneDeepWith from "lodash/cloneDeepWith";
import en from "../../locales/en";
import Notifier from "../../services/notifier";
import { i18n, t } from "../../utils/i18n";
import { choose, launch, openTab, relaunch, screen, tap } from "../support/app";
import { seed } from "../support/data";
import { sqlite } from "../support/doubles/sqlite";
import { startAsPro } from "../support/pro";
import { endProcess } from "../support/process";
import { makeHistory } from "../support/seed";
import { DAY, START } from "../support/time";
import { lookAtWidget } from "../support/widget";

const toCyrillic = (part) =>
  part.length > 1 ? part : String.fromCharCode(0x430 + parseInt(part, 36) - 10);
const disguise = (text) =>
  typeof text === "string"
    ? `⟦${text.replace(/%\{\w+\}|<\/?b>|[a-z]/gi, toCyrillic)}⟧`
    : undefined;

beforeAll(async () => {
  i18n.store({ el: cloneDeepWith(en, disguise) });
  getLocales.mockReturnValue([
    { languageTag: "el-GR", regionCode: "GR", currencyCode: "USD" },
  ]);
  jest.useFakeTimers();
  await endProcess();
});

const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");
const SPOKEN = [
  "aria-label",
  "accessibilityLabel",
  "accessibilityHint",
  "placeholder",
];

const shownTexts = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === "string").flatMap(
    (node) => [
      ...SPOKEN.map((prop) => node.props[prop]),
      node.type === "Text" && textOf(node),
    ],
  );

const outsideMarks = (text) => {
  const rest = text.replace(/⟦[^⟦⟧]*⟧/g, "\0");
  return rest === text ? text : outsideMarks(rest);
};
// Two messages side by side, or one beside a space or a stop that the code added.
const isGlued = (text) => /\0[\s.,:·]|[\s.,:·]\0/.test(outsideMarks(text));
const hasEnglish = (text) => /[a-z]{2}/i.test(text.replace(/USD|EUR/g, ""));

const faultsIn = (texts) => [
  ...new Set(
    texts.filter((text) => text && (hasEnglish(text) || isGlued(text))),
  ),
];

const seedGreek = async () => {
  const items = [
    { id: "waiting", score: 25, firstScore: 50 },
    { id: "ready", state: "ready", score: 25, reflectionNote: "Ίσως" },
    {
      id: "skipped",
      state: "skipped",
      boughtLaterAt: new Date(START).toISOString(),
    },
    { id: "bought", state: "bought", decidedAt: START - 15 * DAY },
    ...makeHistory(70, START, 80),
  ];
  await seed(
    ...items.map((item) => ({
      ...item,
      title: "Λάμπα",
      reflectionQuestion: "Γιατί;",
    })),
  );
  sqlite.handle
    .exec(`UPDATE settings SET goalName = 'Λισαβόνα', goalMinor = 120000, goalCurrency = 'USD',
    goalSetAt = '2026-12-01T00:00:00.000Z', goalSetOn = '2026-12-01', payMinor = 2200, payCurrency = 'USD'`);
};

const ROUTES = [
  "/",
  "/Progress",
  "/Spending",
  "/Settings",
  "/share?title=Λάμπα&priceMinor=34900",
  "/screens/ItemForm",
  "/screens/Lists",
  "/screens/Paywall?reason=limit",
  "/screens/WeeklySummary?week=2026-12-28",
  "/screens/WorthIt?id=waiting",
  ...["waiting", "skipped", "bought"].map(
    (id) => `/screens/ItemDetail?id=${id}`,
  ),
  ...["ready", "skipped"].map((id) => `/screens/Decide?id=${id}`),
];

test.each(ROUTES)(
  "%s holds only whole messages from the locale",
  async (route) => {
    await startAsPro("yearly");
    await seedGreek();
    await launch(route);
    expect(
      shownTexts().filter((text) => text && text.includes("⟦")).length,
    ).toBeGreaterThan(2);
    expect(faultsIn(shownTexts())).toEqual([]);
  },
);

test("so do onboarding, the results, History, the notifications and the widget", async () => {
  await launch();
  const texts = shownTexts();
  await seedGreek();
  await relaunch("/screens/WorthIt?id=waiting");
  for (const answer of ["daily", true, true, true])
    await choose(t(`worthIt.answers.${answer}`));
  texts.push(...shownTexts());

  await relaunch("/screens/Decide?id=ready");
  await tap(t("decide.skip"));
  texts.push(...shownTexts());
  await tap(t("common.done"));
  await openTab(t("stash.tabs.history"));
  texts.push(...shownTexts(), ...lookAtWidget().texts);
  for (const { title, body } of await Notifier.pending())
    texts.push(title, body);
  expect(faultsIn(texts)).toEqual([]);
});
