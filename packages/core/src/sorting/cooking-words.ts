import { ALL_VERBS, wordSet } from "../foods";

const verbs = (isAmbiguous: boolean): ReadonlySet<string> =>
  new Set(ALL_VERBS.filter((verb) => verb.isAmbiguous === isAmbiguous).map(({ word }) => word));

export const STEP_VERBS = new Set([...verbs(false), "preheat", "reheat", "sauté"]);

export const VERBS_THAT_NAME_FOOD = verbs(true);

export const OBJECT_WORDS = wordSet(`a all an each both it in into on onto over some the them
  together until up with your`);

/** Words that may stand before a step's verb: "In a bowl, whisk…", "Finely chop…". */
export const STEP_OPENERS = wordSet(`after afterwards as at before by finally first firstly for from
  halfway if immediately in inside into just lastly meanwhile next now on once over right second then
  to using when while whilst with working you`);

export { COMPONENT_WORDS } from "../foods/language/tables/nouns";

/** Regex source for the verbs that apply heat. */
export const HEAT_VERB =
  "(?:cook|bake|roast|grill|broil|fry|sear|saut[eé]|simmer|boil|braise|stew|poach|steam|smoke|barbecue|griddle|microwave)";
