// What a page, an app or a letter puts around a recipe. Each phrase is a whole line.
import { readHeading } from "../headings";
import { countWords, describeLine, isCountedFood, type Line } from "../line";
import { isHeading } from "./join";
import { nutritionIn } from "./nutrition";

const anyOf = (phrases: string): string =>
  `(?:${phrases
    .trim()
    .split(/\s*\n\s*/)
    .join("|")})`;

const SWITCH = anyOf(String.raw`
  (?:[\d½.]{1,3}|1/2) ?x
  us(?: customary)?|metric|imperial|(?:us )?cups|scale|units|usm
`);

const BUTTON = anyOf(String.raw`
  (?:print|pin|save|share|rate|e-?mail|bookmark|review|tweet|copy)(?: (?:it|this|the|recipe|link|now|for later|to \w+|on \w+))*
  saved|facebook|twitter|pinterest|instagram|whatsapp|yummly|flipboard
  (?:jump|skip|go|back) to (?:the )?(?:recipe|video|(?:main )?content|top|comments|\w+ facts)
  (?:add (?:all )?(?:ingredients )?to|view) (?:my |your )?(?:shopping list|grocery list|list|cart|basket|collection|favou?rites|meal plan(?:ner)?)
  (?:shop|buy) now(?: →)?|description|(?:shop|get|buy) (?:the |recipe |these )?ingredients|deselect all|select all|i made (?:it|this)
  cook(?:ing)? mode|(?:prevents?|keep) (?:your |the )?screen (?:from going dark|awake|on|from \w+)
  sign (?:in|up)|log ?in|subscribe|search|menu|home|read more|(?:show|see|view) (?:more|less|all)|watch(?: the)?(?: video)?|watch how to make (?:it|this recipe)\.?|video
  serving amount|(?:\d ){2,4}\d|\([\d,]{1,7}\)|not included in your delivery|reply
  advertisement|ad|sponsored|continue reading below
  \(?[\d.]{1,4}(?:/5)?(?: stars?)?(?: from| out of 5)? ?\(?[\d,]*\)? ?(?:votes?|ratings?|reviews?|comments?|shares?|likes?|photos?)\)?
  [\d.]{1,4} (?:stars?|out of 5(?: stars)?)|no ratings yet|(?:rating: ?)?[★☆⭐]+
  ${SWITCH}
`);

const NOTICE = anyOf(String.raw`
  page \d{1,3}(?: ?(?:of|/) ?\d{1,3})?$|- \d{1,3} -$|\d{1,2} of \d{1,2}(?:$| \d)|https?://\S+ \d{1,2}/\d{1,2}$|\d{1,2}/\d{1,2}/\d{2,4},? (?:at )?\d{1,2}:\d\d
  (?:©|copyright )|all rights reserved|this (?:post|page|recipe|site) (?:may )?contains? affiliate|as an amazon associate
  (?:photo(?:graph)?s?|image)(?: by| of| credit|:)|home ?[›»>/] |original recipe \(1x\)|(?:#\p{L}\w* ?){2,}$
  (?:from|to|cc|reply-to): .*@|(?:date|sent): |to: \p{L}+$|-* ?(?:begin )?(?:forwarded|original) message|on .{5,80} wrote:$
  sent from my |get outlook for |<?(?:media|image|video) omitted|(?:follow|tag|mention) (?:me|us|@)|subscribe\b
  posted (?:by|on|in) |from (?:the free|wiki)
`);

/** Below one of these, a card has only its footer. */
const FOOTER =
  /^(?:(?:did you |have you )?(?:tried|try|made|make|liked?|loved?|enjoy(?:ed)?) this(?: recipe)?\?|leave a (?:reply|comment|review|rating)|\d+ (?:comments?|responses?|replies)\b|share this\b|reader interactions|0?0:00 )/i;

const VALEDICTION =
  /^(?:(?:(?:lots of |much |all my |with )?love(?: you| from)?|(?:kind |best |warm )?regards|best(?: wishes)?|all the best|cheers|thanks|hugs|take care|see you \w+)[,!.]*(?: \p{Lu}\p{Ll}+){0,2}(?: ?[xXo]{1,6})?|[xX][xXo]{0,5})$/u;

const ONLY_BUTTONS = new RegExp(`^(?:${BUTTON}[ |•·/!–-]{0,3}){1,8}$`, "iu");
const IS_NOTICE = new RegExp(`^${NOTICE}`, "iu");
const SWITCHES_AFTER = new RegExp(`^(ingredients:?) ?(?:${SWITCH}[ |/–-]{0,3}){2,8}$`, "i");
const LONGEST_CHARS = 400;

const isPlainFurniture = (line: Line): boolean => {
  if (line.marker === "number" || line.text.length > LONGEST_CHARS) return false;
  // "Cups" below a number is a unit, and "2 x" above a size is a count.
  const isButton =
    line.text.length <= 120 &&
    ONLY_BUTTONS.test(line.text) &&
    !/^(?:(?:us )?cups|scale|\d x)$/i.test(line.text);
  return isButton || IS_NOTICE.test(line.text) || IS_NOTICE.test(line.raw.trim());
};

/** Where the method has begun: at the first sentence that follows a measured food. */
const methodStart = (lines: Line[]): number => {
  const list = lines.findIndex(isCountedFood);
  const start = lines.findIndex((line, at) => at > list && line.shape === "instruction");
  return start < 0 ? lines.length / 2 : start;
};

const furnitureIn = (lines: Line[]): Set<Line> => {
  const furniture = new Set(nutritionIn(lines));
  const method = methodStart(lines);
  let inFooter = false;
  lines.forEach((line, at) => {
    const [next, opensFooter] = [lines[at + 1], !line.marker && FOOTER.test(line.text)];
    const signs =
      at > method &&
      !line.marker &&
      VALEDICTION.test(line.text.replace(/^./, (letter) => letter.toLowerCase()));
    const endsFooter = isHeading(line) || line.marker === "number" || /^p\.?s\b/i.test(line.text);
    inFooter = signs || (opensFooter && at > method) || (inFooter && !endsFooter);
    // "4.6" and "Scale" are furniture only above more of it.
    const leadsOn =
      /^(?:[0-5]\.\d|scale)$/i.test(line.text) && next !== undefined && isPlainFurniture(next);
    if (inFooter || opensFooter || leadsOn || isPlainFurniture(line)) furniture.add(line);
  });
  return furniture;
};

/** Leaves out buttons, ratings, nutrition, page numbers and a letter's header and signature. */
export const withoutFurniture = (lines: Line[]): Line[] => {
  const furniture = furnitureIn(lines);
  const isDoubleSpaced = lines.slice(1).every(({ afterBlank }) => afterBlank);
  return lines
    .filter((line) => !furniture.has(line))
    .map((line) => {
      const heading = SWITCHES_AFTER.exec(line.text)?.[1];
      if (heading) return describeLine({ ...line, text: heading });
      // Copying loses a heading's type, but "Notes" on a card, or after a gap, is never a step.
      const standsOut =
        (furniture.size > 0 && countWords(line.text) <= 4) || (line.afterBlank && !isDoubleSpaced);
      const headsNotes =
        standsOut && !line.marker && !line.prominent && readHeading(line.text)?.part === "notes";
      return headsNotes ? { ...line, prominent: true } : line;
    });
};
