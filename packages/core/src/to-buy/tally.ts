import { normName } from "../foods";
import type { Kitchen, Lot } from "../inventory";
import { remember } from "../remember";
import { keyOf, type Need, type NeedSource, needsOf } from "./needs";
import { type Standing, standingsOf } from "./rows";

/** What is open on a list. Optional lines count nowhere. */
export type Tally = { toBuy: number; questions: number; tools: number };

export const tallyOf = (needs: Need[], standings: Standing[]): Tally => {
  const tally = { toBuy: 0, questions: 0, tools: 0 };
  needs.forEach(({ kind, optional }, at) => {
    const status = standings[at]?.status;
    if (optional || status === "have") return;
    if (kind === "tool") tally.tools++;
    else tally[status === "ask" ? "questions" : "toBuy"]++;
  });
  return tally;
};

/** Tools do not count, since few cooks list their saucepans. */
export const canCook = ({ toBuy, questions }: Tally): boolean => toBuy + questions === 0;

type PackedLot = [quantity: number, unit?: string | null, each?: Lot["each"]];
/** A leading "!" marks a tool, and "?" an optional line. */
type PackedNeed = [marksAndNames: string, forms: string, ...amounts: PackedLot[]];

const BETWEEN_NAMES = "\n";

const packLot = ({ quantity, unit, each }: Lot): PackedLot =>
  each ? [quantity, unit, each] : unit ? [quantity, unit] : [quantity];

/** A recipe's needs as a short text for an index, from which they are tallied without its file. */
export const packNeeds = (recipe: NeedSource): string =>
  JSON.stringify([
    recipe.id ?? "",
    ...needsOf(recipe).map(({ kind, optional, choices, forms, amounts }): PackedNeed => {
      const marks = `${kind === "tool" ? "!" : ""}${optional ? "?" : ""}`;
      const names = [marks, ...choices.map(({ name }) => name)].join(BETWEEN_NAMES);
      return [names, forms.join(" "), ...amounts.map(packLot)];
    }),
  ]);

/** More than a large library holds. */
const MOST_REMEMBERED = 20_000;

const readNames = remember(
  MOST_REMEMBERED,
  (text): Pick<Need, "kind" | "name" | "choices" | "optional"> => {
    const [marks = "", ...names] = text.split(BETWEEN_NAMES);
    const kind = marks.includes("!") ? "tool" : "ingredient";
    const choices = names.map((name) => ({ name, normName: normName(name) }));
    return {
      kind,
      name: names.join(" or "),
      choices,
      optional: marks.includes("?"),
    };
  },
);

const unpackNeeds = remember(MOST_REMEMBERED, (packed): Need[] => {
  const [id, ...needs]: [string, ...PackedNeed[]] = JSON.parse(packed);
  const recipeIds = id ? [id] : [];
  return needs.map(([names, forms, ...amounts]) => {
    const { kind, name, choices, optional } = readNames(names);
    return {
      key: keyOf(kind, choices, amounts[0]?.[1] ?? undefined),
      kind,
      name,
      choices,
      optional,
      forms: forms.split(" "),
      amounts: amounts.map(([quantity, unit, each]) => ({
        quantity,
        unit: unit ?? undefined,
        each,
      })),
      ingredientIds: [],
      recipeIds,
    };
  });
});

/** Tallies packed needs against one kitchen, each once, by the same code as a recipe's own list. */
export const createTally = (kitchen: Kitchen, now: number): ((packed: string) => Tally) =>
  remember(MOST_REMEMBERED, (packed): Tally => {
    const needs = unpackNeeds(packed);
    return tallyOf(needs, standingsOf(needs, kitchen, now));
  });
