import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, IconButton, Text } from "@recipe-writer/ui";
import { Check, ChefHat, Pencil, Share2, WandSparkles } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { EditedRecipe } from "../edit/line-form";
import { OtherIdeasButton } from "../ideas/ideas-links";
import { Later } from "../later";
import { Page } from "../page";
import { RecipeRoute } from "../recipe-route";
import { ShareDialog } from "../share/share-dialog";
import { TestedMark } from "../tested/tested-mark";
import { DeleteButton } from "./delete-button";
import { RecipeChange } from "./recipe-change";
import { RecipeHeader } from "./recipe-header";
import { RecipePanes, RecipeTabs, type Tab } from "./recipe-tabs";

const SIDE_BY_SIDE_WIDTH = 768;
/** What the top bar needs to hold the tabs. With large text they go above the list instead. */
const TABS_IN_BAR_WIDTH = 320;

/** What is seldom needed comes after the steps. */
const RecipeEnd = ({
  id,
  title,
  sourceUrl,
}: Pick<Recipe, "id" | "title" | "sourceUrl">): ReactElement => (
  <>
    {sourceUrl ? (
      <Text selectable variant="small" tone="muted">
        From {sourceUrl}
      </Text>
    ) : null}
    <View className="flex-row flex-wrap justify-center gap-2">
      <OtherIdeasButton recipeId={id} />
      <DeleteButton id={id} title={title} />
    </View>
  </>
);

const RecipeDetail = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { id, title, sourceUrl } = recipe;
  const [overlay, setOverlay] = useState<"change" | "share">();
  const [editing, setEditing] = useState(false);
  const [tab, setTab] = useState<Tab>("recipe");
  const close = (): void => setOverlay(undefined);

  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= SIDE_BY_SIDE_WIDTH;
  const fitsInBar = width >= TABS_IN_BAR_WIDTH * fontScale;
  const tabs = !isWide && !editing && <RecipeTabs recipe={recipe} tab={tab} onChange={setTab} />;
  const onPhone = editing ? "recipe" : tab;

  return (
    <EditedRecipe value={recipe}>
      <Page
        title={editing ? "Tap a line" : "Recipe"}
        titleControl={fitsInBar && tabs}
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
              onPress={() => router.push(`/cook/${id}`)}
            />
          </View>
        }
      >
        <View className="gap-2.5">
          <RecipeHeader recipe={recipe} editing={editing} />
          <TestedMark recipe={recipe} />
          {!fitsInBar && tabs}
          <RecipePanes recipe={recipe} shows={isWide ? "both" : onPhone} editing={editing} />
        </View>
        <Later>
          <RecipeEnd {...{ id, title, sourceUrl }} />
        </Later>
      </Page>
      <RecipeChange recipe={recipe} open={overlay === "change"} onClose={close} />
      <ShareDialog recipe={recipe} open={overlay === "share"} onClose={close} />
    </EditedRecipe>
  );
};

export const RecipeScreen = (): ReactElement => <RecipeRoute title="Recipe" show={RecipeDetail} />;
