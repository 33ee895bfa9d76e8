export default {
  title: "Worth it?",
  // For each question: `ask` and `help`, `askAgain` on Decide, a `chip` for each answer, the
  // `doubt` as a headline, and what `changed` to each answer.
  general: {
    usage: {
      ask: "How often would you use it?",
      help: "For a gift, think of who gets it.",
      askAgain: "How often would you really use it?",
      chip: {
        daily: "Daily use",
        weekly: "Weekly use",
        monthly: "Monthly use",
        rarely: "Rare use",
      },
      doubt: "You said you would rarely use it",
    },
    ownAlternative: {
      ask: "Do you already have something that does the job?",
      help: "Anything that would do counts, even if it is older or plainer.",
      askAgain: "Does what you have still do the job?",
      chip: { true: "Have something similar", false: "Nothing similar" },
      doubt: "You said you have something that does the job",
      changed: {
        true: "You said you had nothing similar, now you do",
        false: "You said you had something similar, now you don't",
      },
    },
    affordable: {
      ask: "Can you afford it right now?",
      help: "Without borrowing, or touching money that is meant for something else.",
      askAgain: "Can you afford it now?",
      chip: { true: "Can afford it", false: "Can't afford it" },
      doubt: "You said you can't afford it right now",
      changed: {
        true: "You said you couldn't afford it, now you can",
        false: "You said you could afford it, now you can't",
      },
    },
    fullPriceStillWant: {
      ask: "Would you still want it at full price?",
      help: "With no sale, offer or deadline. If there is none, think of today's price.",
      askAgain: "Would you want it at full price now?",
      chip: { true: "Even at full price", false: "Only on sale" },
      doubt: "You said you only want it on sale",
      changed: {
        true: "You said only on sale, now even at full price",
        false: "You said even at full price, now only on sale",
      },
    },
  },
  // Built-in categories with words of their own. The rest is the general text.
  clothing: {
    usage: {
      ask: "How often would you wear it?",
      help: "Think of an ordinary week. For a gift, think of who gets it.",
      askAgain: "How often would you really wear it?",
      chip: {
        daily: "Daily wear",
        weekly: "Weekly wear",
        monthly: "Monthly wear",
        rarely: "Rarely worn",
      },
      doubt: "You said you would rarely wear it",
    },
    ownAlternative: {
      help: "Anything in your wardrobe that you would wear on the same days.",
    },
  },
  food: {
    usage: {
      ask: "How often do you order it?",
      help: "This, or something much like it.",
      askAgain: "How often do you really order it?",
      chip: {
        daily: "Ordered daily",
        weekly: "Ordered weekly",
        monthly: "Ordered monthly",
        rarely: "Rarely ordered",
      },
      doubt: "You said you rarely order it",
    },
    ownAlternative: {
      ask: "Is there food at home that would do?",
      help: "The fridge, the freezer and the cupboard all count.",
      askAgain: "Is there still food at home?",
      chip: { true: "Food at home", false: "Nothing at home" },
      doubt: "You said there is food at home",
      changed: {
        true: "You said there was nothing at home, now there is food",
        false: "You said there was food at home, now there isn't",
      },
    },
    fullPriceStillWant: {
      help: "With no offer or code, and with delivery and fees on top.",
    },
  },
  answers: {
    daily: "Daily",
    weekly: "Weekly",
    monthly: "Monthly",
    rarely: "Rarely",
    true: "Yes",
    false: "No",
  },
  rarelyHelp: "A few times, or just once",
  recentBuys: "You bought before in %{category}",
  budgetLeft: "<b>%{amount}</b> of %{month}'s budget is left",
  budgetOver: "%{month} is already <b>%{amount} over</b> budget",

  noDoubt: {
    waiting: "Your answers raise no doubts, and the wait still runs",
    ready: "Your answers raise no doubts",
    decided: "Your answers raised no doubts",
  },
  score: "Worth-it score %{score}",
  chip: "Worth-it %{score}",
  outOf100: "Worth-it score %{score} of 100",
  notScored: "Not scored",
  showPoints: "How the score adds up",
  points: "%{points} of %{max}",
  perUse: "About %{amount} a use over a year",
  perUseTiny: "Under %{amount} a use over a year",
  record: {
    regret:
      "You regretted <b>%{regret} of %{answered}</b> similarly scored buys you looked back on",
    glad: "You were glad of <b>%{glad} of %{answered}</b> similarly scored buys you looked back on",
  },

  said: {
    rarely: "You said rarely.",
    true: "You said yes.",
    false: "You said no.",
  },
  usageChanged: "You said %{before}, now %{after}",
  usageWords: {
    daily: "daily",
    weekly: "weekly",
    monthly: "monthly",
    rarely: "rarely",
  },
  scoreChanged: {
    sinceStashed: {
      active: "%{first} when you stashed it, %{score} now",
      decided: "%{first} when you stashed it, %{score} when you decided",
    },
    sinceLater: {
      active: "%{first} at first, %{score} now",
      decided: "%{first} at first, %{score} when you decided",
    },
  },

  answer: "Answer 4 questions",
  answerAgain: "Answer again",
  changeHint: "Changes this answer",
  frozen: "Answers can't change once an item is decided.",
};
