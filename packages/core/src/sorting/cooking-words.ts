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

/** Parts of a dish. Alone on a line, each heads the lines below it. */
export const COMPONENT_WORDS = wordSet(`assembly base batter brine buttercream cake coating crumble
  crust dough dressing filling frosting ganache garnish garnishes glaze icing ingredients marinade
  optional pastry rub salad sauce seasoning seasonings spices streusel topping toppings`);

/** What a recipe makes on the way. No one shops for these, nor for a "lemon glaze". */
export const MADE_THINGS = wordSet(`ball batter biscuit brine brownie bun burger buttercream cake
  caramel cookie crumble crust curd curry custard dip dough dressing dripping dumpling fat filling
  fritter frosting ganache glaze gravy grease icing loaf marinade meatball meringue muffin pancake
  pastry patty pie puree roll roux rub salad sandwich sauce slurry soup spread stew stuffing syrup
  toast topping vinaigrette wrap`);

/** Alone, these point back at foods already named. */
export const VAGUE_FOODS =
  wordSet(`chip core crumb flake fruit green greens heart herb juice leaf meat
  paste peel powder seasoning seed shell skin spice sprinkle veg vegetable veggie zest`);

/** Words of a name that say how a food comes, and so cannot stand for it in a step. */
export const PLAIN_WORDS = wordSet(`a about all an and any at baby baked big black boiled boiling
  boneless brown browned caramelised caramelized charred chopped coarse cold cooked cooking crushed
  cup cut dark diced dried dry extra fine flat for free fresh freshly fried from frozen full golden
  good grated green grilled ground half heavy hot in large leaf light long low mashed medium melted
  mild minced mix mixed more neutral of on one or other piece plain poached pulled purpose raw ready
  red reduced ripe roast roasted room scrambled serve serving sharp shredded slice sliced small smooth
  soft steamed stick style sweet taste the thick thin to toasted top warm water whipped white whole
  with yellow your`);

/** Regex source for the verbs that apply heat. */
export const HEAT_VERB =
  "(?:cook|bake|roast|grill|broil|fry|sear|saut[eé]|simmer|boil|braise|stew|poach|steam|smoke|barbecue|griddle|microwave)";
