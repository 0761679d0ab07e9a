// How a food is bought, weighed and kept.
export { AISLES, type Aisle, aisleOf } from "./aisles";
export { COMMON_STAPLES, isStaple, isUsuallyPacked, keepsDays } from "./keeping";
export { countedIn, roughGrams } from "./rough-grams";
