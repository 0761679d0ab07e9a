import type { SuggestionSet } from "@recipe-writer/core/schemas";
import { useMutation } from "@tanstack/react-query";
import { atom, useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useAiClient } from "../../ai";
import { useCallSignal } from "../../ai/use-call-signal";

/** What the cook asked for, and once they have come, the five cards. */
export type Brief = Omit<SuggestionSet, "items"> & {
  items?: SuggestionSet["items"];
  /** The ticked items, or with "Use my kitchen" off, all of them. */
  kitchen: string[];
  seenTitles: string[];
};

/** Four rounds are enough to keep Regenerate fresh, and keep the prompt short. */
const REMEMBERED_TITLES = 20;

export const briefAtom = atom<Brief | undefined>(undefined);

type Suggesting = { isAsking: boolean; error: Error | null; ask(): void };

/** Asks for cards when the brief has none. The old ones stay until new ones have come. */
export const useSuggestions = (brief: Brief): Suggesting => {
  const client = useAiClient();
  const setBrief = useSetAtom(briefAtom);
  const signal = useCallSignal();

  const { mutate, isPending, error } = useMutation({
    mutationFn: async ({ query, useInventory, kitchen, seenTitles }: Brief) =>
      client.suggest(
        { query, inventory: useInventory ? kitchen : [], avoid: seenTitles },
        signal.next(),
      ),
    onSuccess: (items, asked) => {
      const seenTitles = [...asked.seenTitles, ...items.map(({ title }) => title)];
      setBrief({ ...asked, items, seenTitles: seenTitles.slice(-REMEMBERED_TITLES) });
    },
  });

  const askIfEmpty = useEffectEvent(() => brief.items || mutate(brief));
  useEffect(() => void askIfEmpty(), []);

  return { isAsking: isPending || (!brief.items && !error), error, ask: () => mutate(brief) };
};
