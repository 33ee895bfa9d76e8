import { Parser } from "htmlparser2";

// A loop over every character is too slow on Hermes. So native searches find the
// places of interest, and only short stretches from there are tokenised.

const OPAQUE = /<!--|<(script|style|svg)(?=[\s>])(?![^<>]{0,1000}\/>)/gi;
const JSON_LD = /^[^>]*ld(\+|&#x2B;|&#43;)json/i;
const ENDS = {
  comment: /-->/g,
  script: /<\/script\s*>/gi,
  style: /<\/style\s*>/gi,
  svg: /<\/svg\s*>/gi,
};

// Reading holds the phone's one thread, so each step has a limit that real pages stay within.
const MAX_MARKUP = 1_500_000;
const MAX_SCRIPTS = 2_500_000;
const MAX_BLOCKS = 8000;
const MAX_ELEMENTS = 3000;
const MAX_DEPTH = 200;
const ELEMENT_LENGTH = 6000;

/** Separates a page into its `markup`, its `scripts` and its blocks of `jsonLd`, and drops styles, drawings and comments. */
export const splitPage = (html) => {
  const parts = [];
  const scripts = [];
  const blocks = [];
  const room = { markup: MAX_MARKUP, scripts: MAX_SCRIPTS };
  const take = (kind, start, end) => {
    const text = html.slice(start, Math.min(end, start + room[kind]));
    room[kind] -= text.length;
    return text;
  };
  let from = 0;
  OPAQUE.lastIndex = 0;
  for (
    let open;
    room.markup && parts.length < MAX_BLOCKS && (open = OPAQUE.exec(html));
  ) {
    const kind = open[1]?.toLowerCase() ?? "comment";
    const end = ENDS[kind];
    end.lastIndex = open.index + 2;
    const close = end.exec(html);
    parts.push(take("markup", from, open.index));
    from = OPAQUE.lastIndex = close ? end.lastIndex : html.length;
    if (kind !== "script") continue;
    // Metadata often comes last, after megabytes of state.
    const script = html.slice(open.index, close?.index);
    if (JSON_LD.test(script.slice(0, 300)))
      blocks.push(script.slice(script.indexOf(">") + 1));
    else scripts.push(take("scripts", open.index, open.index + script.length));
  }
  return {
    markup: parts.join("") + take("markup", from, html.length),
    scripts: scripts.join(""),
    jsonLd: blocks,
  };
};

const HINTING = /^(class|id|data-(test|qa|auto|hook|cy|price-type).*)$/;

/** The names that a page's authors gave an element. Test ids help where classes are generated. */
const hintsOf = (attributes) =>
  Object.keys(attributes)
    .filter((name) => HINTING.test(name))
    .map((name) => attributes[name].slice(0, 200))
    .join(" ")
    .slice(0, 500);

const INLINE =
  /^(a|b|bdi|big|del|em|font|i|ins|label|mark|s|small|span|strike|strong|su[bp]|u)$/;

/**
 * Tokenises a stretch of markup into flat lists, so that no nesting can overflow the stack.
 * An element holds the runs of text from its `first` up to its `last`. Runs on one `line` have only inline tags between them.
 */
export const readStretch = (markup, from, length, { single } = {}) => {
  const elements = [];
  const runs = [];
  let open = null;
  let run = null;
  let line = 0;
  const parser = new Parser({
    onopentag(name, attributes) {
      open = {
        name,
        attributes,
        hints: hintsOf(attributes),
        parent: open,
        depth: (open?.depth ?? 0) + 1,
        at: from + parser.startIndex,
        first: runs.length,
        runs,
      };
      elements.push(open);
      if (!INLINE.test(name)) line += 1;
      if (open.depth > MAX_DEPTH || elements.length > MAX_ELEMENTS)
        parser.pause();
      run = null;
    },
    ontext(text) {
      if (run) run.text += text;
      else runs.push((run = { text, element: open, line }));
    },
    onclosetag() {
      if (!open) return;
      open.last = runs.length;
      if (!INLINE.test(open.name)) line += 1;
      open = open.parent;
      run = null;
      if (single && !open) parser.pause();
    },
  });
  parser.end(markup.slice(from, from + length));
  return { elements, runs, length: parser.endIndex + 1 };
};

/** Where the first `limit` tags are that match a global pattern. */
export const findTags = (markup, pattern, limit) => {
  const places = [];
  let tries = 0;
  for (const { index } of markup.matchAll(pattern)) {
    const from = Math.max(0, index - ELEMENT_LENGTH);
    const at = markup.slice(from, index + 1).lastIndexOf("<");
    if (at >= 0) places.push(from + at);
    if (++tries === limit) break;
  }
  return places;
};

/** The first `limit` elements whose opening tag matches a global pattern, as far as a `budget` of characters goes. */
export const findElements = (
  markup,
  pattern,
  limit,
  budget = 3 * ELEMENT_LENGTH,
) => {
  const found = [];
  let left = budget;
  for (const at of findTags(markup, pattern, limit)) {
    const allowed = Math.min(left, ELEMENT_LENGTH);
    const {
      elements: [element],
      length,
    } = readStretch(markup, at, allowed, { single: true });
    if (element) found.push(element);
    left -= element ? length : allowed;
    if (left <= 0) break;
  }
  return found;
};

/** Whether an element is another, or has it inside. */
export const holds = (outer, inner) => {
  let up = inner;
  while (up && up !== outer) up = up.parent;
  return Boolean(up);
};

/** Equal for elements that one template has stamped out. */
export const pathOf = (element) =>
  [element, element?.parent, element?.parent?.parent]
    .map((step) => `${step?.name}.${step?.attributes.class}`)
    .join();

export const tidy = (text) => text.replace(/\s+/g, " ").trim();

export const runsOf = ({ runs, first, last }) => runs.slice(first, last);

export const textOf = (element) =>
  tidy(
    runsOf(element)
      .map(({ text }) => text)
      .join(" "),
  );

/** Text with its entities decoded and its tags dropped, as metadata often has both. */
export const plainText = (value) =>
  tidy(
    readStretch(value, 0, 500)
      .runs.map(({ text }) => text)
      .join(" "),
  );

const HIDING = /(^|\s)((\w{1,2}-)?(hidden|hide|hdn)|d-none)(\s|$)/;

export const isHidden = ({ name, attributes, hints }) =>
  name === "template" ||
  // React streams finished parts of a page in hidden blocks with ids such as "S:1".
  ("hidden" in attributes && !/^S:/.test(attributes.id)) ||
  /display: ?none/.test(attributes.style ?? "") ||
  // "hidden md:block" shows on wider screens.
  (HIDING.test(hints) && !/:(block|flex|grid|inline)|d-(md|lg)-/.test(hints));

/** The page's `<meta>` values by lower-case name. The first of each name wins. */
export const readMetaTags = (markup) => {
  const wanted = /(?:property|name)=["']?(?:og|product|twitter):/gi;
  const values = new Map();
  for (const { attributes } of findElements(markup, wanted, 80, 40_000)) {
    const name = (attributes.property ?? attributes.name)?.toLowerCase();
    const value = attributes.content?.trim();
    if (value && !values.has(name)) values.set(name, value);
  }
  return values;
};

/** One case-insensitive pattern from several, to keep long ones readable. */
export const anyOf = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "i");
