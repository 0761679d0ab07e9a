import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, ConfirmDialog, IconButton, showError, showToast, Text } from "@recipe-writer/ui";
import { Check, ChefHat, Pencil, Share2, Trash2, WandSparkles } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { deleteRecipe } from "../../library";
import { EditedRecipe } from "../edit/line-form";
import { OtherIdeasButton } from "../ideas/ideas-links";
import { goBack, Page } from "../page";
import { RecipeRoute } from "../recipe-route";
import { ShareDialog } from "../share/share-dialog";
import { TestedMark } from "../tested/tested-mark";
import { RecipeChange } from "./recipe-change";
import { RecipeHeader } from "./recipe-header";
import { RecipeTabs } from "./recipe-tabs";

const remove = async ({ id, title }: Recipe): Promise<void> => {
  await deleteRecipe(id);
  goBack();
  showToast(`Deleted “${title}”`);
};

const RecipeDetail = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const [overlay, setOverlay] = useState<"change" | "share" | "delete">();
  const [editing, setEditing] = useState(false);
  const close = (): void => setOverlay(undefined);

  return (
    <EditedRecipe value={recipe}>
      <Page
        title={editing ? "Tap a line" : "Recipe"}
        wide
        actions={
          <>
            <IconButton
              label={editing ? "Done editing" : "Edit"}
              icon={editing ? Check : Pencil}
              variant={editing ? "primary" : "ghost"}
              onPress={() => setEditing(!editing)}
            />
            <IconButton label="Share" icon={Share2} onPress={() => setOverlay("share")} />
            <IconButton label="Delete" icon={Trash2} onPress={() => setOverlay("delete")} />
          </>
        }
        footer={
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Change"
              icon={WandSparkles}
              variant="outline"
              className="grow"
              onPress={() => setOverlay("change")}
            />
            <Button
              label="Cook"
              icon={ChefHat}
              className="grow-[2]"
              disabled={recipe.steps.length === 0}
              onPress={() => router.push(`/cook/${recipe.id}`)}
            />
          </View>
        }
      >
        <View className="gap-2">
          <RecipeHeader recipe={recipe} editing={editing} />
          <TestedMark recipe={recipe} />
          <RecipeTabs recipe={recipe} editing={editing} />
        </View>
        <OtherIdeasButton recipeId={recipe.id} />
        {recipe.sourceUrl ? (
          <Text selectable variant="small" tone="muted">
            From {recipe.sourceUrl}
          </Text>
        ) : null}
      </Page>
      <RecipeChange recipe={recipe} open={overlay === "change"} onClose={close} />
      <ShareDialog recipe={recipe} open={overlay === "share"} onClose={close} />
      <ConfirmDialog
        title="Delete this recipe?"
        detail={`The file of “${recipe.title}” will be removed. This can't be undone.`}
        confirmLabel="Delete"
        open={overlay === "delete"}
        onConfirm={() => remove(recipe).catch(showError)}
        onClose={close}
      />
    </EditedRecipe>
  );
};

export const RecipeScreen = (): ReactElement => <RecipeRoute title="Recipe" show={RecipeDetail} />;
