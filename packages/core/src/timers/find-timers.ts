import { LIMITS, type TimerSpec } from "../schemas";
import { type Duration, findDurations } from "./durations";

const BEFORE_A_PART = /^,? ?(?:and |& )?$/i;
const BEFORE_AN_UPPER_END = /^,? ?(?:to|or|[-–—]|(?:(?:or|and) )?up to|and at most) ?$/i;

/** "1 hour 20 minutes" is one duration, and "50 minutes to 1 hour" is one that starts at 50. */
const mergeNeighbours = (text: string, durations: Duration[]): Duration[] => {
  const merged: Duration[] = [];
  let isUpperEnd = false;
  for (const next of durations) {
    const last = merged.at(-1);
    const between = last ? text.slice(last.end, next.start) : "";
    const isPart = last && next.unit < last.unit && BEFORE_A_PART.test(between);
    if (!isPart) isUpperEnd = last !== undefined && BEFORE_AN_UPPER_END.test(between);
    if (last && (isPart || isUpperEnd)) {
      last.seconds += isUpperEnd ? 0 : next.seconds;
      last.unit = next.unit;
      last.end = next.end;
    } else {
      merged.push({ ...next });
    }
  }
  return merged;
};

const evenOut = (step: string): string =>
  step
    .replace(/\s+/g, " ")
    .replaceAll("⁄", "/")
    .replace(/(\d ?(?:h|hrs?|m|mins?))(?=\d)/gi, "$1 ")
    .replace(/\b(between \S{1,12}(?: \w{1,7})?) and /gi, "$1 to ");

/** Every duration in a step. A range gives its lower end, which is when to go and look. */
export const findTimers = (step: string): TimerSpec[] => {
  const text = evenOut(step);
  return mergeNeighbours(text, findDurations(text))
    .map(({ seconds, start, end }) => ({
      label: text.slice(start, end).slice(0, LIMITS.nameChars),
      seconds: Math.round(seconds),
    }))
    .filter(({ seconds }) => seconds >= 1 && seconds <= LIMITS.timerSeconds);
};
