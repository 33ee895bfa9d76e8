const BOTH = [true, false];

/** All 32 ways to answer the worth-it questions. */
export const ALL_ANSWERS = ["daily", "weekly", "monthly", "rarely"].flatMap(
  (usage) =>
    BOTH.flatMap((ownAlternative) =>
      BOTH.flatMap((affordable) =>
        BOTH.map((fullPriceStillWant) => ({
          usage,
          ownAlternative,
          affordable,
          fullPriceStillWant,
        })),
      ),
    ),
);
