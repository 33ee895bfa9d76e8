export default {
  moneyKept: "Money kept",
  keptFrom: {
    zero: "What you skip adds up here",
    one: "from 1 thing you skipped",
    other: "from %{count} things you skipped",
  },
};
