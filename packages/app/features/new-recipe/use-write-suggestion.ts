import type { Suggestion } from "@recipe-writer/core/schemas";
import { showWarning } from "@recipe-writer/ui";
import { router } from "expo-router";
import { useStore } from "jotai";
import { useAiClient, useAiGate } from "../../ai";
import { settingsAtom } from "../../atoms/settings";
import { currentJobAtom, startWriting } from "../writing/current-job";
import { blocksNewWrite } from "../writing/flow/job";
import type { Brief } from "./use-suggestions";

/** What a tap on a card does. */
export const useWriteSuggestion = (brief: Brief): ((suggestion: Suggestion) => void) => {
  const store = useStore();
  const { source } = useAiClient();
  const { blocked } = useAiGate("write");

  return ({ title, description }) => {
    const job = store.get(currentJobAtom);
    if (blocksNewWrite(job)) {
      if (job.request.title === title) router.navigate("/writing");
      else showWarning(`One at a time: finish or cancel ${job.request.title} first`);
    } else if (blocked) {
      showWarning(blocked);
    } else {
      const { query, useInventory, kitchen: inventory } = brief;
      const { units } = store.get(settingsAtom);
      startWriting({ title, description, query, useInventory, inventory, units }, source);
      router.navigate("/writing");
    }
  };
};
