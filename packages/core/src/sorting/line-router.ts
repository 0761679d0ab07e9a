import { tagSentence } from "../foods";
import { tidySpacing } from "../markup";
import { LIMITS } from "../schemas";
import {
  type Heading,
  isCredit,
  isFact,
  readField,
  readHeading,
  readServings,
  readYield,
} from "./headings";
import { splitIngredients } from "./inline-list";
import { addRemark, type Ledger, place } from "./ledger";
import { countWords, endsSentence, type Line, namesFood } from "./line";
import type { Outline } from "./outline";
import { readLine } from "./read-line";

const PART_OF_DISH = /^(for the [^:,.]{1,40}): ?(.+)$/i;
const BRACKETED = /^\[(.{2,200})\]$/;
const SUBJECT = /^subject: (?:(?:re|fwd?): ?)*(.+)/i;
const HOW_TO = /^how to /i;
const LINK_ADDRESS = /\]\((https?:[^()\s]{1,300})\)/;
/** "Bake: 25 minutes" gives a time above the list, and is a step in the method. */
const STAGE_AND_TIME =
  /^(?!prep|total|active|time|serv|yield|makes|portions|feeds)\p{L}+:? ?(?:about )?\d/iu;

/** Returns a function that takes lines, acts on headings and facts, and passes on the rest. */
export const createLineRouter = (ledger: Ledger, outline: Outline): ((line: Line) => void) => {
  const addItems = (texts: string[], from: Line): void => {
    for (const text of texts) {
      const line = readLine(`- ${text.replace(/\.$/, "")}`, { ...from, afterBlank: false });
      outline.add({ ...line, shape: line.shape === "measured" ? "measured" : "phrase" });
    }
  };

  const open = ({ part, group }: Heading, line: Line): void => {
    outline.open(part, group ? { text: group, sources: line.sources } : undefined);
    if (part !== "clutter") place(ledger, line);
  };

  const takeAside = (heading: Heading, line: Line): boolean => {
    const { part, inline } = heading;
    if (!outline.standsApart(line) && (part === "notes" || line.marker)) {
      outline.add(inline ? line : { ...line, shape: "label" });
    } else if (inline) {
      if (part === "notes") addRemark(ledger, line);
    } else if (outline.part()) open(heading, line);
    return true;
  };

  const takeHeading = (heading: Heading, line: Line): boolean => {
    const { part, inline } = heading;
    if (part === "notes" || part === "clutter") return takeAside(heading, line);
    const current = outline.part();
    if (
      current === undefined &&
      HOW_TO.test(line.text) &&
      !line.text.endsWith(":") &&
      !/ (?:it|them|this|to)$/i.test(line.text)
    )
      return false;
    // A card's footer files the recipe under "Method: Baking".
    const isFiling =
      part === "steps" &&
      inline &&
      ledger.steps.length > 0 &&
      countWords(inline) <= 2 &&
      !endsSentence(inline);
    if (isFiling) return true;
    if (current === "steps" && inline && (part === "steps" || line.marker)) return false;
    open(heading, line);
    if (!inline) return true;
    if (part === "steps") outline.add(readLine(inline, { ...line, afterBlank: false }));
    else addItems(part === "ingredients" ? splitIngredients(inline) : [inline], line);
    return true;
  };

  const isStep = (line: Line): boolean => {
    const current = outline.part();
    if (line.marker === "number" && STAGE_AND_TIME.test(line.text)) return true;
    const isStage = STAGE_AND_TIME.test(line.text);
    if (current === "ingredients")
      return (
        isStage &&
        (!line.text.includes(":") || tagSentence(line.text).some(({ kind }) => kind === "heat"))
      );
    if (current !== "steps" || (!line.marker && /^(?:yields?|serves|makes):/i.test(line.text)))
      return false;
    return (
      isStage ||
      (!outline.standsApart(line) && (line.marker !== undefined || endsSentence(line.text)))
    );
  };

  const takeCredit = (line: Line): boolean => {
    if (!isCredit(line.text) || line.marker === "number") return false;
    const address = LINK_ADDRESS.exec(line.raw)?.[1];
    addRemark(ledger, address ? { ...line, text: `${line.text} (${address})` } : line, true);
    return true;
  };

  const takeFact = (line: Line): boolean => {
    // "4 portions (150 g each) salmon" is an ingredient.
    if (line.shape === "measured" && namesFood(line.text)) return false;
    const fact = isFact(line.text);
    if (fact || outline.part() === undefined) ledger.servings ??= readServings(line.text);
    if (!fact || isStep(line)) return false;
    const count = readYield(line.text);
    const saysOnlyServings =
      count === ledger.servings &&
      countWords(line.text) <= (/^makes|^yield/i.test(line.text) ? 2 : 3);
    if (saysOnlyServings) place(ledger, line);
    // Too many to be the servings, so the cook reads it in the summary.
    else addRemark(ledger, line, count <= LIMITS.maxServings);
    return true;
  };

  const takeField = (line: Line): boolean => {
    const subject = outline.part() === undefined && SUBJECT.exec(line.text)?.[1];
    if (subject) {
      ledger.subject ??= { ...line, text: subject };
      return true;
    }
    const [field, text] = (outline.part() === undefined && readField(line.text)) || [];
    if (field === "title" && ledger.title === undefined) {
      ledger.title = text;
      place(ledger, line);
    } else if (text) addRemark(ledger, { ...line, text }, field === "title");
    return field !== undefined;
  };

  const takePartOfDish = (line: Line): boolean => {
    const [, group, items] =
      (outline.part() === "ingredients" && PART_OF_DISH.exec(line.text)) || [];
    if (!items || endsSentence(items)) return false;
    open({ part: "ingredients", group }, line);
    addItems(splitIngredients(items), line);
    return true;
  };

  return (line) => {
    const bracketed = outline.part() && BRACKETED.exec(tidySpacing(line.raw))?.[1];
    // A rule ends the group above it, like a sub-heading with no words.
    if (bracketed || line.isRule) {
      outline.add({ ...line, text: bracketed ?? "", shape: "label", marker: undefined });
      return;
    }
    if (!/\p{L}/u.test(line.text) || takeField(line) || takeCredit(line) || takeFact(line)) return;
    const heading = readHeading(line.text);
    if (heading?.part === "ingredients") ledger.servings ??= readServings(line.text);
    if ((heading && takeHeading(heading, line)) || takePartOfDish(line)) return;
    outline.add(line);
  };
};
