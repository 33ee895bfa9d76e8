import { I18n } from "i18n-js";
import locales from "../locales";

export const i18n = new I18n({}, { enableFallback: true });
// The constructor would copy every message at launch.
i18n.translations = locales;

const BOLD = /<\/?b>/g;

// One pass, so that an item named "%{price}" or "<b>" is shown as typed and never expanded.
const fill = (text, values) =>
  text.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);

i18n.interpolate = (_, message, { onMessage, ...values }) => {
  onMessage?.(message);
  return fill(message.replace(BOLD, ""), values);
};

export const t = (key, values) => i18n.t(key, values);

/** A message as `{ text, bold }` parts, split at its `<b>` marks. */
export const tParts = (key, values) => {
  let marked;
  const plain = t(key, {
    ...values,
    onMessage: (message) => (marked = message),
  });
  return (marked ?? plain)
    .split(BOLD)
    .map((text, index) => ({ text: fill(text, values), bold: index % 2 === 1 }))
    .filter(({ text }) => text);
};

/** The parts of several whole sentences as one run, leaving out those that have nothing to say. */
export const joinSentences = (sentences) =>
  sentences
    .filter(Boolean)
    .flatMap((parts, index) =>
      index === 0
        ? parts
        : [{ text: t("common.sentenceSeparator"), bold: false }, ...parts],
    );

export const plainText = (parts) => parts.map(({ text }) => text).join("");
