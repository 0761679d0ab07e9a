import type { Recipe } from "@recipe-writer/core/schemas";
import { changeSinceTested, describeState, markOf, testedState } from "@recipe-writer/core/tested";
import { Button, Card, Notice, showError, showToast, Text } from "@recipe-writer/ui";
import { RotateCcw } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { updateRecipe } from "../../library";
import { BodyDiff } from "../diff/body-diff";
import { offerUndo } from "../edit/offer-undo";
import { Page } from "../page";
import { RecipeRoute } from "../recipe/recipe-route";
import { HistoryList } from "./history-list";
import { lookOf } from "./looks";
import { NoteButton } from "./note-button";

const restore = async (recipe: Recipe): Promise<void> =>
  offerUndo(
    "Back to the tested version",
    recipe,
    await updateRecipe(recipe.id, { type: "restored" }),
  );

const unmark = async (recipe: Recipe): Promise<void> => {
  await updateRecipe(recipe.id, { type: "unmarked" });
  showToast(recipe.cookings?.some(({ note }) => note) ? "Mark and notes removed" : "Mark removed", {
    label: "Undo",
    onPress: () =>
      updateRecipe(recipe.id, { type: "markPutBack", mark: markOf(recipe) }).catch(showError),
  });
};

const RecipeHistory = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const state = testedState(recipe);
  const change = changeSinceTested(recipe);

  return (
    <Page title="History">
      <Notice title={describeState(state)} detail={recipe.title} {...lookOf(state)}>
        {recipe.tested && (
          <>
            <NoteButton recipe={recipe} />
            <Button
              label="Remove mark"
              className="grow"
              size="small"
              variant="outline"
              onPress={() => unmark(recipe).catch(showError)}
            />
          </>
        )}
      </Notice>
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
    </Page>
  );
};

export const HistoryScreen = (): ReactElement => (
  <RecipeRoute title="History" show={RecipeHistory} />
);
