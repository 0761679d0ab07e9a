import { baseFor } from "@recipe-writer/core/bases";
import {
  chooseIdeas,
  type Idea,
  type Provision,
  readProvisions,
  readWish,
  versionsOf,
  type Wish,
} from "@recipe-writer/core/choosing";
import { rulesInForce } from "@recipe-writer/core/diets";
import { namedDish, wordsOf } from "@recipe-writer/core/foods";
import { Failure, type SuggestRequest } from "@recipe-writer/core/protocol";
import { SUGGESTION_COUNT, type Suggestion } from "@recipe-writer/core/schemas";
import { breachesOnCard } from "../card-breaches";
import { type ChatModel, Overrun } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { refuseHouseholdProduct } from "../not-food";
import { questionFor } from "../write/prompt";
import { withClaims, withFacts } from "./finish-card";
import { withoutInventions } from "./inventions";
import { type CardsWanted, suggestPrompt } from "./prompt";
import { readCards } from "./read-cards";

const ATTEMPTS = 2;
/** A card that breaks a rule ends its reply, since the next would copy it. This many such are free. */
const MOST_RESTARTS = 3;
/** This many cards that miss the wish are passed over. */
const MOST_STRAYS = 3;
const AVOIDED_IN_PROMPT = 10;
const KITCHEN_IN_PROMPT = 8;
const MAINS_IN_PROMPT = 3;

/** "Spinach and egg bake" is "Egg & Spinach Bake". */
const dishKey = (title: string): string =>
  wordsOf(title)
    .filter((word) => !/^(?:and|with|the)$/.test(word))
    .sort()
    .join(" ") || title.toLowerCase();

const suitedTo = (wish: Wish, ideas: Idea[], provisions: Provision[]): Provision[] => {
  // Shown more than a main food for a named dish, a small model turns it into another.
  if (wish.namesRecipe) {
    const base = wish.title && baseFor({ title: wish.title });
    const alike = ideas.filter((idea) => !base || idea.base === base);
    return alike.slice(0, MAINS_IN_PROMPT).flatMap(({ foods }) => foods.slice(0, 1));
  }
  // Code cannot tell what suits such a wish, and a small model would use all that it is shown.
  if (wish.saysMore && !wish.dish && !wish.meal && wish.foods.length === 0) return [];
  return ideas.length > 0 || wish.dish ? ideas.flatMap(({ foods }) => foods) : provisions;
};

/** A stir-fry is no answer to a wish for pad thai, nor tacos to a wish to use up the buttermilk. */
const missesWish = ({ dish, foods, within = Infinity }: Wish, card: Suggestion): boolean => {
  const { title, description, minutes = 0 } = card;
  if (dish?.classic) return namedDish(title)?.classic !== dish.classic;
  if (!dish && minutes > within) return true;
  const wished = foods.flatMap(({ name }) => wordsOf(name));
  const said = wordsOf(`${title} ${description}`);
  return wished.length > 0 && !wished.some((word) => said.includes(word));
};

/** Exactly five new dishes that keep the cook's rules. A reply with fewer is followed by one more. */
export const suggestDishes = async (
  model: ChatModel,
  request: SuggestRequest,
  signal: AbortSignal,
  onCard?: (card: Suggestion) => void,
): Promise<Suggestion[]> => {
  const { query, avoid = [], useSoon = [] } = request;
  refuseHouseholdProduct(query);
  const rules = rulesInForce(request, query);
  const provisions = readProvisions(request.inventory, rules);
  if (query === "" && readProvisions(request.inventory, []).length === 0)
    throw new Failure("not_food");
  const wish = readWish(query);
  const cards: Suggestion[] = [];
  const taken = new Set(avoid.map(dishKey));
  const banned: string[] = [];
  let strays = 0;

  const cardsWanted = (): CardsWanted => {
    const seen = [...avoid, ...cards.map(({ title }) => title)];
    const count = SUGGESTION_COUNT - cards.length;
    const ideas = chooseIdeas(
      { wish, provisions, rules, useSoon, seen, random: Math.random },
      count,
    );
    const suited = suitedTo(wish, ideas, provisions);
    const kitchen = [...new Set(suited)]
      .filter((one) => provisions.includes(one))
      .map(({ name }) => name);
    return {
      // The rules are given apart, and talk of an allergy leads a small model away from the dish.
      wish: wish.title && wish.tools.length === 0 ? wish.title : query,
      versions: versionsOf(wish, suited).filter(
        (title) => !taken.has(dishKey(withClaims(rules, { title, description: "" }).title)),
      ),
      rules,
      ideas: !wish.saysMore && !wish.namesRecipe && provisions.length > 0 ? ideas : [],
      kitchen: kitchen.slice(0, KITCHEN_IN_PROMPT),
      avoid: seen.slice(-AVOIDED_IN_PROMPT),
      banned,
    };
  };

  /** Takes cards from one reply. Says whether it was cut off at a card that breaks a rule. */
  const ask = async (wanted: CardsWanted, mayRestart: boolean): Promise<boolean> => {
    for await (const written of readCards(readLines(model, { ...suggestPrompt(wanted), signal }))) {
      const claimed = withClaims(rules, withoutInventions(written, wanted));
      const breaches = breachesOnCard(rules, claimed);
      banned.push(...breaches.map(({ food }) => food.toLowerCase()));
      if (breaches.length > 0 && mayRestart) return true;
      if (breaches.length > 0 || taken.has(dishKey(claimed.title))) continue;
      const card = withFacts(claimed, wanted, provisions);
      if (wanted.ideas.length === 0 && missesWish(wish, card) && strays++ < MOST_STRAYS) continue;
      taken.add(dishKey(claimed.title));
      cards.push(card);
      onCard?.(card);
      if (cards.length === SUGGESTION_COUNT) break;
    }
    return false;
  };

  let restarts = 0;
  for (
    let attempt = 0;
    attempt < ATTEMPTS + restarts && cards.length < SUGGESTION_COUNT;
    attempt++
  ) {
    try {
      const wanted = cardsWanted();
      // The model thinks of the rest, if the kitchen gives fewer ideas than are needed.
      const isPart = attempt === 0 && wanted.ideas.length % SUGGESTION_COUNT !== 0;
      if ((await ask(wanted, restarts < MOST_RESTARTS)) || isPart) restarts++;
    } catch (error) {
      if (!(error instanceof Overrun)) throw error;
    }
  }
  if (cards.length < SUGGESTION_COUNT) throw new Failure("too_few_suggestions");
  model.readAhead?.(cards.map((card) => questionFor({ ...request, ...card })));
  return cards;
};
