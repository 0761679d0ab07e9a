import { canCook } from "@recipe-writer/core/to-buy";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useTally } from "./use-tally";

/** For a tile: the ingredients to buy, or else the questions that stand before cooking. */
export const ToBuyCount = ({ needs }: { needs: string }): ReactElement => {
  const tally = useTally()(needs);
  const { toBuy, questions } = tally;
  const open = toBuy > 0 ? `${toBuy} to buy` : `${questions} to check`;
  return (
    <Text variant="small" tone={canCook(tally) ? "accent" : "muted"}>
      {canCook(tally) ? "Nothing to buy" : open}
    </Text>
  );
};
