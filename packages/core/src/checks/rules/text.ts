import {
  ALL_DESCRIPTORS,
  ALL_VERBS,
  does,
  endsText,
  findWording,
  says,
  tagSentence,
  wordsOf,
} from "../../foods";
import type { Step } from "../../schemas";
import type { Edit, Finding } from "../edits";
import { doesAny, type Passage, type Reading, type Rule } from "../reading";

export const emptySections: Rule = ({ body }) =>
  (["ingredients", "steps"] as const)
    .filter((section) => body[section].length === 0)
    .map((section) => ({
      kind: "empty_section",
      message: `The recipe has no ${section}.`,
      blocking: true,
      subject: section,
      fromStep: section === "steps" ? 0 : undefined,
    }));

const aboutStep = ({ body }: Reading, step: number): Pick<Finding, "subject" | "fromStep"> => ({
  subject: body.steps[step]?.text,
  fromStep: step,
});

/** "Let me know if you'd like a vegan version" is said to the cook, and is no step. */
export const chatter: Rule = (reading) => {
  const isChatter = (sentence: Passage): boolean =>
    findWording(sentence.text, "chatter").some(({ start }) =>
      tagSentence(sentence.text.slice(0, start)).every(
        (tag) => tag.kind !== "verb" || (does(tag, "serves") && !says(tag.text, "served")),
      ),
    ) && sentence.tags.every(({ kind }) => kind !== "time" && kind !== "heat");
  return reading.sentences.filter(isChatter).map(({ step, start, end }) => ({
    kind: "chatter",
    message: `Step ${step + 1} talks about the recipe.`,
    blocking: false,
    ...aboutStep(reading, step),
    edits: [{ kind: "splice", step, start: Math.max(0, start - 1), end, text: "" }],
  }));
};

/** "Enjoy as a refreshing side" and "serve with your choice of bread" close a recipe, and add nothing to it. */
export const signOffs: Rule = (reading) => {
  const { sentences, moves } = reading;
  return sentences.flatMap((sentence, at): Finding[] => {
    const { step, start, end, text, tags, lines } = sentence;
    const own = moves.filter((move) => move.sentence === sentence);
    const isIdle =
      at > 0 &&
      findWording(text, "signOff")[0]?.start === 0 &&
      own.every((move) => doesAny(move, "serves")) &&
      tags.every(({ kind }) => kind !== "time") &&
      lines.every((line) => sentences.slice(0, at).some((earlier) => earlier.lines.includes(line)));
    if (!isIdle) return [];
    const edits: Edit[] = [{ kind: "splice", step, start: Math.max(0, start - 1), end, text: "" }];
    return [
      {
        kind: "chatter",
        message: `Step ${step + 1} ends in a flourish.`,
        blocking: false,
        ...aboutStep(reading, step),
        edits,
      },
    ];
  });
};

