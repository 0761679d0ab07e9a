import type { Recipe } from "@recipe-writer/core/schemas";
import { usesOf } from "@recipe-writer/core/to-buy";
import { Button } from "@recipe-writer/ui";
import { Refrigerator } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { kitchenNowAtom } from "../to-buy/use-to-buy";
import { answeredAtom, isSameCooking, offerUsedUp } from "./offer";

/** The offer after marking a recipe. Nothing, once this cooking has been asked about. */
export const UsedUpButton = ({ recipe }: { recipe: Recipe }): ReactElement | null => {
  const { kitchen, now } = useAtomValue(kitchenNowAtom);
  const isAnswered = isSameCooking(useAtomValue(answeredAtom)[recipe.id], now);
  if (isAnswered || !usesOf(recipe, kitchen).some(({ isOffered }) => isOffered)) return null;
  return (
    <Button
      label="Used these up?"
      icon={Refrigerator}
      variant="outline"
      size="small"
      onPress={() => offerUsedUp(recipe)}
    />
  );
};
