import { Button, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

const HEADING = "Or just ask for";
const WISHES = ["Quick dinner", "Comfort food", "Light lunch", "Something sweet"];

type WishesProps = { disabled: boolean; onWish(wish: string): void };

/** For a cook with no dish in mind. Each asks at once. */
export const Wishes = ({ disabled, onWish }: WishesProps): ReactElement => (
  <View role="group" aria-label={HEADING} className="flex-row flex-wrap gap-2">
    <Text aria-hidden variant="small" className="w-full font-semibold">
      {HEADING}
    </Text>
    {WISHES.map((wish) => (
      <Button
        key={wish}
        label={wish}
        variant="outline"
        size="small"
        className="grow basis-2/5"
        disabled={disabled}
        onPress={() => onWish(wish.toLowerCase())}
      />
    ))}
  </View>
);
