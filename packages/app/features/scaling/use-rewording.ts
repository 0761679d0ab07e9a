import { stepsToReword } from "@recipe-writer/core/scaling";
import type { Recipe } from "@recipe-writer/core/schemas";
import { rewordRequest } from "@recipe-writer/writer";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useAiClient, useAiGate } from "../../ai";
import { updateRecipe } from "../../library";

/** Long enough that tapping from 2 to 8 costs one change of the day's twenty, not six. */
const QUIET_MS = 1_500;

export type Rewording = {
  isRunning: boolean;
  error: Error | null;
  start(scaled: Recipe): void;
  startWhenQuiet(scaled: Recipe): void;
  cancel(): void;
};

/** Has the AI put the new amounts into the steps. The ingredients never wait for it. */
export const useRewording = (): Rewording => {
  const client = useAiClient();
  const { blocked } = useAiGate("change");
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async ({ scaled, signal }: { scaled: Recipe; signal: AbortSignal }) => {
      const { id, servings } = scaled;
      const reply = await client.change(
        { request: rewordRequest(servings), recipe: scaled },
        signal,
      );
      const textByStepId = Object.fromEntries(reply.steps.map((step) => [step.id, step.text]));
      await updateRecipe(id, { type: "reworded", servings, textByStepId });
    },
  });

  const request = useRef<AbortController>(undefined);
  const wait = useRef<ReturnType<typeof setTimeout>>(undefined);

  const cancel = (): void => {
    clearTimeout(wait.current);
    request.current?.abort();
    reset();
  };

  const start = (scaled: Recipe): void => {
    cancel();
    if (blocked || stepsToReword(scaled).length === 0) return;
    request.current = new AbortController();
    mutate({ scaled, signal: request.current.signal });
  };

  const startWhenQuiet = (scaled: Recipe): void => {
    wait.current = setTimeout(() => start(scaled), QUIET_MS);
  };

  return { isRunning: isPending, error, start, startWhenQuiet, cancel };
};
