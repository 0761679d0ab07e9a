import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { Deferred, IconButton, showError, Text } from "@recipe-writer/ui";
import { Minus, Plus } from "@recipe-writer/ui/icons";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { haptics } from "../../device/haptics";
import { updateRecipe } from "../../library";
import { Rewording } from "./rewording";
import { servingsInWords } from "./servings-in-words";

export const ServingsStepper = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { id, servings } = recipe;
  const [scaled, setScaled] = useState<Recipe>();
  // Taps can outrun saves, so each one counts on from the last one asked for.
  const asked = useRef<{ servings: number }>(undefined);

  const step = async (by: number): Promise<void> => {
    const tap = { servings: (asked.current?.servings ?? servings) + by };
    if (tap.servings < LIMITS.minServings || tap.servings > LIMITS.maxServings) return;
    asked.current = tap;
    haptics.tick();
    await updateRecipe(id, { type: "scaled", ...tap }).then(setScaled, showError);
    if (asked.current === tap) asked.current = undefined;
  };

  return (
    <View className="grow flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2">
      <View role="group" aria-label="Servings" className="max-w-full flex-row items-center">
        <IconButton
          label="Fewer servings"
          icon={Minus}
          repeats
          disabled={servings <= LIMITS.minServings}
          onPress={() => step(-1)}
        />
        <Text
          variant="label"
          aria-live="polite"
          className="min-w-[72px] shrink text-center text-sm"
        >
          {servingsInWords(servings)}
        </Text>
        <IconButton
          label="More servings"
          icon={Plus}
          repeats
          disabled={servings >= LIMITS.maxServings}
          onPress={() => step(1)}
        />
      </View>
      <Deferred>{scaled && <Rewording recipe={recipe} scaled={scaled} />}</Deferred>
    </View>
  );
};
