import { bySentence, does, isWord, type Tag, type TimeTag, tagsOf } from "../foods";
import { DAY_SECONDS } from "../units";

const OVERNIGHT_MINUTES = 8 * 60;

/** A time in its sentence, with the tags back to the previous time and the few that follow. */
type Placed = { time: TimeTag; isFirst: boolean; before: Tag[]; after: Tag[] };

const has = (tags: Tag[], ...words: string[]): boolean => tags.some((tag) => isWord(tag, ...words));

/** It falls inside another time: "stirring every 5 minutes", "for the last 10 minutes". */
const isInside = ({ isFirst, before, after }: Placed): boolean =>
  has(before.slice(-2), "every", "last", "final", "within") ||
  (has(after.slice(0, 1), "before", "intervals", "bursts") && !has(before.slice(-3), "for")) ||
  (!isFirst && has(before.slice(-2), "after", "first"));

/** It is another way to the same end: "Bake for 20 minutes, or grill for 8". */
const isAlternative = ({ isFirst, before }: Placed): boolean =>
  !isFirst && has(before, "or", "if") && !has(before, "then");

/** It says how long the dish keeps: "Store for up to 3 days", but not "Chill for 2 hours". */
const isShelfLife = ({ time, before, after }: Placed): boolean => {
  if (has(after, "ahead", "advance")) return true;
  const isWork = before.some((tag) => does(tag, "preserves") || does(tag, "waits"));
  const isLimit = has(before.slice(-2), "up") && !before.some((tag) => does(tag, "heats"));
  return isLimit || (time.seconds >= DAY_SECONDS && !isWork && !has(before, "least"));
};

const sidesOf = ({ before, after }: Placed): number =>
  [after, before.slice(-4)].some((tags) => has(tags, "side") && has(tags, "per", "each", "a"))
    ? 2
    : 1;

/** The middle of "20 to 25 minutes", but the start of "30 minutes, or up to 8 hours". */
const minutesOf = ({ seconds, secondsMax }: TimeTag): number =>
  (secondsMax > 2 * seconds ? seconds : (seconds + secondsMax) / 2) / 60;

const placeTimes = (sentence: Tag[]): Placed[] => {
  const placed: Placed[] = [];
  let from = 0;
  for (const [at, time] of sentence.entries()) {
    if (time.kind !== "time") continue;
    const [before, after] = [sentence.slice(from, at), sentence.slice(at + 1, at + 4)];
    placed.push({ time, isFirst: from === 0, before, after });
    from = at + 1;
  }
  return placed;
};

const sentenceMinutes = (sentence: Tag[]): number => {
  if (tagsOf(sentence, "time").length === 0) {
    const isRequired = has(sentence, "overnight") && !has(sentence, "or", "if", "can");
    return isRequired ? OVERNIGHT_MINUTES : 0;
  }
  return placeTimes(sentence)
    .filter((placed) => !isInside(placed) && !isAlternative(placed) && !isShelfLife(placed))
    .reduce((sum, placed) => sum + minutesOf(placed.time) * sidesOf(placed), 0);
};

/** The time that a step says it takes. */
export const statedMinutes = (step: readonly Tag[]): number =>
  bySentence(step).reduce((sum, sentence) => sum + sentenceMinutes(sentence), 0);
