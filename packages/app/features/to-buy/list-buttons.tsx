import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { listAsText } from "@recipe-writer/core/to-buy";
import { IconButton, showError, showToast } from "@recipe-writer/ui";
import { Refrigerator, Share2 } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { appStore } from "../../atoms/store";
import { sharing } from "../../device/sharing";
import { toBuyAtom } from "./use-to-buy";

const share = async (recipe: Recipe, units: UnitSystem): Promise<void> => {
  const { rows } = appStore.get(toBuyAtom(recipe));
  const outcome = await sharing.text(listAsText(recipe.title, rows, units));
  if (outcome === "copied") showToast("Copied the list");
};

type HeaderButtonsProps = { recipe: Recipe; units: UnitSystem; isDone: boolean };

export const HeaderButtons = ({ recipe, units, isDone }: HeaderButtonsProps): ReactElement => (
  <>
    <IconButton
      label="Open your kitchen"
      icon={Refrigerator}
      onPress={() => router.push("/kitchen")}
    />
    <IconButton
      label="Share the list"
      icon={Share2}
      className="-mr-2"
      disabled={isDone}
      onPress={() => share(recipe, units).catch(showError)}
    />
  </>
);
