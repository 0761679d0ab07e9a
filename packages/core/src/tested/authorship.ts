import type { Recipe, RecipeSource } from "../schemas";

/** The `request` of each revision that the app words itself. Any other was put to a model. */
export const OWN_REQUESTS = {
  edited: "Edited by hand",
  corrected: "Corrected to what was cooked",
  restored: "Went back to the tested version",
  undone: "Undo",
} as const;

const OWN = new Set<string>(Object.values(OWN_REQUESTS));

/** Who wrote a recipe, which is all there is to go by until somebody cooks it. */
export type Authorship = { source: RecipeSource | "pasted"; changedByAi?: boolean };

export const authorshipOf = ({ source, pasted, changedByAi, revisions }: Recipe): Authorship => ({
  source: pasted && source === "manual" ? "pasted" : source,
  changedByAi: changedByAi || revisions.some(({ request }) => !OWN.has(request)) || undefined,
});
