// What a food contains, and its risk.
export { allFoods, type Food } from "../vocabulary";
export { type AttributeRow, foodAttribute, lineageOf } from "./attribute";
export {
  CONTENTS,
  type Content,
  contentsAmong,
  type Nearness,
  nearPart,
  type Part,
} from "./contents";
export { contentsOf, foodsNamedIn, isWhollyKnown, type NamedFood } from "./foods-in-text";
export { allWithRows } from "./lexicon";
export { isAnimal, type Risk, riskOf } from "./risk";
export { isSlipOf, withSingleLetters } from "./slips";
export { ALLERGEN_NAMES, DIET_NAMES, STRUCTURAL_PARTS, WIDER_BESIDE } from "./tables/groups";
export { type Avoidable, avoidableNamed, type WishWord, wishWordsOf } from "./wish-words";
