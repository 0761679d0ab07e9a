import { LIMITS } from "../schemas";
import { measureAtStart } from "../units";
import type { Draft } from "./draft";
import { type Heading, isFact, readField, readHeading, readServings, readYield } from "./headings";
import { splitIngredients } from "./inline-list";
import { describeLine, endsSentence, isMeasured, type Line, namesFood } from "./line";
import { type PlainLine, stripMarkup, tidySpacing } from "./markup";
import type { Outline } from "./outline";

const RULE = /^(?:[-_*=—] ?){3,}$/;
const PART_OF_DISH = /^(for the [^:,.]{1,40}): ?(.+)$/i;
const BRACKETED = /^\[(.{2,200})\]$/;
const HOW_TO = /^how to /i;

/** "100 g", but not "4 cloves", which may be the spice. */
const isOnlyAmount = ({ text, marker }: PlainLine): boolean =>
  !marker && measureAtStart(text)?.text === text && !namesFood(text);

/** Returns a function that takes raw lines, acts on headings and facts, and passes on the rest. */
export const createLineRouter = (draft: Draft, outline: Outline): ((raw: string) => void) => {
  let afterBlank = false;
  /** "Step 2" on a line of its own numbers the next one. */
  let numbering: PlainLine | undefined;
  /** Copying from a web page can leave an amount on the line above its food. */
  let amount = "";

  const addItems = (texts: string[]): void => {
    for (const text of texts) {
      const line = describeLine(stripMarkup(`- ${text.replace(/\.$/, "")}`), false);
      outline.add({ ...line, shape: line.shape === "measured" ? "measured" : "phrase" });
    }
  };

  const takeAside = ({ part, inline }: Heading, line: Line): boolean => {
    if (!outline.standsApart(line)) {
      outline.add(inline ? line : { ...line, shape: "label" });
    } else if (inline) {
      if (part === "notes") draft.remarks.push(line.text);
    } else if (outline.part()) outline.open(part);
    return true;
  };

  const takeHeading = (heading: Heading, line: Line): boolean => {
    const { part, group, inline } = heading;
    if (part === "notes" || part === "clutter") return takeAside(heading, line);
    const open = outline.part();
    if (open === undefined && HOW_TO.test(line.text) && !line.text.endsWith(":")) return false;
    if (open === "steps" && inline && (part === "steps" || line.marker)) return false;
    outline.open(part, group);
    if (!inline) return true;
    if (part === "steps") outline.add(describeLine(stripMarkup(inline), false));
    else addItems(part === "ingredients" ? splitIngredients(inline) : [inline]);
    return true;
  };

  const takeFact = (line: Line): boolean => {
    const open = outline.part();
    // "4 portions (150 g each) salmon" is an ingredient.
    if (line.shape === "measured" && namesFood(line.text)) return false;
    const fact = isFact(line.text);
    if (fact || open === undefined) draft.servings ??= readServings(line.text);
    const isStep =
      open === "steps" && !outline.standsApart(line) && (line.marker || endsSentence(line.text));
    // Too many to be the servings, so the cook reads it in the summary.
    if (fact && !isStep && readYield(line.text) > LIMITS.maxServings) draft.remarks.push(line.text);
    return fact && !isStep;
  };

  const takeField = ({ text }: Line): boolean => {
    const field = outline.part() === undefined ? readField(text) : undefined;
    if (field?.[0] === "title") draft.title ??= field[1];
    else if (field) draft.remarks.push(field[1]);
    return field !== undefined;
  };

  const takePartOfDish = ({ text }: Line): boolean => {
    const [, group, items] = (outline.part() === "ingredients" && PART_OF_DISH.exec(text)) || [];
    if (!items || endsSentence(items)) return false;
    outline.open("ingredients", group);
    addItems(splitIngredients(items));
    return true;
  };

  const route = (line: Line): void => {
    if (takeField(line) || takeFact(line)) return;
    const heading = readHeading(line.text);
    if (heading?.part === "ingredients") draft.servings ??= readServings(line.text);
    if ((heading && takeHeading(heading, line)) || takePartOfDish(line)) return;
    outline.add(line);
  };

  return (raw) => {
    const bracketed = outline.part() && BRACKETED.exec(tidySpacing(raw))?.[1];
    // A rule ends the group above it, like a sub-heading with no words.
    if (bracketed || RULE.test(tidySpacing(raw))) {
      const text = bracketed ?? "";
      outline.add({ text, shape: "label", prominent: false, namesStep: false, afterBlank });
      afterBlank = true;
      return;
    }
    const plain = stripMarkup(raw);
    if (outline.part() === "ingredients" && isOnlyAmount(plain)) amount = `${plain.text} `;
    else if (/\p{L}/u.test(plain.text)) {
      const carried = numbering && { marker: "number" as const, namesStep: numbering.namesStep };
      const standsAlone = isMeasured(plain.text) || readHeading(plain.text);
      const text = standsAlone ? plain.text : amount + plain.text;
      if (amount && standsAlone) addItems([amount]);
      route(describeLine({ ...plain, ...carried, text }, afterBlank));
      amount = "";
      afterBlank = false;
      numbering = undefined;
    } else if (plain.marker === "number") numbering = plain;
    else afterBlank = true;
  };
};
