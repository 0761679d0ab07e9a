import { wordsOf } from "../foods";
import type { RecipeBody, Step } from "../schemas";
import type { Fault } from "./fault";

/** "Chill for 30 minutes" may well come twice; a longer step does not. */
const SHORTEST_UNIQUE_WORDS = 8;
const ALIKE_SHARE = 0.9;

const FINISHED = /(?:[.!?。]["”'’)*]*|\ufe0f|[)\u2600-\u27bf\u{1f300}-\u{1faff}])$/u;
const DANGLING =
  /(?:[,(–-]|\b(?:a|an|and|at|for|from|into|is|of|onto|or|the|then|to|until|with|your|about)|\b(?:for|about) \d+)$/i;
const CLOSES_RECIPE = /\b(?:serv(?:e|ing)|enjoy|eat|garnish|store)\b/i;

const shareInCommon = (ours: Set<string>, theirs: Set<string>): number =>
  [...ours].filter((word) => theirs.has(word)).length / Math.max(ours.size, theirs.size);

/** The steps that say an earlier one again, word for word or nearly. */
export const findRepeats = (steps: Step[]): { step: Step; exact: boolean }[] => {
  const read = steps.map((step) => {
    const words = wordsOf(step.text);
    return { step, text: words.join(" "), words: new Set(words) };
  });
  return read.flatMap(({ step, text, words }, at) => {
    const isLong = words.size >= SHORTEST_UNIQUE_WORDS;
    const earlier = read
      .slice(isLong ? 0 : Math.max(0, at - 1), at)
      .filter((other) => other.step.group === step.group);
    const exact = earlier.some((other) => other.text === text);
    const alike =
      isLong && earlier.some((other) => shareInCommon(words, other.words) >= ALIKE_SHARE);
    return exact || alike ? [{ step, exact }] : [];
  });
};

export const repeatedSteps = ({ steps }: RecipeBody): Fault[] =>
  findRepeats(steps).map(({ step, exact }) => ({
    kind: "repeated_step",
    message: `Step ${steps.indexOf(step) + 1} repeats an earlier step.`,
    blocking: exact,
    subject: step.text,
  }));

export const cutOffSteps = ({ steps }: RecipeBody): Fault[] => {
  const endings = steps.map(({ text }) => text.slice(-24));
  const punctuated = endings.filter((end) => FINISHED.test(end)).length >= steps.length / 2;
  return steps.flatMap(({ text }, at) => {
    const ending = endings[at] ?? "";
    const runsOn = /^\p{Ll}/u.test(steps[at + 1]?.text ?? "") && /^\p{Lu}/u.test(text);
    const dangles = !runsOn && DANGLING.test(ending.replace(/ ?(?:\.{3}|…)$/, ""));
    // A reply that runs out of room stops in its last step.
    const isLast = at === steps.length - 1;
    const trailsOff = isLast && punctuated && !FINISHED.test(ending) && !CLOSES_RECIPE.test(ending);
    if (!dangles && !trailsOff) return [];
    return {
      kind: "cut_off_step",
      message: `Step ${at + 1} stops in the middle of a sentence.`,
      blocking: dangles,
      subject: text,
    };
  });
};
