import type { Recipe } from "@recipe-writer/core/schemas";
import { Segments } from "@recipe-writer/ui";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ServingsStepper } from "../scaling/servings-stepper";
import { MissingIngredients } from "../to-buy/to-buy-badge";
import { ToBuyCard } from "../to-buy/to-buy-card";
import { useToBuy } from "../to-buy/use-to-buy";
import { RecipeSections } from "./recipe-sections";

const SIDE_BY_SIDE_WIDTH = 768;

type RecipeTabsProps = { recipe: Recipe; editing: boolean };

/** The recipe and its to-buy list: two tabs on a phone, side by side where there is room. */
export const RecipeTabs = ({ recipe, editing }: RecipeTabsProps): ReactElement => {
  const [tab, setTab] = useState<"recipe" | "to-buy">("recipe");
  // New amounts show first, and the count and the badges follow.
  const { count, missingIngredientIds } = useToBuy(useDeferredValue(recipe));
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const showsList = tab === "to-buy" && !editing && !sideBySide;

  return (
    <>
      {!sideBySide && !editing && (
        <Segments
          kind="tabs"
          label="Recipe or shopping list"
          value={tab}
          onChange={setTab}
          options={[
            { value: "recipe", label: "Recipe" },
            { value: "to-buy", label: `To buy (${count})` },
          ]}
        />
      )}
      <View className="flex-row items-start gap-4">
        {/* Hidden, not removed: a line may be open with typed text in it. */}
        <View className={showsList ? "hidden" : "flex-[3]"}>
          <MissingIngredients value={missingIngredientIds}>
            <RecipeSections
              recipe={recipe}
              editing={editing}
              servingsControl={<ServingsStepper recipe={recipe} />}
            />
          </MissingIngredients>
        </View>
        {(showsList || sideBySide) && (
          <View className="flex-[2] gap-2">
            {showsList && <ServingsStepper recipe={recipe} />}
            <ToBuyCard recipe={recipe} />
          </View>
        )}
      </View>
    </>
  );
};