const FINISHED = /(?:[.!?。]["”'’)*]*|\ufe0f|[)\u2600-\u27bf\u{1f300}-\u{1faff}])$/u;
const OPEN_END = /(?:[,(–-]|\b(?:for|about) \d+|\b(?:an?|the) \p{Ll}\.?)$/u;
const ENDING_CHARS = 40;

const dangles = (text: string): boolean => {
  const ending = text.slice(-ENDING_CHARS).replace(/ ?(?:\.{3}|…)$/, "");
  const last = findWording(ending, FINISHED.test(ending) ? "neverLast" : "unfinished").at(-1);
  const isLowerCase = last?.text === last?.text.toLowerCase();
  return OPEN_END.test(ending) || (last !== undefined && isLowerCase && endsText(ending, last));
};

/** "Cook the oni" and "until gol" stop inside a word of the recipe, or of the tables. */
const stopsInAWord = (text: string, { body }: Reading): boolean => {
  const last = tagSentence(text).at(-1);
  if (last?.kind !== "word" || last.end < text.length || says(last.text, "wholeWord")) return false;
  return [
    ...body.ingredients.flatMap(({ name }) => wordsOf(name)),
    ...[...ALL_VERBS, ...ALL_DESCRIPTORS].map(({ word }) => word),
  ].some(
    (word) =>
      word.length > last.word.length &&
      word.startsWith(last.word) &&
      word[last.word.length] !== "-",
  );
};

export const cutOffSteps: Rule = (reading) => {
  const { steps } = reading.body;
  const isFinished = ({ text }: Step): boolean => FINISHED.test(text.slice(-ENDING_CHARS));
  const isPunctuated = steps.filter(isFinished).length * 2 >= steps.length - 1;
  return steps.flatMap((step, at): Finding[] => {
    const { text } = step;
    const runsOn = /^\p{Ll}/u.test(steps[at + 1]?.text ?? "") && /^\p{Lu}/u.test(text);
    const isBlank = says(text, "placeholder") || tagSentence(text).length === 0;
    const isOpen = isPunctuated && at === steps.length - 1 && !isFinished(step);
    const isCut = !runsOn && (dangles(text) || (isOpen && stopsInAWord(text, reading)));
    // A reply that runs out of room stops in its last step, though it may only have lost its full stop.
    const trailsOff =
      isOpen &&
      at > 1 &&
      tagSentence(text).at(-1)?.kind !== "time" &&
      !says(text.slice(-ENDING_CHARS), "closing");
    if (!isBlank && !isCut && !trailsOff) return [];
    const message = `Step ${at + 1} ${isBlank ? "does not say what to do" : "stops in the middle of a sentence"}.`;
    return [
      { kind: "cut_off_step", message, blocking: isBlank || isCut, ...aboutStep(reading, at) },
    ];
  });
};

/** "Chill for 30 minutes" may well come twice; a longer step does not. */
const SHORTEST_UNIQUE_WORDS = 8;
const ALIKE_SHARE = 0.9;
/** No dough is folded, and no lasagne layered, more often than this. */
const MOST_ROUNDS = 6;

const shareInCommon = (ours: Set<string>, theirs: Set<string>): number =>
  [...ours].filter((word) => theirs.has(word)).length / Math.max(ours.size, theirs.size);

/** Folding, layering and resting come round again, and so does "the next batch". */
const mayComeAgain = (sentences: Passage[]): boolean => {
  const text = sentences.map((each) => each.text).join(" ");
  const isRound =
    says(text, "again") ||
    sentences.some(
      (each) => doesAny(each, "shapes", "coats") && doesAny(each, "waits", "cools", "adds"),
    );
  return (
    !says(text, "closing") &&
    (says(text, "nextBatch") || (isRound && !sentences.some((each) => doesAny(each, "heats"))))
  );
};

/** A small model that has lost its way says a step again, word for word or nearly. */
export const loopingSteps: Rule = (reading) => {
  const read = reading.body.steps.map(({ text, group }) => {
    const words = wordsOf(text);
    return { group, text: words.join(" "), words: new Set(words) };
  });
  return read.flatMap(({ group, text, words }, at): Finding[] => {
    const isLong = words.size >= SHORTEST_UNIQUE_WORDS;
    const earlier = read
      .slice(isLong ? 0 : Math.max(0, at - 1), at)
      .filter(
        (other) =>
          other.group === group &&
          (other.text === text || (isLong && shareInCommon(words, other.words) >= ALIKE_SHARE)),
      );
    if (earlier.length === 0) return [];
    if (
      earlier.length < MOST_ROUNDS &&
      mayComeAgain(reading.sentences.filter(({ step }) => step === at))
    )
      return [];
    const isExact = earlier.some((other) => other.text === text);
    return [
      {
        kind: "repeated_step",
        message: `Step ${at + 1} repeats an earlier step.`,
        blocking: isExact,
        ...aboutStep(reading, at),
        edits: isExact ? [{ kind: "dropStep", step: at }] : undefined,
      },
    ];
  });
};
