import { type Breach, breachesOf, claimsOf, type Rule } from "@recipe-writer/core/diets";
import type { Suggestion } from "@recipe-writer/core/schemas";

/** What on a card breaks the cook's rules, or its own claims. */
export const breachesOnCard = (
  rules: readonly Rule[],
  { title, description }: Suggestion,
): Breach[] => {
  const kept = [...rules, ...claimsOf(`${title}. ${description}`)];
  return [...breachesOf(kept, title), ...breachesOf(kept, description, [title])];
};
