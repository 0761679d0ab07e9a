import type { Recipe } from "@recipe-writer/core/schemas";
import {
  changeSinceTested,
  cookingsOf,
  describeState,
  describeTimesCooked,
  markOf,
  testedState,
} from "@recipe-writer/core/tested";
import { Button, Card, Notice, showError, Text } from "@recipe-writer/ui";
import { RotateCcw } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { updateRecipe } from "../../library";
import { BodyDiff } from "../diff/body-diff";
import { offerUndo } from "../edit/offer-undo";
import { Page } from "../page";
import { RecipeRoute } from "../recipe-route";
import { HistoryList } from "./history-list";
import { lookOf } from "./looks";

const restore = async (before: Recipe): Promise<void> => {
  const after = await updateRecipe(before.id, { type: "restored" });
  offerUndo("Back to the tested version", before.id, { type: "undone", before, after });
};

const unmark = async (recipe: Recipe): Promise<void> => {
  const cookings = cookingsOf(recipe);
  const { tested } = await updateRecipe(recipe.id, { type: "unmarked", cookings });
  const removed = cookings.some(({ note }) => note) ? "Mark and notes removed" : "Mark removed";
  offerUndo(tested ? "Removed, except what was just added elsewhere" : removed, recipe.id, {
    type: "markPutBack",
    cookings,
    mark: markOf(recipe),
  });
};

const RecipeHistory = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const state = testedState(recipe);
  const change = changeSinceTested(recipe);

  return (
    <Page title="History">
      <Notice
        title={describeState(state)}
        detail={[recipe.title, describeTimesCooked(recipe)].filter(Boolean).join(" · ")}
        {...lookOf(state)}
      />
      {change && (
        <Card>
          <Text variant="heading">Since it was cooked</Text>
          {change.after.servings !== recipe.servings && (
            <Text variant="small" tone="muted">
              Amounts are for {change.after.servings}.
            </Text>
          )}
          <BodyDiff {...change} />
          <Button
            label="Go back to the tested version"
            icon={RotateCcw}
            onPress={() => restore(recipe).catch(showError)}
          />
        </Card>
      )}
      <HistoryList recipe={recipe} />
      {recipe.tested && (
        <Button
          label="Remove mark"
          variant="outline"
          onPress={() => unmark(recipe).catch(showError)}
        />
      )}
    </Page>
  );
};

export const HistoryScreen = (): ReactElement => (
  <RecipeRoute title="History" show={RecipeHistory} />
);
