const MAX_SALVAGED = 40_000;

// A string ends only at a quote before punctuation or a line break, which lets stray quotes through.
const TOKEN =
  /"([^]*?)(?:(?<!\\)"(?=\s*[,:}\]\r\n])|$)(\s*:)?|-?\d+(?:\.\d+)?|\b(?:null|true|false)\b|[{}[\]]/g;

const unescape = (text) =>
  text.replace(/\\(?:u([\da-f]{4})|([nrt])|(.))/gi, (_, code, space, other) =>
    code ? String.fromCharCode(parseInt(code, 16)) : space ? " " : other,
  );

const salvage = (text) => {
  const open = [[]];
  let key;
  for (const [token, string, colon] of text.matchAll(TOKEN)) {
    if (colon) {
      key = string;
    } else if (token === "}" || token === "]") {
      if (open.length > 1) open.pop();
    } else {
      const holder = open[open.length - 1];
      const nested = token === "{" ? Object.create(null) : token === "[" && [];
      const value =
        nested ||
        (string === undefined ? Number(token) || null : unescape(string));
      if (Array.isArray(holder)) holder.push(value);
      else holder[key] ??= value;
      if (nested) open.push(nested);
    }
  }
  return open[0];
};

/**
 * Gives a function that reads one page's JSON as shops' templates write it: with raw line breaks, stray
 * quotes, missing or spare commas, or cut short. It takes one pass, where repair libraries backtrack.
 */
export const looseJsonReader = () => {
  let left = MAX_SALVAGED;
  return (json) => {
    try {
      return JSON.parse(json);
    } catch {
      const text = json.slice(0, left);
      left -= text.length;
      return salvage(text.includes('"') ? text : text.replace(/&quot;/g, '"'));
    }
  };
};
