import { findFoods, wordsOf } from "../foods";
import { formatIngredient } from "../lines";
import type { RecipeBody, UnitSystem } from "../schemas";
import { findTemperatures } from "../units";
import type { Fault } from "./fault";

type Meat = { what: string; listed: RegExp; named: RegExp } & Record<UnitSystem, number>;

/** The USDA's safe minimum internal temperatures, strictest first. */
const MEATS: Meat[] = [
  {
    what: "Poultry",
    listed: /\b(?:chicken|turkey|duck|goose|hen|poussin|quail|pheasant|guinea fowl)\b/,
    named:
      /\b(?:chicken|turkey|duck|goose|hen|poussin|quail|pheasant|fowl|bird|thigh|breast|wing|drumstick)\b/,
    metric: 74,
    imperial: 165,
  },
  {
    what: "Minced meat",
    listed:
      /\b(?:(?:ground|minced) (?:\w+ )?(?:beef|pork|lamb|veal|meat|chuck|steak|venison|bison)|mince|hamburger|sausage|burger patty)\b/,
    named: /\b(?:beef|pork|lamb|veal|mince|\w*burger|patty|meatball|meatloaf|sausage|kofta)\b/,
    metric: 71,
    imperial: 160,
  },
];

const NOT_RAW = /\b(?:stock|broth|bouillon|cube|fat|egg|seasoning|soup|bun)\b/;
const DONENESS =
  /\b(?:internal(?:ly)?|thermometer|probe|thickest|registers?|reads?|reach(?:es|ed)?|inside|cent(?:re|er)|core|until|(?:cook|grill|roast|bake|smoke)\w* .{0,30}to)\b/i;
const INSIDE = /\b(?:internal|inside|thickest|cent(?:re|er) (?:re|is))/i;
const HEATS = /\b(?:cook|roast|bake|grill|fry|poach|smoke|sous)/i;
/** The temperature of something else, or of meat that is not done yet or is being kept. */
const ABOUT_ANOTHER =
  /\b(?:water|milk|oil|dough|sugar|syrup|yeast|chocolate|brine|cool\w*|chill\w*|fridge|refrigerat\w+|freez\w+|room|(?:keep|hold)\b.{0,30}|warm\w*)\b[^,]{0,30}$/i;
const NO_SCALE = /\b(\d{2,3}) ?(?:°|degrees?\b)(?! ?\(?[CF](?:\b|[ae]))/gi;
/** Cooked meat is never 100 °C inside, and a figure above that with no scale is Fahrenheit. */
const BOILING = 100;
const BODY_HEAT = { metric: 35, imperial: 95 };

export type UnsafeHeat = {
  text: string;
  index: number;
  safe: string;
  meat: Meat;
  isInternal: boolean;
};

const heatsIn = (text: string): ReturnType<typeof findTemperatures> => [
  ...findTemperatures(text),
  ...Array.from(text.matchAll(NO_SCALE), ({ 0: whole, 1: degrees, index }) => ({
    degrees: [Number(degrees)],
    system: Number(degrees) >= BOILING ? ("imperial" as const) : ("metric" as const),
    text: whole,
    index,
  })),
];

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
  const raw = ingredients
    .map((item) => wordsOf(formatIngredient(item)).join(" "))
    .filter((name) => !NOT_RAW.test(name));
  const meats = MEATS.filter(({ listed }) => raw.some((name) => listed.test(name)));

  return (step) =>
    heatsIn(step).flatMap(({ degrees: [lowest = 0], system, text, index }) => {
      const before =
        step
          .slice(Math.max(0, index - 200), index)
          .split(/[.!?;] /)
          .at(-1) ?? "";
      const after = step.slice(index, index + 80).split(/[.!?;] /)[0] ?? "";
      const { meat, isNamed } = meatIn(before + after, meats);
      if (!meat || lowest >= meat[system] || lowest < BODY_HEAT[system]) return [];
      const isInternal = DONENESS.test(before) || INSIDE.test(after);
      const cooksMeat = isInternal || (isNamed && HEATS.test(before));
      if (!cooksMeat || (ABOUT_ANOTHER.test(before) && !INSIDE.test(before))) return [];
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
