// Node has these and Hermes does not, so code that needs them must fail here too.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "DisplayNames",
  "ListFormat",
  "Segmenter",
  "Locale",
  "supportedValuesOf",
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;
