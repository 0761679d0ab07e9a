import { canCook } from "@recipe-writer/core/to-buy";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useLateTally } from "./use-tally";

/** For a tile: the ingredients to buy, or else the questions that stand before cooking. */
export const ToBuyCount = ({ needs }: { needs: string }): ReactElement => {
  const tally = useLateTally()?.(needs);
  // The blank line keeps the tile at its height.
  if (!tally) return <Text variant="small"> </Text>;
  const { toBuy, questions } = tally;
  const open = toBuy > 0 ? `${toBuy} to buy` : `${questions} to check`;
  return (
    <Text variant="small" tone={canCook(tally) ? "accent" : "muted"}>
      {canCook(tally) ? "Nothing to buy" : open}
    </Text>
  );
};
