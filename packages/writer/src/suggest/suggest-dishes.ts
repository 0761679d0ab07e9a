import { wordsOf } from "@recipe-writer/core/foods";
import { Failure, type SuggestRequest } from "@recipe-writer/core/protocol";
import { SUGGESTION_COUNT, type Suggestion } from "@recipe-writer/core/schemas";
import { type ChatModel, Overrun } from "../chat/model";
import { readLines } from "../chat/read-lines";
import { pickKitchen } from "../kitchen";
import { isRefusal, refuseHouseholdProduct } from "../not-food";
import { suggestPrompt } from "./prompt";
import { readSuggestion } from "./read-suggestion";

const ATTEMPTS = 2;
const AVOIDED_IN_PROMPT = 10;

/** "Spinach and egg bake" is "Egg & Spinach Bake". */
const dishKey = (title: string): string =>
  wordsOf(title)
    .filter((word) => !/^(?:and|with|the)$/.test(word))
    .sort()
    .join(" ") || title.toLowerCase();

/** Exactly five distinct dishes. A reply with fewer is followed by one more, to make them up. */
export const suggestDishes = async (
  model: ChatModel,
  { query, inventory, avoid = [] }: SuggestRequest,
  signal: AbortSignal,
  onCard?: (card: Suggestion) => void,
): Promise<Suggestion[]> => {
  refuseHouseholdProduct(query);
  const kitchen = pickKitchen(inventory, query);
  if (query === "" && kitchen.length === 0) throw new Failure("not_food");

  const avoided = new Set(avoid.map(dishKey));
  const fresh = new Map<string, Suggestion>();
  const seenBefore = new Map<string, Suggestion>();
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const titles = [
      ...avoid.slice(-AVOIDED_IN_PROMPT),
      ...[...fresh.values()].map(({ title }) => title),
    ];
    try {
      for await (const line of readLines(model, {
        ...suggestPrompt({ query, kitchen, avoid: titles }),
        signal,
      })) {
        if (isRefusal(line)) throw new Failure("not_food");
        const dish = readSuggestion(line);
        if (!dish) continue;
        const key = dishKey(dish.title);
        const pile = avoided.has(key) ? seenBefore : fresh;
        if (pile.has(key)) continue;
        pile.set(key, dish);
        if (pile === fresh) onCard?.(dish);
        if (fresh.size === SUGGESTION_COUNT) return [...fresh.values()];
      }
    } catch (error) {
      if (!(error instanceof Overrun)) throw error;
    }
    // A card that the cook has seen before is better than another wait, or an error.
    const dishes = [...fresh.values(), ...seenBefore.values()];
    if (dishes.length >= SUGGESTION_COUNT) return dishes.slice(0, SUGGESTION_COUNT);
  }
  throw new Failure("too_few_suggestions");
};
