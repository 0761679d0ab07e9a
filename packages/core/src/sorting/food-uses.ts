import { findFoods, isTapWater, type Mention, normName, wordsOf } from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { findMeasures, findUnit } from "../units";
import {
  HEAT_VERB,
  MADE_THINGS,
  PLAIN_WORDS,
  STEP_VERBS,
  VAGUE_FOODS,
  VERBS_THAT_NAME_FOOD,
} from "./cooking-words";
import { sentenceAround } from "./sentence";

/** A food that a step needs the cook to have. */
export type FoodUse = Mention & {
  /** Cooked with, put on top, put on a tin or board, set beside at the end, or not plainly asked for. */
  role: "cooked" | "scattered" | "greasing" | "served" | "optional";
  /** The step treats it as already there ("strain the broth"), and does not bring it in. */
  isAtHand: boolean;
  /** "2 tbsp soft butter" or "a pinch of nutmeg", where the step says how much. */
  measured?: string;
};

const ONLY_SPOKEN_OF =
  /\b(?:like|resembles?|resembling|as \w+ as|(?:as|wherever) you would(?: use)?|turns|becomes|(?:smells?|tastes?|size|consistency|texture|colou?r|shade|thickness|shape) of|its|their|such as|e\.g|instead of|than|without|no|not|or|into(?! the)|forms?|makes?|making|leaving|discard(?:ing)?|(?:strain|drain|pour|skim|spoon) off|weigh(?:t|ed)?(?: it)? down with(?: a few| a couple of)?)(?: (?!(?:and|then|add|with|in) )[a-zà-ž-]+){0,3},? $/i;
const DESCRIBES_ANOTHER =
  /^(?:-(?:size|like|free|style|colou?r|shape|lined)| (?:sized?|colou?r(?:ed)?|shaped?|mixture|mix|paste|substitute|pan|tin|tray|dish|bowl|knife|spoon|cutter|board|bags?|sheet|container|setting|filter|cloth|bottle|jars?|glass|mou?lds?|cooker|grinder|mill|thermometer|hook|paddle|stone|solids|wood|pellets|chunks on|shaker|wheel|spray bottle|beater|roaster|rack|maker|press|scoop|brown|layer|side|flavou?r|is|are|was|has|will|can|works?)\b)/i;
/** A sentence in which the writer talks about the recipe and gives no step of it. */
const ASIDE =
  /\b(?:I|my|we|our|traditionally|think|substitute|swap|leftovers?|store|notes?|tips?)\b/i;
const OPTIONAL =
  /\b(?:optional(?:ly)?|if|as (?:desired|needed)|favou?rite|of (?:your )?choice|you (?:can|could|may|might)|feel free|etc|version|alternatively|instead|whatever|anything|such as|for (?:a|an) (?:extra|\w+er)|variation|to your liking)\b/i;
const SERVED =
  /\b(?:serv(?:e|ed|ing)|garnish\w*|enjoy|eat|top(?:ped)? with|decorate|pairs?|paired|goes? well|accompan\w+|(?:mop|soak|scoop) (?:\w+ ){0,3}up with|(?:great|good|lovely|delicious|perfect|wonderful|nice|best|excellent)(?: \w+)? (?:on|with|over|in)|use (?:it |this |them )?(?:as|on|in|for|to top))\b/i;
const ON_THE_SIDE =
  /\b(?:on the side|alongside|(?:to|for|before) (?:serv|garnish|dipping|dunking|go with|go on top|accompany))/i;
