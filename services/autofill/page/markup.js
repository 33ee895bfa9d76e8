import { Parser } from "htmlparser2";

// A loop over every character is too slow on Hermes. So native searches find the
// places of interest, and only short stretches from there are tokenised.

const OPAQUE = /<!--|<(script|style|svg)(?=[\s>])(?![^<>]*\/>)/gi;
const ENDS = {
  comment: /-->/g,
  script: /<\/script\s*>/gi,
  style: /<\/style\s*>/gi,
  svg: /<\/svg\s*>/gi,
};
const ELEMENT_LENGTH = 6000;

/** Separates a page's scripts from its markup, and drops styles, drawings and comments. */
export const splitPage = (html) => {
  const parts = [];
  const scripts = [];
  let from = 0;
  OPAQUE.lastIndex = 0;
  for (let open; (open = OPAQUE.exec(html));) {
    const kind = open[1]?.toLowerCase() ?? "comment";
    const end = ENDS[kind];
    end.lastIndex = open.index + 2;
    const close = end.exec(html);
    parts.push(html.slice(from, open.index));
    from = OPAQUE.lastIndex = close ? end.lastIndex : html.length;
    if (kind === "script") scripts.push(html.slice(open.index, close?.index));
  }
  return { markup: parts.join("") + html.slice(from), scripts };
};

const HINTING = /^(class|id|data-(test|qa|auto|hook|cy|price-type).*)$/;

/** The names that a page's authors gave an element. Test ids help where classes are generated. */
const hintsOf = (attributes) =>
  Object.keys(attributes)
    .filter((name) => HINTING.test(name))
    .map((name) => attributes[name].slice(0, 200))
    .join(" ");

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
        at: from + parser.startIndex,
        first: runs.length,
        runs,
      };
      elements.push(open);
      if (!INLINE.test(name)) line += 1;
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
  return { elements, runs };
};

/** Where the first `limit` tags are that match a global pattern. */
export const findTags = (markup, pattern, limit) => {
  const places = [];
  for (const { index } of markup.matchAll(pattern)) {
    if (places.push(markup.lastIndexOf("<", index)) === limit) break;
  }
  return places.filter((at) => at >= 0);
};

/** The first `limit` elements whose opening tag matches a global pattern. */
export const findElements = (markup, pattern, limit) =>
  findTags(markup, pattern, limit).flatMap((at) =>
    readStretch(markup, at, ELEMENT_LENGTH, { single: true }).elements.slice(
      0,
      1,
    ),
  );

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
    readStretch(value, 0, 1000)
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
  const wanted = /<meta\s[^<]{0,600}?\b(og|product|twitter):/gi;
  const values = new Map();
  for (const { attributes } of findElements(markup, wanted, 80)) {
    const name = (attributes.property ?? attributes.name)?.toLowerCase();
    const value = attributes.content?.trim();
    if (value && !values.has(name)) values.set(name, value);
  }
  return values;
};

/** One case-insensitive pattern from several, to keep long ones readable. */
export const anyOf = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "i");
