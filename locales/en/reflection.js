// Pools by category and price band. They ask about cost, alternatives and real use, and never
// why the user wants a thing, since listing reasons to buy raises the urge.
export default {
  general: [
    "What will you stop using if you buy this?",
    "What else could this money do this month?",
    "When, exactly, would you first use it?",
    "What do you do today without it?",
    "Could you borrow, rent or share one first?",
    "What would it cost to keep, beyond the price?",
    "Where will it be in six months?",
    "If someone offered you this or its price in cash, which would you take?",
  ],
  clothing: {
    low: [
      "Which three things that you own would you wear it with?",
      "What is the closest thing to it in your wardrobe?",
      "How will it look after ten washes?",
      "On which day next week would you wear it?",
    ],
    middle: [
      "What will you stop wearing if you buy this?",
      "How many times did you wear the last thing like it?",
      "Would it fit and feel right today, with no alterations?",
      "What does the same thing cost second-hand?",
    ],
    high: [
      "How many times a year would you really wear it?",
      "What would cleaning and repairs add to the price?",
      "Could you rent or borrow one for the days you have in mind?",
      "Would it have suited your life three years ago, and will it in three more?",
    ],
  },
  electronics: {
    low: [
      "Is there one in a drawer at home already?",
      "What else would you need before it works: a cable, batteries, an app?",
      "What happened to the last small gadget you bought?",
      "Could your phone do the same job?",
    ],
    middle: [
      "Which device would it replace, and where would that one go?",
      "What does a refurbished one cost?",
      "Would a repair or a new battery get you most of the way?",
      "Which of its features would you use in an ordinary week?",
    ],
    high: [
      "What will cases, cover and subscriptions add in the first year?",
      "How much less is last year's model?",
      "How many more months could your current one last?",
      "Could you try one for a weekend before paying for it?",
    ],
  },
  home: {
    low: [
      "Which shelf or drawer would it live in?",
      "What at home already does nearly the same thing?",
      "How often would it need cleaning or refilling?",
      "Would you pack it if you moved next month?",
    ],
    middle: [
      "What would have to move out to make room for it?",
      "Have you measured the spot where it would go?",
      "What do people nearby sell one for, used?",
      "In the last month, when would you have used it?",
    ],
    high: [
      "What will delivery, fitting and running it add?",
      "Could the one you have be mended or moved instead?",
      "Would it fit your next home as well as this one?",
      "Which other job at home would wait if you paid for this?",
    ],
  },
  food: {
    low: [
      "What could you make from what is in the kitchen now?",
      "What does it come to with delivery, fees and a tip?",
      "What in the fridge needs eating first?",
      "What would this cost over a month, if it became a habit?",
    ],
    middle: [
      "How many ordinary meals would the same money cover?",
      "How much of it would be eaten while it is still good?",
      "Would a smaller order be just as enjoyable?",
      "What would the same meal cost if you collected or cooked it?",
    ],
    high: [
      "How many weeks of groceries is this?",
      "Is there a taster or a smaller size to try first?",
      "Who could share it, and the cost?",
      "If it renews or repeats, what does a whole year cost?",
    ],
  },
  hobbies: {
    low: [
      "What have you bought for this hobby and not opened yet?",
      "Could a library or a friend lend you one?",
      "Which evening this week would you spend on it?",
      "What is waiting half finished?",
    ],
    middle: [
      "How many hours did you give this hobby last month?",
      "How far could you get with the kit you have?",
      "What would a used one cost?",
      "What would you need to buy next to go with it?",
    ],
    high: [
      "Could you rent one for a month and see how often it comes out?",
      "How many lessons or outings would the same money pay for?",
      "Where would it be kept between uses?",
      "What could you sell it for in a year?",
    ],
  },
  other: {
    low: [
      "What have you been using in its place?",
      "Where is the last thing that you bought at about this price?",
      "Is there a free way to get the same result?",
      "Would you walk twenty minutes to a shop for it?",
    ],
    middle: [
      "What will you stop using if you buy this?",
      "How many hours of work does this price come to?",
      "Who do you know that could lend you one?",
      "What would a simpler version cost?",
    ],
    high: [
      "Which of your plans would wait longer if you paid for this?",
      "How many months would it take to set this much aside?",
      "What will it cost to keep over the next three years?",
      "If it disappointed you, could you return or resell it?",
    ],
  },
};
