import { showWarning } from "@recipe-writer/ui";
import { router } from "expo-router";
import { useStore } from "jotai";
import { useAiClient, useAiGate } from "../../ai";
import { settingsAtom } from "../../atoms/settings";
import { writeRequestOf } from "../ideas/brief";
import { stopAsking } from "../ideas/current-ideas";
import type { Idea } from "../ideas/reduce-ideas";
import { currentJobAtom, startWriting } from "../writing/current-job";
import { blocksNewWrite } from "../writing/flow/job";

/** What a tap on a card does: opens its recipe, or has it written. */
export const useTakeIdea = (): ((idea: Idea) => void) => {
  const store = useStore();
  const { source } = useAiClient();
  const { blocked } = useAiGate("write");

  return ({ card, brief, recipeId }) => {
    const job = store.get(currentJobAtom);
    if (recipeId) {
      router.dismissTo(`/recipe/${recipeId}`);
    } else if (blocksNewWrite(job)) {
      if (job.request.title === card.title) router.navigate("/writing");
      else showWarning(`One at a time: finish or cancel ${job.request.title} first`);
    } else if (blocked) {
      showWarning(blocked);
    } else {
      // Otherwise the write would queue behind cards that nobody is waiting for.
      stopAsking();
      startWriting(writeRequestOf(brief, store.get(settingsAtom), card), source);
      router.navigate("/writing");
    }
  };
};
