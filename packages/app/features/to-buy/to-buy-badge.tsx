import { Badge } from "@recipe-writer/ui";
import { createContext, type ReactElement, use } from "react";

/** Only the badges read it, so a tick redraws no line of the recipe. */
export const MissingIngredients = createContext<ReadonlySet<string>>(new Set());

export const ToBuyBadge = ({ ingredientId }: { ingredientId: string }): ReactElement | null =>
  use(MissingIngredients).has(ingredientId) ? <Badge label="To buy" tone="accent" /> : null;
