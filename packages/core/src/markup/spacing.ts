export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const TERMINAL_COLOUR = /\p{Cc}\[[\d;]{0,20}m/gu;
const SPACING = /[\s\p{Cc}]+/gu;
/** Text from a PDF keeps its typesetter's "ﬂour". */
const LIGATURE = /[\ufb00-\ufb06]/g;

export const tidySpacing = (text: string): string =>
  text
    .replace(TERMINAL_COLOUR, "")
    .replace(INVISIBLE, "")
    .replace(SPACING, " ")
    .replace(LIGATURE, (letters) => letters.normalize("NFKC"))
    .trim()
    .normalize("NFC");
