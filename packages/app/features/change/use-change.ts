import { readsTheSame } from "@recipe-writer/core/diff";
import { Failure } from "@recipe-writer/core/protocol";
import { bodyOf, type Recipe, type RecipeBody } from "@recipe-writer/core/schemas";
import { useMutation } from "@tanstack/react-query";
import { atom, useAtom } from "jotai";
import { useState } from "react";
import { useAiClient } from "../../ai";
import { useCallSignal } from "../../ai/use-call-signal";
import { updateRecipe } from "../../library";
import { useSavedRuleNames } from "../diets";

/** A change that awaits the cook's word. `base` is the recipe that the model was shown. */
type Proposal = { request: string; base: RecipeBody; body: RecipeBody };

// By recipe id, and outside the sheet: a change that was paid for survives closing it.
const proposalsAtom = atom<Record<string, Proposal | undefined>>({});

const NOTHING_CHANGED = "That left the recipe as it was. Try saying it another way";

export type Change = {
  proposal?: Proposal;
  /** The rules that are switched off for the request being typed. */
  waived: string[];
  setWaived(names: string[]): void;
  send(request: string): void;
  isSending: boolean;
  sendError: Error | null;
  stop(): void;
  accept(proposal: Proposal): void;
  isSaving: boolean;
  saveError: Error | null;
  discard(): void;
};

type Listeners = { onProposed(): void; onAccepted(): void };

export const useChange = (recipe: Recipe, { onProposed, onAccepted }: Listeners): Change => {
  const client = useAiClient();
  const signal = useCallSignal();
  const rules = useSavedRuleNames();
  const [waived, setWaived] = useState<string[]>([]);
  const [proposals, setProposals] = useAtom(proposalsAtom);
  const propose = (proposal?: Proposal): void =>
    setProposals((all) => ({ ...all, [recipe.id]: proposal }));

  const sending = useMutation({
    mutationFn: async (request: string): Promise<Proposal> => {
      const base = bodyOf(recipe);
      const body = await client.change(
        { request, recipe: base, rules, waivedRules: waived },
        signal.next(),
      );
      if (readsTheSame(base, body))
        throw new Failure("change_failed", { message: NOTHING_CHANGED });
      return { request, base, body };
    },
    onSuccess: (proposal) => {
      propose(proposal);
      onProposed();
    },
  });

  const saving = useMutation({
    mutationFn: (proposal: Proposal) => updateRecipe(recipe.id, { type: "changed", ...proposal }),
    onSuccess: () => {
      propose(undefined);
      setWaived([]);
      onAccepted();
    },
  });

  return {
    proposal: proposals[recipe.id],
    waived,
    setWaived,
    send: sending.mutate,
    isSending: sending.isPending,
    sendError: sending.error,
    stop: () => {
      signal.abort();
      sending.reset();
    },
    accept: saving.mutate,
    isSaving: saving.isPending,
    saveError: saving.error,
    discard: () => {
      propose(undefined);
      saving.reset();
    },
  };
};
