import {
  type Action,
  does,
  isGrease,
  isGreased,
  isSmallWord,
  isWord,
  type Mention,
  type Tag,
  tagSentence,
  wordsOf,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { foodsSaid } from "./foods-said";
import { isDefinite, isOnlyNamed } from "./only-named";
import { inOrder, type Setting, saying, settingOf } from "./setting";

/** A food that a step needs the cook to have. */
export type FoodUse = Mention & {
  /** Cooked with, put on top, put on a tin or board, set beside at the end, or not plainly asked for. */
  role: "cooked" | "scattered" | "greasing" | "served" | "optional";
  /** The step treats it as already there ("strain the broth"), and does not bring it in. */
  isAtHand: boolean;
  /** "2 tbsp soft butter" or "a pinch of nutmeg", where the step says how much. */
  measured?: string;
};

type Rule = (setting: Setting) => boolean;

const anyDoes = (tags: Tag[], ...actions: Action[]): boolean =>
  tags.some((tag) => actions.some((action) => does(tag, action)));

const leavesItOpen = saying(`optional, optionally, if, as desired, as needed, favorite, favourite,
  of choice, your choice, you can, you could, you may, you might, feel free, etc, version, alternatively,
  instead, whatever, anything, such as, for an extra, variation, to your liking`);

const isOptional: Rule = ({ before, after, isInBrackets }) =>
  isInBrackets || leavesItOpen(inOrder(before)) || leavesItOpen(after);

const goesWith = saying(`top with, topped with, pair, pairs, paired, go well, goes well, up with,
  use as, use it as, use on, use it on, use in, use it in, use for, use to top, great on, great with,
  good on, good with, lovely with, delicious on, delicious with, perfect with, best with`);
const standsBeside =
  saying(`on the side, alongside, to serve, for serving, before serving, to garnish,
  for garnish, for dipping, for dunking, to go with, to go on top, to accompany`);

const isServed: Rule = ({ before, after }) =>
  before.some((tag) => does(tag, "serves") && !/^top/i.test(tag.text)) ||
  goesWith(inOrder(before)) ||
  standsBeside(after);

/** "Grease with butter", "Butter the tin". */
const isGreasing: Rule = ({ tag, clauseBefore, clauseAfter }) =>
  isGrease(tag.food) === true &&
  (anyDoes(clauseBefore, "greases") ||
    clauseBefore.some(({ text }) => /^dust/i.test(text)) ||
    (tag.verb !== undefined && clauseAfter.some(({ text }) => wordsOf(text).some(isGreased))));

/** "Scatter with parsley" and "ladle over rice", where nothing is heated after. */
const isScattered: Rule = (setting) => {
  const { before, after, clauseBefore } = setting;
  const isUnderneath =
    anyDoes(clauseBefore, "portions") &&
    clauseBefore.slice(0, 4).some((tag) => isWord(tag, "over", "onto", "on")) &&
    !isDefinite(setting);
  const isHeated = [...before, ...after].some(
    (tag) => does(tag, "heats") || /^(?:oven|heat)$/i.test(tag.text),
  );
  return (anyDoes(before, "tops") || isUnderneath) && !isHeated;
};

const standsBetween = (tag: Tag): boolean =>
  tag.kind === "word"
    ? !isSmallWord(tag.word) && !isWord(tag, "together", "little", "half", "pinch")
    : tag.kind === "tool" || (tag.kind === "verb" && (tag.form !== "past" || !tag.object));

/** Nothing but other foods, amounts and small words part it from a verb: not "children love it with ketchup". */
const isActedOn: Rule = (setting) => {
  const { tag, before } = setting;
  const nearest = before.find(standsBetween);
  if (nearest ? nearest.kind === "verb" && nearest.form !== "past" : tag.verb) return true;
  // "Bind with the mayonnaise" is a step, whatever its verb.
  const isWithThe = isWord(before.at(-2), "with", "in") || isWord(before.at(-3), "with", "in");
  return isDefinite(setting) && (isWithThe || before.some(({ kind }) => kind === "verb"));
};

const ROLES: [FoodUse["role"], Rule][] = [
  ["optional", isOptional],
  ["served", isServed],
  ["greasing", isGreasing],
  ["scattered", isScattered],
  ["cooked", isActedOn],
];

const isAtHand: Rule = ({ clauseBefore }) => {
  const lead = clauseBefore.findIndex((tag) => isWord(tag, "and", "with"));
  const own = lead < 0 ? clauseBefore : clauseBefore.slice(0, lead);
  return (
    anyDoes(own, "removes", "shapes", "turns", "washes", "cools", "stores") ||
    own.some((tag) => /^(?:use|return)$/i.test(tag.text)) ||
    own.slice(0, 3).some((tag, at) => isWord(tag, "until", "from") && isWord(own[at - 1], "the"))
  );
};

const LOOSE_AMOUNT = /\b(?:some|a little|a few|(a (?:bit|drizzle|squeeze|touch|sprinkle) of)) $/i;

const measuredAs = ({ tag, before }: Setting, text: string): string | undefined => {
  const amount = before.find(
    (each) => each.kind === "amount" && each.of?.start === tag.start && !/^an?$/i.test(each.text),
  );
  if (amount) return text.slice(amount.start, tag.start).replace(")", "") + tag.name;
  const [loose, kept] = LOOSE_AMOUNT.exec(text.slice(Math.max(0, tag.start - 16), tag.start)) ?? [];
  return loose && (kept ? `${kept.toLowerCase()} ${tag.name}` : tag.name);
};

/** The foods that a step calls for, as against those it makes, compares with or uses as verbs. */
export const findFoodUses = remember(RECENT_LINES, (text): FoodUse[] => {
  const tags = tagSentence(text);
  return foodsSaid(tags, text).flatMap(({ tag, at }) => {
    const setting = settingOf(tags, at, tag, text);
    if (isOnlyNamed(setting)) return [];
    const { name, normName, food, shelf, start, end } = tag;
    return {
      ...{ name, normName, food, shelf, start, end },
      role: ROLES.find(([, fits]) => fits(setting))?.[0] ?? "optional",
      isAtHand: isAtHand(setting),
      measured: measuredAs(setting, text),
    };
  });
});
