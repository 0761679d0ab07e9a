import type { Recipe } from "@recipe-writer/core/schemas";
import type { Extra } from "@recipe-writer/core/shopping";
import { IconButton, Text } from "@recipe-writer/ui";
import { BookOpen, X } from "@recipe-writer/ui/icons";
import { useRecyclingState } from "@shopify/flash-list";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { BuyRow, type BuyRowProps } from "../to-buy/buy-row";
import { takeOffExtra } from "./actions";

type ShoppingRowProps = BuyRowProps & { id: string; recipes: Recipe[]; extra?: Extra };

/** A row, with the recipes that want it a tap away, or for the cook's own extra, a way to drop it. */
export const ShoppingRow = memo(
  ({ id, recipes, extra, ...props }: ShoppingRowProps): ReactElement => {
    const [saysWhy, setSaysWhy] = useRecyclingState(false, [id]);
    const { name = "", recipeIds = [] } = props.tick ?? props.row ?? {};
    const titles = recipes
      .filter((recipe) => recipeIds.includes(recipe.id))
      .map(({ title }) => title);

    const dropButton = extra && !props.tick && (
      <IconButton
        label={`Take ${name} off the list`}
        icon={X}
        tone="muted"
        onPress={() => takeOffExtra(extra.id, name)}
      />
    );
    const whyButton = titles.length > 0 && (
      <IconButton
        label={`Which recipes want ${name}`}
        aria-expanded={saysWhy}
        icon={BookOpen}
        tone={saysWhy ? "accent" : "muted"}
        onPress={() => setSaysWhy(!saysWhy)}
      />
    );

    return (
      <View className="pr-2 pl-4">
        <BuyRow {...props} trailing={dropButton || whyButton}>
          {saysWhy && (
            <Text variant="small" tone="accent" className="-mt-1 mb-1.5 ml-9">
              For {titles.join("; ")}
            </Text>
          )}
        </BuyRow>
      </View>
    );
  },
);
