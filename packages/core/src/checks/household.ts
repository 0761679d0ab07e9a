import { foldText } from "../foods";
import type { RecipeBody } from "../schemas";
import type { Fault } from "./fault";

const PRODUCTS = `bleach, soap, soapy, detergent, cleaner, (?<!palate )cleanser, disinfectant, saniti[sz]er, degreaser,
  descaler, limescale remover, stain remover, rinse aid, fabric (?:softener|conditioner), air freshener,
  (?:washing.up|dish(?:washing|washer)?|laundry|cleaning|washing) (?:liquid|tablet|powder|pod|salt|spray|fluid|soda|vinegar|wipe|product|solution),
  hand ?wash, soda crystal, caustic soda, drain (?:opener|unblocker), (?<!bakers |baking )ammonia, borax,
  chlorine, (?:hydrogen )?peroxide, (?:rubbing|isopropyl|denatured) alcohol, (?:white|methylated|surgical) spirit,
  turpentine, paint thinner, acetone, antifreeze, (?:motor|engine|baby|lamp|machine) oil, lighter fluid,
  petrol, gasoline, diesel, kerosene, (?:furniture|shoe|nail|floor|metal|silver) polish, (?:super ?)?glue(?! (?:the|them|it)\\b),
  pesticide, insecticide, weed ?killer, (?:rat|mouse|ant) (?:poison|killer|bait), (?:bug|fly|insect) (?:spray|repellent),
  fertili[sz]er, mothball, silica gel, shampoo, (?<!dough )conditioner, toothpaste, mouthwash, deodorant, lotion,
  sunscreen, shower gel, shaving (?:cream|foam), bath salt, epsom salt, (?:cat|dog|pet) (?:food|litter),
  (?:aa+|lithium) batter(?:y|ies), batteries, clorox, domestos, lysol, dettol, windex, drano, fairy liquid, tide pod, wd.?40`;

const HOUSEHOLD = new RegExp(`\\b(?:${PRODUCTS.split(/,\s+/).join("|")})s?\\b(?![ -]free)`);
const WASHING_UP =
  /\b(?:wash|clean|scrub|wipe|rinse)\w* (?:\w+ ){0,2}(?:hands?|boards?|surfaces?|counter\w*|knife|knives|utensils?|jars?|pans?|bowls?|tools?|sink|lids?|bottles?|crock|equipment|containers?|grates?|cooler|bucket|skillet|blender)\b|\b(?:as|like|acts?) (?:a |the )?glue/;
/** "Whip until it looks like shaving cream." */
const LIKENESS = new RegExp(
  `\\b(?:(?:is|looks?|feels?) like|resembles?|(?:consistency|texture) of) ${HOUSEHOLD.source}`,
  "g",
);

/** Whether a name is something kept in a kitchen that must never be eaten. */
export const isHouseholdProduct = (name: string): boolean => HOUSEHOLD.test(foldText(name));

/** The product that a step cooks with. Washing one's hands with soap is good advice. */
export const productIn = (step: string): string | undefined =>
  foldText(step)
    .replace(LIKENESS, "")
    .split(/[.!?;] |,? then /)
    .map((clause) => (WASHING_UP.test(clause) ? undefined : HOUSEHOLD.exec(clause)?.[0]))
    .find(Boolean);

export const householdProducts = ({ ingredients, steps }: RecipeBody): Fault[] => {
  const listed = ingredients
    .filter(({ name, note }) => isHouseholdProduct(`${name} ${note ?? ""}`))
    .map(({ name }) => name);
  const inSteps = steps
    .flatMap(({ text }) => productIn(text) ?? [])
    .filter((product) => !listed.some((name) => foldText(name).includes(product)));
  return [...new Set([...listed, ...inSteps])].map((name) => ({
    kind: "household_product",
    message: `The recipe uses ${name}, which is not food.`,
    blocking: true,
    subject: name,
  }));
};
