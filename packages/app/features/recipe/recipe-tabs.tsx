import type { Recipe } from "@recipe-writer/core/schemas";
import { Segments, useAfterPaint } from "@recipe-writer/ui";
import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { ServingsStepper } from "../scaling/servings-stepper";
import { MissingIngredients } from "../to-buy/to-buy-badge";
import { ToBuyCard } from "../to-buy/to-buy-card";
import { useToBuy } from "../to-buy/use-to-buy";
import { RecipeSections } from "./recipe-sections";

export type Tab = "recipe" | "to-buy";

const NO_LINES = { ingredients: [], tools: [] };

/** The lines show first, on opening and after a change. What is to buy of them follows. */
const useLateToBuy = (recipe: Recipe): ReturnType<typeof useToBuy> | undefined => {
  const counted = useDeferredValue(useAfterPaint() ? recipe : undefined);
  const toBuy = useToBuy(counted ?? { ...recipe, ...NO_LINES });
  return counted && toBuy;
};

const NONE_MISSING = new Set<string>();

type RecipeTabsProps = { recipe: Recipe; tab: Tab; onChange: (tab: Tab) => void };

export const RecipeTabs = ({ recipe, tab, onChange }: RecipeTabsProps): ReactElement => {
  const tabLabel = useLateToBuy(recipe)?.tabLabel ?? "To buy";
  return (
    <Segments
      compact
      kind="tabs"
      label="Recipe or shopping list"
      value={tab}
      onChange={onChange}
      options={[
        { value: "recipe", label: "Recipe" },
        { value: "to-buy", label: tabLabel },
      ]}
    />
  );
};

type RecipePanesProps = { recipe: Recipe; shows: Tab | "both"; editing: boolean };

/** The recipe and its to-buy list: one at a time on a phone, side by side where there is room. */
export const RecipePanes = ({ recipe, shows, editing }: RecipePanesProps): ReactElement => {
  const missing = useLateToBuy(recipe)?.missingIngredientIds ?? NONE_MISSING;
  const stepper = <ServingsStepper recipe={recipe} />;

  return (
    <View className="flex-row items-start gap-4">
      {/* Hidden, not removed: a line may be open with typed text in it. */}
      <View className={shows === "to-buy" ? "hidden" : "flex-[3]"}>
        <MissingIngredients value={missing}>
          <RecipeSections recipe={recipe} editing={editing} servingsControl={stepper} />
        </MissingIngredients>
      </View>
      {shows !== "recipe" && (
        <View className="flex-[2] gap-1">
          {shows === "to-buy" && stepper}
          <ToBuyCard recipe={recipe} />
        </View>
      )}
    </View>
  );
};
