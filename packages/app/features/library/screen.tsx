import { Button, IconButton, Screen } from "@recipe-writer/ui";
import { Plus, Refrigerator, Settings } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLibrary } from "../../library";
import { LastIdeasLink } from "../ideas/ideas-links";
import { ShoppingListButton } from "../shopping/shopping-list-button";
import { WritingBanner } from "../writing/writing-banner";
import { EmptyLibrary } from "./empty-library";
import { FolderNotices } from "./folder-notices";
import { RecipeBrowser } from "./recipe-browser";

export const LibraryScreen = (): ReactElement => {
  const library = useLibrary();
  const hasRecipes = library.recipes.length > 0;

  return (
    <Screen
      title="Recipes"
      wide
      scroll={!hasRecipes}
      actions={
        <>
          <ShoppingListButton />
          <IconButton label="Settings" icon={Settings} onPress={() => router.push("/settings")} />
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Kitchen"
            icon={Refrigerator}
            variant="outline"
            className="grow"
            onPress={() => router.push("/kitchen")}
          />
          {hasRecipes && (
            <Button
              label="New recipe"
              icon={Plus}
              className="grow-[2]"
              onPress={() => router.push("/new")}
            />
          )}
        </View>
      }
    >
      <View className={hasRecipes ? "gap-2 px-4 pb-2" : "gap-2"}>
        <WritingBanner />
        <LastIdeasLink closes />
        <FolderNotices library={library} />
      </View>
      {hasRecipes ? (
        <RecipeBrowser recipes={library.recipes} />
      ) : (
        library.scanned && <EmptyLibrary />
      )}
    </Screen>
  );
};
