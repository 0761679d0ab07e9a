import type { LineRef } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import {
  Button,
  ConfirmDialog,
  IconButton,
  Segments,
  showError,
  showToast,
} from "@recipe-writer/ui";
import { Check, ChefHat, Pencil, Share2, Trash2, WandSparkles } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { deleteRecipe } from "../../library";
import { ChangeSheet } from "../change/change-sheet";
import { LineDialog } from "../edit/line-dialog";
import { goBack, Page } from "../page";
import { ShareDialog } from "../share/share-dialog";
import { TestedMark } from "../tested/tested-mark";
import { ToBuyCard } from "../to-buy/to-buy-card";
import { useToBuy } from "../to-buy/use-to-buy";
import { RecipeHeader } from "./recipe-header";
import { RecipeRoute } from "./recipe-route";
import { RecipeSections } from "./recipe-sections";

const SIDE_BY_SIDE_WIDTH = 768;

const remove = async ({ id, title }: Recipe): Promise<void> => {
  await deleteRecipe(id);
  goBack();
  showToast(`Deleted “${title}”`);
};

const RecipeDetail = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const [tab, setTab] = useState<"recipe" | "to-buy">("recipe");
  const [overlay, setOverlay] = useState<"change" | "share" | "delete">();
  const [editing, setEditing] = useState(recipe.steps.length === 0);
  const [line, setLine] = useState<LineRef>();
  const toBuy = useToBuy(recipe);
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const close = (): void => setOverlay(undefined);
  const editor = { editing, onEdit: setLine };

  const sections = (
    <RecipeSections recipe={recipe} missing={toBuy.missingIngredientIds} editor={editor} />
  );

  return (
    <>
      <Page
        title={editing ? "Tap a line to edit" : "Recipe"}
        wide
        actions={
          editing ? (
            <Button
              label="Done"
              icon={Check}
              size="small"
              variant="soft"
              onPress={() => setEditing(false)}
            />
          ) : (
            <>
              <IconButton
                label="Edit"
                icon={Pencil}
                onPress={() => {
                  setTab("recipe");
                  setEditing(true);
                }}
              />
              <IconButton label="Share" icon={Share2} onPress={() => setOverlay("share")} />
              <IconButton label="Delete" icon={Trash2} onPress={() => setOverlay("delete")} />
            </>
          )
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
        <RecipeHeader recipe={recipe} editor={editor} />
        <TestedMark recipe={recipe} />
        {sideBySide ? (
          <View className="flex-row items-start gap-4">
            <View className="flex-[3]">{sections}</View>
            <View className="flex-[2]">
              <ToBuyCard recipe={recipe} />
            </View>
          </View>
        ) : (
          <>
            <Segments
              kind="tabs"
              label="Recipe or shopping list"
              value={tab}
              onChange={setTab}
              options={[
                { value: "recipe", label: "Recipe" },
                { value: "to-buy", label: `To buy (${toBuy.count})` },
              ]}
            />
            {tab === "recipe" ? sections : <ToBuyCard recipe={recipe} />}
          </>
        )}
      </Page>
      {line && <LineDialog recipe={recipe} line={line} onClose={() => setLine(undefined)} />}
      <ChangeSheet recipe={recipe} open={overlay === "change"} onClose={close} />
      <ShareDialog recipe={recipe} open={overlay === "share"} onClose={close} />
      <ConfirmDialog
        title="Delete this recipe?"
        detail={`The file of “${recipe.title}” will be removed. This can't be undone.`}
        confirmLabel="Delete"
        open={overlay === "delete"}
        onConfirm={() => remove(recipe).catch(showError)}
        onClose={close}
      />
    </>
  );
};

export const RecipeScreen = (): ReactElement => <RecipeRoute title="Recipe" show={RecipeDetail} />;
