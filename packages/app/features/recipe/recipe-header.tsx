import type { Recipe } from "@recipe-writer/core/schemas";
import { classes, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { EditableLine } from "../edit/editable-line";
import { RecipeIcon } from "../icon/recipe-icon";
import { RecipeSummary } from "./recipe-summary";

/** With large text the title needs more, and drops below the icon. */
const TITLE_WIDTH = 160;
const LONG_TITLE_CHARS = 40;

type RecipeHeaderProps = { recipe: Recipe; editing: boolean };

export const RecipeHeader = ({ recipe, editing }: RecipeHeaderProps): ReactElement => (
  <View className="flex-row flex-wrap items-center gap-3">
    <RecipeIcon recipe={recipe} />
    <View
      className="shrink grow"
      style={{ flexBasis: TITLE_WIDTH * useWindowDimensions().fontScale }}
    >
      <EditableLine line={{ section: "title" }} editing={editing}>
        <Text
          variant="title"
          className={classes(
            "flex-1",
            recipe.title.length > LONG_TITLE_CHARS ? "text-lg" : "text-xl",
            "leading-6",
          )}
        >
          {recipe.title}
        </Text>
      </EditableLine>
      <RecipeSummary recipe={recipe} editing={editing} />
    </View>
  </View>
);
