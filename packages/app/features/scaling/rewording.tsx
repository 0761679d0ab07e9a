import { stepsToReword } from "@recipe-writer/core/scaling";
import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, Notice, Spinner, Text } from "@recipe-writer/ui";
import { rewordRequest } from "@recipe-writer/writer";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";
import { useAiClient, useAiGate } from "../../ai";
import type { AiClient } from "../../ai/contract";
import { updateRecipe } from "../../library";

/** Long enough that tapping from 2 to 8 costs one change of the day's twenty, not six. */
const QUIET_MS = 1_500;

type Order = { client: AiClient; recipe: Recipe; signal: AbortSignal };

const reword = async ({ client, recipe, signal }: Order): Promise<void> => {
  const { id, servings } = recipe;
  const reply = await client.change({ request: rewordRequest(servings), recipe }, signal);
  const textByStepId = Object.fromEntries(reply.steps.map((step) => [step.id, step.text]));
  await updateRecipe(id, { type: "reworded", servings, textByStepId });
};

type RewordingProps = {
  recipe: Recipe;
  /** The recipe as the stepper's last tap stored it. */
  scaled: Recipe;
};

/** Has the AI put the new amounts into the steps, once the tapping stops. Leaving does not stop it. */
export const Rewording = ({ recipe, scaled }: RewordingProps): ReactElement | null => {
  const client = useAiClient();
  const { blocked } = useAiGate("change");
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: reword });
  const latest = useRef<AbortController>(undefined);

  // The gate answers a moment after the first tap, so it is read when the wait ends.
  const isBlocked = useRef(false);
  useEffect(() => {
    isBlocked.current = Boolean(blocked);
  }, [blocked]);

  const start = (toReword: Recipe, delayMs: number): void => {
    latest.current?.abort();
    latest.current = new AbortController();
    const { signal } = latest.current;
    reset();
    if (stepsToReword(toReword).length === 0) return;
    setTimeout(() => {
      if (!signal.aborted && !isBlocked.current) mutate({ client, recipe: toReword, signal });
    }, delayMs);
  };
  const startWhenQuiet = useEffectEvent((toReword: Recipe) => start(toReword, QUIET_MS));
  useEffect(() => startWhenQuiet(scaled), [scaled]);

  if (error) {
    return (
      <Notice
        tone="warning"
        title="The amounts are scaled, but the steps weren't re-worded"
        detail={error.message}
        className="w-full"
      >
        <Button label="Try again" size="small" variant="outline" onPress={() => start(recipe, 0)} />
      </Notice>
    );
  }
  return isPending ? (
    <View className="flex-row items-center gap-2">
      <Spinner label="Updating steps" />
      <Text aria-hidden variant="small" tone="muted">
        Updating steps
      </Text>
    </View>
  ) : null;
};
