// What a food needs in cooking, and what dishes are made of.
export {
  type CookingTime,
  CUT_TIMES,
  type Cut,
  cookingTimeOf,
  cutOf,
  mostMinutesOf,
  ROASTING_MINUTES_PER_KG,
  SAFE_HEATS,
  type SafeHeat,
} from "./cooking";
export { dishIs, dishSays, essentialsOf, findDishKind, otherFormsOf, sourcesOf } from "./dishes";
export { findHouseholdProducts, findPoisonousPlants } from "./hazards";
export { formedFrom, gesturesAt, makingsOf } from "./made-from";
export { type CookingPart, playsPart } from "./parts";
export { endsText, type Phrase } from "./phrases";
export { leastGramsOf, mostGramsOf, usualAmountOf } from "./portions";
export { keepsPromises } from "./promises";
export { findWording, says } from "./wording";
