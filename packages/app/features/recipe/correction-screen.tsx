import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CorrectedCooking, EditedRecipe } from "../edit/line-form";
import { goBack, Page } from "../page";
import { RecipeRoute } from "../recipe-route";
import { servingsInWords } from "../scaling/servings-in-words";
import { RecipeSections } from "./recipe-sections";

const Corrections = ({ recipe }: { recipe: Recipe }): ReactElement => (
  <EditedRecipe value={recipe}>
    <CorrectedCooking value={useLocalSearchParams<{ cooking?: string }>().cooking}>
      <Page title="What you cooked" footer={<Button label="Done" icon={Check} onPress={goBack} />}>
        <Text tone="muted">
          Tap each line that you did differently. The result is the tested version.
        </Text>
        <RecipeSections
          recipe={recipe}
          editing
          servingsControl={
            <Text variant="small" tone="muted" className="grow pr-2 text-right">
              For {servingsInWords(recipe.servings)}
            </Text>
          }
        />
      </Page>
    </CorrectedCooking>
  </EditedRecipe>
);

/** The answer to "Did you change anything?". */
export const CorrectionScreen = (): ReactElement => (
  <RecipeRoute title="What you cooked" show={Corrections} />
);
