import { I18n } from "i18n-js";
import en from "../locales/en";

const i18n = new I18n({ en });

// One pass, so that an item named "%{price}" is shown as typed and never expanded.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);

export const t = (key, values) => i18n.t(key, values);
