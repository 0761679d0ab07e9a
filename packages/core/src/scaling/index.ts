export { scaleIngredient } from "./ingredients";
export { inMetric } from "./metric";
export { scaleBody } from "./scale-body";
export { findServingsAsked, servingsAskedFor } from "./servings-asked";
export {
  applyRewording,
  stepAtServings,
  stepPieces,
  stepsToReword,
  swapsFor,
  withWrittenSteps,
} from "./steps";
