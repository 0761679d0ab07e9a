import { tagSentence, tagsOf } from "../foods";
import { LIMITS, type TimerSpec } from "../schemas";
import { DAY_SECONDS } from "../units";

/** Every duration in a step. A range gives its lower end, which is when to go and look. */
export const findTimers = (step: string): TimerSpec[] =>
  tagsOf(tagSentence(step), "time")
    .filter(({ unit }) => unit < DAY_SECONDS)
    .map(({ text, seconds }) => ({
      label: text.replace(/\s/g, " ").slice(0, LIMITS.nameChars),
      seconds: Math.round(seconds),
    }))
    .filter(({ seconds }) => seconds >= 1 && seconds <= LIMITS.timerSeconds);
