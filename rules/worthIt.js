const yesNo = (yes, no) => [
  { value: true, points: yes },
  { value: false, points: no },
];

/** The formula. It also drives the steps and the breakdown. */
export const QUESTIONS = [
  {
    key: "usage",
    choices: [
      { value: "daily", points: 40, usesPerYear: 365 },
      { value: "weekly", points: 30, usesPerYear: 52 },
      { value: "monthly", points: 15, usesPerYear: 12 },
      { value: "rarely", points: 0 },
    ],
  },
  { key: "ownAlternative", choices: yesNo(0, 25) },
  { key: "affordable", choices: yesNo(20, 0) },
  { key: "fullPriceStillWant", choices: yesNo(15, 0) },
];

const SCORE_BANDS = [
  { key: "low", min: 0, max: 39 },
  { key: "middle", min: 40, max: 69 },
  { key: "high", min: 70, max: 100 },
];

const choiceFor = ({ key, choices }, answers) =>
  choices.find(({ value }) => value === answers?.[key]);

/** Each answer as `{ key, value, points, max }`, or null unless all four are given. */
export const breakdown = (answers) => {
  if (!QUESTIONS.every((question) => choiceFor(question, answers))) return null;
  return QUESTIONS.map((question) => ({
    key: question.key,
    value: answers[question.key],
    points: choiceFor(question, answers).points,
    max: Math.max(...question.choices.map(({ points }) => points)),
  }));
};

export const scoreAnswers = (answers) =>
  breakdown(answers)?.reduce((sum, { points }) => sum + points, 0) ?? null;

export const scoreBand = (score) => SCORE_BANDS.find(({ max }) => score <= max);

/** The answers that speak against an item, by question, strongest first. */
const DOUBTS = {
  affordable: false,
  ownAlternative: true,
  usage: "rarely",
  fullPriceStillWant: false,
};

export const isDoubt = (key, answers) => answers?.[key] === DOUBTS[key];

/** The key of the question with the strongest doubt. Null with no doubt, and with no answers. */
export const strongestDoubt = (answers) =>
  Object.keys(DOUBTS).find((key) => isDoubt(key, answers)) ?? null;

/** The keys of the answers that differ from the first ones, where those were kept. */
export const changedAnswers = ({ firstAnswers, answers }) =>
  firstAnswers && answers
    ? QUESTIONS.map(({ key }) => key).filter(
        (key) => firstAnswers[key] !== answers[key],
      )
    : [];

// "Other" and custom categories may hold anything, a takeaway too.
const LASTING_CATEGORIES = ["clothing", "electronics", "home", "hobbies"];

/** Minor units per use over a year, unrounded. Null wherever that figure would flatter the item. */
export const costPerUse = ({ priceMinor, answers }, categoryKey) =>
  priceMinor &&
  LASTING_CATEGORIES.includes(categoryKey) &&
  !strongestDoubt(answers)
    ? priceMinor / choiceFor(QUESTIONS[0], answers).usesPerYear
    : null;
