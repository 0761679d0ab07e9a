import { findFoods, wordsOf } from "../foods";
import type { RecipeBody, UnitSystem } from "../schemas";
import { HEAT_VERB, sentenceAround } from "../sorting";
import { findTemperatures } from "../units";
import type { Fault } from "./fault";
import { MEATS, type Meat, rawMeatsIn } from "./meats";

const DONENESS =
  /\b(?:internal(?:ly)?|thermometer|probe|thickest|registers?|reads?|reach(?:es|ed)?|inside|cent(?:re|er)|core|until|(?:cook|grill|roast|bake|smoke)\w* .{0,30}to)\b/i;
const INSIDE = /\b(?:internal|inside|thickest|cent(?:re|er) (?:re|is))/i;
const HEATS = new RegExp(`\\b(?:${HEAT_VERB}|sous)`, "i");
/** The temperature of something else, or of meat that is not done yet or is being kept. */
const ABOUT_ANOTHER =
  /\b(?:water|milk|oil|dough|sugar|syrup|yeast|chocolate|brine|cool\w*|chill\w*|fridge|refrigerat\w+|freez\w+|room|(?:keep|hold)\b.{0,30}|warm\w*)\b[^,]{0,30}$/i;
const NO_SCALE = /\b(\d{2,3}) ?(?:°|degrees?\b)(?! ?\(?[CF](?:\b|[ae]))/gi;
/** Cooked meat is never 100 °C inside, and a figure above that with no scale is Fahrenheit. */
const BOILING = { metric: 100, imperial: 212 };
const BODY_HEAT = { metric: 35, imperial: 95 };

type UnsafeHeat = {
  text: string;
  index: number;
  safe: string;
  meat: Meat;
  isInternal: boolean;
};

/** A temperature in a step that may be the meat's, with its sentence on either side. */
type Heat = {
  lowest: number;
  system: UnitSystem;
  text: string;
  index: number;
  before: string;
  after: string;
  isInternal: boolean;
};

const heatsIn = (step: string): Heat[] =>
  [
    ...findTemperatures(step),
    ...Array.from(step.matchAll(NO_SCALE), ({ 0: text, 1: degrees, index }) => ({
      degrees: [Number(degrees)],
      system: Number(degrees) >= BOILING.metric ? ("imperial" as const) : ("metric" as const),
      text,
      index,
    })),
  ].flatMap(({ degrees: [lowest = 0], system, text, index }) => {
    const [before, after] = sentenceAround(step, index, index);
    const isOther = ABOUT_ANOTHER.test(before) && !INSIDE.test(before);
    const isInternal = DONENESS.test(before) || INSIDE.test(after.slice(0, 80));
    return isOther ? [] : { lowest, system, text, index, before, after, isInternal };
  });

/** Whether a text gives a temperature inside that is safe for the meat, and not an oven's. */
export const givesSafeReading = (text: string, meat: Meat): boolean =>
  heatsIn(text).some(
    ({ lowest, system, isInternal }) =>
      isInternal && lowest >= meat[system] && lowest < BOILING[system],
  );

/** The meat that a sentence is about. One that names none is about the recipe's own. */
const meatIn = (sentence: string, meats: Meat[]): { meat?: Meat; isNamed: boolean } => {
  const words = wordsOf(sentence).join(" ");
  const named = meats.find((meat) => meat.named.test(words));
  const namesOther = findFoods(sentence).some(
    ({ shelf, normName }) => (shelf === "meat" || shelf === "seafood") && normName !== "meat",
  );
  // Minced chicken is still poultry, though a step calls it patties.
  const meat =
    named ?? (namesOther && !MEATS.some(({ named }) => named.test(words)) ? undefined : meats[0]);
  return { meat, isNamed: named !== undefined };
};

/** Returns a function that finds, in a step of this recipe, each heat too low to be safe. */
export const createHeatCheck = ({ ingredients }: RecipeBody): ((step: string) => UnsafeHeat[]) => {
  const meats = rawMeatsIn(ingredients);
  if (meats.length === 0) return () => [];

  return (step) =>
    heatsIn(step).flatMap(({ lowest, system, text, index, before, after, isInternal }) => {
      const { meat, isNamed } = meatIn(before + after, meats);
      if (!meat || lowest >= meat[system] || lowest < BODY_HEAT[system]) return [];
      const cooksMeat = isInternal || (isNamed && HEATS.test(before));
      if (!cooksMeat) return [];
      const safe = `${meat[system]}°${system === "metric" ? "C" : "F"}`;
      return [{ text, index, safe, meat, isInternal }];
    });
};

export const unsafeTemperatures = (body: RecipeBody): Fault[] => {
  const findUnsafe = createHeatCheck(body);
  return body.steps.flatMap(({ text }, at) =>
    findUnsafe(text)
      .slice(0, 1)
      .map((heat) => ({
        kind: "unsafe_temperature",
        message: `${heat.meat.what} must reach ${heat.safe} inside, but step ${at + 1} says ${heat.text}.`,
        blocking: true,
        subject: text,
      })),
  );
};
