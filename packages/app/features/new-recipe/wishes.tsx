import { Button } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

const WISHES = ["Quick dinner", "Comfort food", "Light lunch", "Something sweet"];

type WishesProps = { disabled: boolean; onWish(wish: string): void };

/** For a cook with no dish in mind. Each asks at once. */
export const Wishes = ({ disabled, onWish }: WishesProps): ReactElement => (
  <View role="group" aria-label="Quick wishes" className="flex-row flex-wrap gap-2">
    {WISHES.map((wish) => (
      <Button
        key={wish}
        label={wish}
        variant="outline"
        size="small"
        className="grow"
        disabled={disabled}
        onPress={() => onWish(wish.toLowerCase())}
      />
    ))}
  </View>
);
