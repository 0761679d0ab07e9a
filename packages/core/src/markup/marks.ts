import { tidySpacing } from "./spacing";

/** A line's words, and what its layout said about them. */
export type MarkedLine = {
  text: string;
  marker?: "bullet" | "number";
  /** Set on a checklist's lines. */
  ticked?: boolean;
  /** Struck through, or marked with a cross. */
  crossed: boolean;
  /** Of a Markdown heading: 1 for "#". */
  level?: number;
  /** A Markdown heading, or bold from end to end. */
  prominent: boolean;
  indent: number;
};

const QUOTED = /^(?:> ?)+/;
const STAMP = String.raw`[\d/.-]{0,10},? ?\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?(?:, [\d/.-]{3,10})?`;
/** "[18:02, 06/01/2027] Sam: ", as a chat app copies a message. */
const SENDER = new RegExp(String.raw`^(?:\[${STAMP}\]|(?=\d+[/.]\d)${STAMP} -) [^:]{1,40}: ?`, "i");
const HEADING = /^#{1,6}(?: |(?=\p{L}))/u;
/** Word's bullets come as a private character, or as the letter o before a tab. */
const WORD_BULLET = /^\s*(?:o\t|[\uf020-\uf0ff§Ø](?=\s))/;
const BULLET = /^(?:[-*+–—] |[*-](?=[\p{L}\d¼-¾][^*]*$|\[)|[•◦▪▫‣⁃∙·●○■◆◇❖➤➢►▶→][\ufe0f ]*)+/u;
const TICKED = /^(?:\[ ?[xX✓✔] ?\]|\([xX]\)|[☑☒✓✔✅🗹]\ufe0f?) ?/u;
const UNTICKED = /^(?:\[[ _]?\]|\( \)|[□▢☐⬜◻🔲]\ufe0f?) ?/u;
const TICK_AFTER = / ?(?:[☑✓✔✅]\ufe0f?|\[[xX]\])$/u;
const BOX_AFTER = / ?(?:☐|\[ \])$/;
const CROSS = /[❌✗✘🚫]\ufe0f?/gu;
const STRUCK = /~~[^~]{1,300}~~/g;
const STRUCK_THROUGHOUT = /^(~~?)([^~]{1,300})\1/;
const NUMBER =
  /^(?:\d{1,3}(?:\.\)|[.):])(?: |$|(?=\p{L}))|\(\d{1,3}\) (?=\p{Lu}\p{Ll})|\d\ufe0f?\u20e3 ?|[a-h]\) |[a-bd-h]\. (?=\p{Lu}))/u;
const LINK = /!?\[([^[\]]{0,300})\]\([^()\s]{0,2000}(?: "[^"]{0,200}")?\)/g;
const WIKI_LINK = /!?\[\[(?:[^[\]|]{1,200}\|)?([^[\]|]{1,200})\]\]/g;
const WIKI_MARK = / ?\[edit(?: \| edit source| source)?\]|(?<=\S)\[\d{1,2}\](?!\()/g;
const EMPHASIS = /(^|[ (])[*_]([^*_ ](?:[^*_]{0,300}[^*_ ])?)[*_](?=$|[ .,:;!?)])/g;
const BOLD_THROUGHOUT = /^(\*\*|__)[^*_]+\1:?$/;
const PICTOGRAPHS = /^(?:[\u2300-\u23ff\u2600-\u27bf\u2b50\u{1f300}-\u{1faff}]\ufe0f?\u200d? ?)+/u;
const TAB_WIDTH = 4;

/** An image has no words to keep. */
const linkWords = (link: string, words: string): string => (link.startsWith("!") ? "" : words);

const withoutEmphasis = (text: string): string =>
  text
    .replace(WIKI_MARK, "")
    .replace(WIKI_LINK, linkWords)
    .replace(LINK, linkWords)
    .replace(/\*\*|__|`/g, "")
    .replace(EMPHASIS, "$1$2")
    .replace(/\\(?=[.*_#()-])|\\$/g, "")
    .trim();

/** Takes off Markdown, list markers, tick boxes and invisible characters. */
export const readMarks = (raw: string): MarkedLine => {
  let text = tidySpacing(raw.replace(WORD_BULLET, "- "));
  const take = (pattern: RegExp, replacement = ""): boolean => {
    const before = text;
    text = text.replace(pattern, replacement).trim();
    return text !== before;
  };

  take(QUOTED);
  take(SENDER);
  take(/^```.*/);
  const level = HEADING.exec(text)?.[0].trim().length;
  take(HEADING);
  const bulleted = take(BULLET);
  const bold = BOLD_THROUGHOUT.test(text.replace(NUMBER, ""));
  text = withoutEmphasis(text);
  const listed = take(NUMBER);
  const boxFirst = TICKED.test(text) || UNTICKED.test(text);
  const isTicked = take(TICKED) || take(TICK_AFTER);
  const isBoxed = isTicked || take(UNTICKED) || take(BOX_AFTER);
  // Pages often number a list whose lines carry their own numbers.
  const numbered = take(NUMBER) || listed;
  take(BULLET);
  // In "~~300~~ 200 g flour" only the old amount is struck out.
  const isCorrected = /^~~[^~]{0,20}\d[^~]{0,20}~~ ?\d/.test(text);
  const struck = !isCorrected && take(STRUCK_THROUGHOUT, "$2");
  take(STRUCK);
  const crossed = take(CROSS) || struck;
  take(PICTOGRAPHS);

  return {
    text: text.replace(/ {2,}/g, " "),
    marker: numbered ? "number" : bulleted || boxFirst ? "bullet" : undefined,
    ticked: isBoxed ? isTicked : undefined,
    crossed,
    level,
    prominent: level !== undefined || bold,
    indent: raw
      .slice(0, raw.length - raw.trimStart().length)
      .replaceAll("\t", " ".repeat(TAB_WIDTH)).length,
  };
};
