import * as fc from "fast-check";
import { timerSpecSchema } from "../schemas";
import { findTimers, formatCountdown } from ".";

test.each([
  ["Braise 2 hours 15 minutes", [8100]],
  ["Roast 18-22 min", [1080]],
  ["simmer 10 min", [600]],
  ["Braise for 1½ hours, or 1,5 h.", [5400]],
  ["Bake 1h30, rest 1 h 15.", [5400, 4500]],
  ["Cook 2:30 min", [150]],
  ["Roast 1:15 h, and serve at 7:30.", [4500]],
  ["Rest between 45 minutes and 1 hour.", [2700]],
  ["Soak overnight, or for 1 day.", []],
  ["Bake 1hr5min.", [3900]],
  ["Give it a 20-minute rest, then 45s more.", [1200, 45]],
  ["Simmer for forty five minutes.", [2700]],
  ["Roast for two and a half hours.", [9000]],
  ["Stew for an hour and a quarter.", [4500]],
  ["Prove for three quarters of an hour.", [2700]],
  ["Toast for half a minute, then another minute.", [30, 60]],
  ["Stir for a couple of minutes.", [120]],
  ["Bake for 50 minutes to 1 hour 10 minutes.", [3000]],
  ["Chill for at least 30 minutes and up to 4 hours.", [1800]],
  ["Bake between 20 and 25 minutes.", [1200]],
  ["Bake at 350 - 20 minutes.", [1200]],
  ["Fry 2 min, turn, and fry 2 min.", [120, 120]],
  ["Simmer 10+ minutes, rest 20ish minutes, then chill 5 or so minutes.", [600, 1200, 300]],
  ["Cure for 48 hours.", []],
  ["Add a second egg at the last minute.", []],
  ["Fry 2 minute steaks with 2 minced shallots and 10 mint leaves.", []],
  ["Tie with 2 m of string, as in the 1970s.", []],
])("%s", (step, seconds) => {
  expect(findTimers(step).map((timer) => timer.seconds)).toEqual(seconds);
});

test("a timer is labelled in the step's own words", () => {
  expect(findTimers("Roast 18-22 min, until dark.")).toEqual([
    { label: "18-22 min", seconds: 1080 },
  ]);
});

test("any text gives only timers that a file can hold", () => {
  const tokens = "0 1 90 1/2 ½ 99999 a an half and to or - , hour h min minutes sec s".split(" ");
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...tokens)), fc.constantFrom(" ", ""), (words, gap) =>
      findTimers(words.join(gap)).every((timer) => timerSpecSchema.safeParse(timer).success),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [600, "10:00"],
  [59.2, "1:00"],
  [5, "0:05"],
  [3900, "1:05:00"],
  [-3, "0:00"],
])("%j seconds count down as %s", (seconds, shown) => {
  expect(formatCountdown(seconds)).toBe(shown);
});
