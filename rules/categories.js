export const MAX_NAME_LENGTH = 40;

/** Built-in categories by key. Their stored names identify them, since ids differ between devices. */
export const BUILT_IN_CATEGORIES = {
  clothing: "Clothing",
  electronics: "Electronics",
  home: "Home",
  food: "Food & takeaway",
  hobbies: "Hobbies",
  other: "Other",
};

/** A built-in category's key, or undefined for a custom one. */
export const categoryKey = (category) =>
  category?.builtIn
    ? Object.keys(BUILT_IN_CATEGORIES).find(
        (key) => BUILT_IN_CATEGORIES[key] === category.name,
      )
    : undefined;

export const otherCategory = (categories) =>
  categories.find((category) => categoryKey(category) === "other");
