import {
  does,
  isMadeThing,
  isNamedAfterAFood,
  isPlural,
  isTapWater,
  isVagueFood,
  isWord,
  normName,
  type Tag,
  wordsOf,
} from "../foods";
import { inOrder, type Setting, saying } from "./setting";

type Rule = (setting: Setting) => boolean;

/** The few words that lead up to the food, back to any that start another thought. */
const leadOf = ({ before }: Setting, most: number): Tag[] => {
  const near = before.slice(0, most);
  const end = near.findIndex(
    (tag, at) =>
      isWord(tag, "and", "then", "with", "in") ||
      (does(tag, "adds") && !isWord(near[at - 1], "off")) ||
      (at > 0 && tag.clause !== near[at - 1]?.clause),
  );
  return inOrder(end < 0 ? near : near.slice(0, end));
};

/** "The stock" and "the remaining chopped nuts" are spoken of as already there. */
export const isDefinite: Rule = ({ clauseBefore }) => {
  const nearest = clauseBefore
    .slice(0, 3)
    .find((tag) => /^(?:the|remaining|reserved|to)$/i.test(tag.text));
  return nearest !== undefined && !isWord(nearest, "to");
};

/** "Pesto: blend the basil…" */
const isHeading: Rule = ({ before, gapAfter }) => before.length === 0 && /^(?::|$)/.test(gapAfter);

const isQuoted: Rule = ({ gapBefore }) => /["“]$/.test(gapBefore);

const asksForOutcome = saying("for, to get");

/** "For Greek yogurt, strain it" says what comes out. */
const isOutcome: Rule = ({ before, clauseBefore }) =>
  before.length <= 4 &&
  before.length === clauseBefore.length &&
  asksForOutcome(inOrder(before).slice(0, isWord(before.at(-1), "to") ? 2 : 1));

const compares = saying(`like, resemble, resembles, resembling, as you would, wherever you would,
  such as, e g, than, size of, consistency of, texture of, color of, colour of, shade of, thickness of,
  shape of, smell of, smells of, taste of, tastes of`);

/** "Until it looks like breadcrumbs", "as thick as cream". */
const isLikeness: Rule = (setting) => {
  const lead = leadOf(setting, 6);
  return compares(lead) || lead.filter((tag) => isWord(tag, "as")).length > 1;
};

const rulesOut = saying("instead of, without, no, not, dont, never, or, its, their, leaving");

/** "Without oil", "or use lard", "drain off the fat". */
const isLeftOut: Rule = (setting) => {
  const lead = leadOf(setting, 5);
  const isPouredOff = lead.some((tag, at) => isWord(tag, "off") && lead[at - 1]?.kind === "verb");
  return rulesOut(lead.slice(-4)) || isPouredOff || lead.some((tag) => does(tag, "discards"));
};

const becomes = saying("turns, becomes, form, forms, make, makes, making");
const aimsAt = saying("until, till, so, to a, to an");

/** What the cooking comes to: "to a thick jam", "until you have crumbs". Not "until the butter melts". */
const isResult: Rule = (setting) => {
  const lead = leadOf(setting, 12);
  const isGroundTo =
    lead.slice(-2).some((tag) => isWord(tag, "to")) &&
    setting.clauseBefore.some((tag) => does(tag, "grinds"));
  const isAimedAt = aimsAt(lead) || isGroundTo || lead.slice(-4).some((tag) => isWord(tag, "into"));
  return becomes(lead.slice(-4)) || (isAimedAt && !isDefinite(setting));
};

/** "Pipe it in sausages" gives a shape. */
const isAShape: Rule = ({ tag, clauseBefore }) =>
  isWord(clauseBefore[0], "in") &&
  isPlural(tag.name) &&
  clauseBefore[1]?.kind !== "verb" &&
  clauseBefore.some((each) => does(each, "portions") || does(each, "shapes") || does(each, "cuts"));

const weighsDown = saying("weigh down, weight down, weighted down, weigh it down, weight it down");

/** "Weigh it down with a tin of beans". */
const isAWeight: Rule = ({ clauseBefore }) => weighsDown(inOrder(clauseBefore));

const nextWordOf = ({ clauseAfter }: Setting): string =>
  wordsOf(clauseAfter[0]?.text ?? "")[0] ?? "";

/** "The egg mixture", "walnut-sized". */
const describesAnother: Rule = (setting) =>
  isNamedAfterAFood(nextWordOf(setting)) && setting.clauseAfter[0]?.kind !== "verb";

/** "Rice is done when…" */
const isTheSubject: Rule = ({ clauseAfter }) =>
  isWord(clauseAfter[0], "is", "are", "was", "has", "will", "can", "work", "works");

const chats = saying(`i, my, we, our, traditionally, think, substitute, swap, leftover, leftovers,
  store, note, notes, tips`);

/** The writer talks about the recipe, and gives no step of it. */
const isInAnAside: Rule = ({ before }) => chats(inOrder(before));

/** A batter is made on the way, and so are "butter cream" and "lemon glaze". */
const isMadeOnTheWay: Rule = (setting) => {
  const { tag, clauseBefore } = setting;
  const joined = normName(`${clauseBefore[0]?.text ?? ""}${tag.name}`);
  const next = setting.clauseAfter[0]?.kind === "verb" ? "" : nextWordOf(setting);
  return [tag.normName, next, joined].some(isMadeThing);
};

const isNothingNew: Rule = ({ tag }) => isTapWater(tag.name) || isVagueFood(tag.normName);

const RULES: Rule[] = [
  isHeading,
  isQuoted,
  isOutcome,
  isLikeness,
  isLeftOut,
  isResult,
  isAShape,
  isAWeight,
  describesAnother,
  isTheSubject,
  isInAnAside,
  isMadeOnTheWay,
  isNothingNew,
];

/** Whether a step only speaks of a food, so that the cook need not have it. */
export const isOnlyNamed: Rule = (setting) => RULES.some((fits) => fits(setting));