/** "For Greek yogurt, strain it" says what comes out. */
const OUTCOME = /^(?:for|to get)(?: [a-zà-ž-]+){0,3} $/i;
const LIKENESS = /\b(?:smells?|tastes?|looks?|feels?|sounds?) (?:of|like) [^,]*$/i;
/** What the cooking comes to: "to a thick jam", "until you have crumbs". Not "until the butter melts". */
const RESULT =
  /(?:\b(?:until|till|so)\b(?:(?! (?:then|and|add|with)\b)[^,])*|\b(?:grind|blitz|blend|whizz|pulse|rub|crush|whip)\b[^,]* to(?: [a-zà-ž-]+)?|\bto an?(?: [a-zà-ž-]+){0,3}|\b(?:not|n['’]t|never) (?:[a-zà-ž-]+ ){0,2}[a-zà-ž-]+) $/i;
const DEFINITE = /\b(?:the|remaining|reserved)(?: (?!to )[a-zà-ž-]+,?){0,2} $/i;
const AT_HAND =
  /(?:\b(?:strain|drain|skim|wrap|flip|turn|invert|roll|shape|press|wash|lift|remove|transfer|cool|chill|freeze|stack|store|keep|reserve|save|use|return|unmou?ld)\b(?:(?! (?:then|and|with)\b)[^,])*|\b(?:until|from) the(?: [a-zà-ž-]+)?) $/i;
/** "Bind with the mayonnaise" is a step, whatever its verb. */
const WITH_THE = /^[a-zà-ž]+ (?:[a-zà-ž]+ )?(?:with|in) the (?:[a-zà-ž ]+(?:,| and) )?$/i;
const SERVED_OVER =
  /\b(?:(?:ladle|spoon|pile|heap)(?: \w+){0,3} (?:over|onto|on)|the table)(?: (?!the )\w+){0,3} $/i;
const SCATTERED = /\b(?:sprinkle|drizzle|dust|scatter|slather|finish|dollop|squeeze|shower)\b/i;
const HEATED = new RegExp(`\\b(?:${HEAT_VERB}|oven|heat)\\b`, "i");
const GREASES = /^(?:butter|flour|shortening|lard|cornmeal|semolina|\w+ oil)$/i;
const GREASING = /\b(?:greas|dust|spray)\w*\b[^,]*$/i;
const GREASED =
  /^(?: and flour)? (?:an?|the|your|two) [^,]{0,30}\b(?:dish|tin|pan|tray|surface|board|hand|ramekin)/i;
const LOOSE_AMOUNT =
  /\b(?:some|a (?:little|few|bit of|(?:pinch|dash|splash|drizzle|squeeze|handful|knob|touch|sprinkle) of)) $/i;
const TIME_OR_HEAT = /^ ?(?:min|hour|hr|sec|deg|°|[cf]\b|more|times?\b|cm\b|inch|mm\b)/i;

const isStepVerb = (word: string): boolean =>
  STEP_VERBS.has(word) || VERBS_THAT_NAME_FOOD.has(word);

/** "Cream the butter" needs no cream, though "butter the tin" does need butter. */
const isVerb = (name: string, before: string, after: string): boolean => {
  const word = name.toLowerCase();
  if (/^(?:butter|flour|oil|salt|pepper)$/.test(word)) return false;
  const opensClause = /(?:^|[,:] |\b(?:and|then|to|\w+ly) )$/i.test(before);
  if (opensClause && /^ (?:the|them|it|your|each|out)\b/.test(after)) return true;
  const mayBeListed = /(?:,|\band) $/i.test(before) && !after.startsWith(" together");
  return isStepVerb(word) && opensClause && !mayBeListed;
};

/** Whether a verb acts on the food: nothing but other foods, amounts and small words part the two. */
const isActedOn = (name: string, before: string): boolean => {
  const foods = findFoods(before).flatMap((food) => wordsOf(food.name));
  const isSmall = (word: string): boolean =>
    /^(?:\d|together$|then$|little$|some$)/.test(word) ||
    PLAIN_WORDS.has(word) ||
    foods.includes(word) ||
    findUnit(word) !== undefined;
  const nearest = wordsOf(before).findLast((word) => isStepVerb(word) || !isSmall(word));
  return isStepVerb(nearest ?? name.toLowerCase());
};

const roleOf = (name: string, before: string, after: string): FoodUse["role"] => {
  if (OPTIONAL.test(`${before} ${after}`) || /\([^)]*$/.test(before)) return "optional";
  if (SERVED.test(before) || ON_THE_SIDE.test(after)) return "served";
  if (GREASES.test(name) && (GREASING.test(before) || (before === "" && GREASED.test(after))))
    return "greasing";
  const isOnTop = SCATTERED.test(before) || SERVED_OVER.test(before);
  if (isOnTop && !HEATED.test(`${before} ${after}`)) return "scattered";
  // "Children love it with ketchup" tells no one to add any.
  const isTheFood =
    WITH_THE.test(before) || (DEFINITE.test(before) && wordsOf(before).some(isStepVerb));
  return isTheFood || isActedOn(name, before) ? "cooked" : "optional";
};

const amountBefore = (before: string): string | undefined => {
  const loose = LOOSE_AMOUNT.exec(before)?.[0].toLowerCase();
  if (loose) return loose.endsWith(" of ") ? loose : "";
  const measure = findMeasures(before).at(-1);
  if (!measure) return undefined;
  const between = before.slice(measure.index + measure.text.length);
  const isOwn = /^\)?(?: of)?(?: (?!(?:and|with|in|to|on|the|until) )[a-zà-ž-]+){0,2} $/i.test(
    between,
  );
  return isOwn && !TIME_OR_HEAT.test(between)
    ? `${measure.text}${between.replace(")", "")}`
    : undefined;
};

/** The foods that a step calls for, as against those it makes, compares with or uses as verbs. */
export const findFoodUses = remember(RECENT_LINES, (text): FoodUse[] =>
  findFoods(text).flatMap((mention) => {
    const { name } = mention;
    const [before, after] = sentenceAround(text, mention.start, mention.end);
    const amount = amountBefore(before);
    const nextWord = normName(/^ ([a-zà-ž]+)/i.exec(after)?.[1] ?? "");
    const lastWord = before.trimEnd().split(" ").at(-1) ?? "";
    // "Butter cream" and "lemon glaze" are made as well.
    const isMade = [mention.normName, nextWord, normName(lastWord + name)].some((word) =>
      MADE_THINGS.has(word),
    );
    const isHeading = before === "" && /^(?::|$)/.test(after);
    const onlyNamed =
      isHeading ||
      /["“]$/.test(before) ||
      OUTCOME.test(before) ||
      LIKENESS.test(before) ||
      (RESULT.test(before) && !DEFINITE.test(before)) ||
      ONLY_SPOKEN_OF.test(before) ||
      DESCRIBES_ANOTHER.test(after) ||
      ASIDE.test(before);
    const isNothingNew = isTapWater(name) || isMade || VAGUE_FOODS.has(mention.normName);
    if (isNothingNew || onlyNamed || isVerb(name, before, after)) return [];
    const measured = amount === undefined ? undefined : amount + name;
    return [
      { ...mention, role: roleOf(name, before, after), isAtHand: AT_HAND.test(before), measured },
    ];
  }),
);
