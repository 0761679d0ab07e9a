import { MOST_AVOIDED, type SuggestRequest, type WriteRequest } from "@recipe-writer/core/protocol";
import type { Settings, Suggestion } from "@recipe-writer/core/schemas";

/** What the cook asked for on New recipe. */
export type IdeasBrief = {
  query: string;
  useInventory: boolean;
  /** The ticked items, or with "Use my kitchen" off, all of them. */
  kitchen: string[];
  /** Those of `kitchen` that will not keep much longer. */
  useSoon: string[];
  waivedRules: string[];
};

type Avoided = {
  /** Dishes that didn't work for this cook, latest first. */
  failed: string[];
  /** Cards already shown, latest last. */
  seen: string[];
};

/** Settings are read for each call, so a rule saved since the cards came still holds. */
const cookFields = (
  { query, waivedRules }: IdeasBrief,
  { rules, units, household }: Settings,
): Omit<SuggestRequest, "inventory"> => ({ query, rules, waivedRules, units, servings: household });

export const suggestRequestOf = (
  brief: IdeasBrief,
  settings: Settings,
  { failed, seen }: Avoided,
): SuggestRequest => {
  const recent = seen.slice(-MOST_AVOIDED / 2);
  return {
    ...cookFields(brief, settings),
    inventory: brief.useInventory ? brief.kitchen : [],
    useSoon: brief.useInventory ? brief.useSoon : [],
    avoid: [...failed.slice(0, MOST_AVOIDED - recent.length).reverse(), ...recent],
  };
};

export const writeRequestOf = (
  brief: IdeasBrief,
  settings: Settings,
  { title, description, uses }: Suggestion,
): WriteRequest => ({
  ...cookFields(brief, settings),
  title,
  description,
  uses,
  inventory: brief.kitchen,
  useInventory: brief.useInventory,
});

/** Such as `for “soup”, from your kitchen`. */
export const describeBrief = ({ query, useInventory, kitchen }: IdeasBrief): string =>
  [query && `for “${query}”`, useInventory && kitchen.length > 0 && "from your kitchen"]
    .filter(Boolean)
    .join(", ");
