import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { Button, IconButton, Notice, Spinner, showError, Text } from "@recipe-writer/ui";
import { Minus, Plus } from "@recipe-writer/ui/icons";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { haptics } from "../../device/haptics";
import { updateRecipe } from "../../library";
import { servingsInWords } from "./servings-in-words";
import { useRewording } from "./use-rewording";

export const ServingsStepper = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const rewording = useRewording();
  // Taps can outrun saves, so each one counts on from the last one asked for.
  const asked = useRef<{ servings: number }>(undefined);

  const step = async (by: number): Promise<void> => {
    const tap = { servings: (asked.current ?? recipe).servings + by };
    if (tap.servings < LIMITS.minServings || tap.servings > LIMITS.maxServings) return;
    asked.current = tap;
    haptics.tick();
    rewording.cancel();
    const scaled = await updateRecipe(recipe.id, { type: "scaled", ...tap }).catch(showError);
    if (asked.current !== tap) return;
    asked.current = undefined;
    if (scaled) rewording.startWhenQuiet(scaled);
  };

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View
          role="group"
          aria-label="Servings"
          className="max-w-full flex-row items-center rounded-lg border border-border"
        >
          <IconButton
            label="Fewer servings"
            icon={Minus}
            disabled={recipe.servings <= LIMITS.minServings}
            onPress={() => step(-1)}
          />
          <Text variant="label" aria-live="polite" className="min-w-28 shrink px-1 text-center">
            {servingsInWords(recipe.servings)}
          </Text>
          <IconButton
            label="More servings"
            icon={Plus}
            disabled={recipe.servings >= LIMITS.maxServings}
            onPress={() => step(1)}
          />
        </View>
        {rewording.isRunning && (
          <View className="flex-row items-center gap-2">
            <Spinner label="Updating steps" />
            <Text aria-hidden variant="small" tone="muted">
              Updating steps
            </Text>
          </View>
        )}
      </View>
      {rewording.error && (
        <Notice
          tone="warning"
          title="The amounts are scaled, but the steps weren't re-worded"
          detail={rewording.error.message}
        >
          <Button
            label="Try again"
            size="small"
            variant="outline"
            onPress={() => rewording.start(recipe)}
          />
        </Notice>
      )}
    </View>
  );
};
