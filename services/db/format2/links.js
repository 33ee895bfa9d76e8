export default {
  create: `
    CREATE INDEX itemsByEarlierSkip ON items (linkedToId) WHERE linkedToId IS NOT NULL;
    CREATE INDEX draftsByEarlierSkip ON drafts (linkedToId) WHERE linkedToId IS NOT NULL;`,
  refill: "",
};
