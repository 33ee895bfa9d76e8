// What a phone has and this old Hermes lacks. `URL` and `TextDecoder` are the ones that Expo installs.
import { TextDecoder } from "expo/src/winter/TextDecoder";

class TextEncoder {
  encode(text) {
    const wellFormed = text.replace(/\p{Surrogate}/gu, "\ufffd");
    const bytes = unescape(encodeURIComponent(wellFormed));
    return Uint8Array.from(bytes, (byte) => byte.charCodeAt(0));
  }
}

// A phone's `Intl` is the system's, so here it gives the answers that Node gave.
class NumberFormat {
  constructor(...settings) {
    this.format = (number) => {
      const question = JSON.stringify([settings, number]);
      const answer = globalThis.numberFormats[question];
      if (answer === undefined) throw new Error(`Node never asked ${question}`);
      return answer;
    };
  }
}

Object.assign(globalThis, {
  TextDecoder,
  TextEncoder,
  Intl: { NumberFormat },
});

for (const { prototype } of [Array, String]) {
  Object.defineProperty(prototype, "at", {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}

// It needs the codecs as it loads.
const { URL, URLSearchParams } = require("whatwg-url-minimum");
Object.assign(globalThis, { URL, URLSearchParams });
