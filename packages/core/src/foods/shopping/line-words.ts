import { wordSet } from "../word-set";
import { wordsOf } from "../words";

/** Tuna "packed in oil" comes with its oil, where raisins "plumped in rum" need the rum. */
export const SOLD_WITH = wordSet(`
  packed canned tinned jarred bottled preserved pickled cured smoked stored flavored flavoured infused
  stuffed filled used served replaced substituted
`);

const OTHER_STATES = wordSet("dried frozen canned tinned ground");

/** The "dried" of "fresh thyme (or dried)": the same food, bought another way. */
export const isOtherState = (word: string): boolean => OTHER_STATES.has(word.toLowerCase());

const OF_ITSELF = wordSet("juice zest syrup brine fat leaf seed rib bone");

/** The "juice" of "1 tin peaches, with the juice" is no further food. */
export const isOfItself = (name: string): boolean => OF_ITSELF.has(wordsOf(name).join(" "));

const RUNNING_LOW =
  /\b(?:low|(?:almost|nearly) (?:empty|out|gone|finished)|(?:a )?(?:bit|little|drop|splash) left|not much|last)\b(?![ -](?:fat|salt|sodium|week|month|night|\w+day))/i;

/** Whether a kitchen note says that little is left. */
export const saysRunningLow = (note: string): boolean => RUNNING_LOW.test(note);

const TAKEN = new Map<string, "zest" | "juice">([
  ["zest", "zest"],
  ["zested", "zest"],
  ["rind", "zest"],
  ["juice", "juice"],
  ["juiced", "juice"],
]);

/** The one part of a fruit that a note takes, if it leaves the other. */
export const onlyPartTaken = (note: string): "zest" | "juice" | undefined => {
  const [part, other] = new Set(wordsOf(note).flatMap((word) => TAKEN.get(word) ?? []));
  return other ? undefined : part;
};
