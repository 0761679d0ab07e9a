import { createTally, type Tally } from "@recipe-writer/core/to-buy";
import { useFocusEffect } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";
import { appStore } from "../../atoms/store";
import { kitchenNowAtom } from "./use-to-buy";

type TallyOf = (needs: string) => Tally;

const liveAtom = atom((get): TallyOf => {
  const { kitchen, now } = get(kitchenNowAtom);
  return createTally(kitchen, now);
});

/** The tally as the Library last saw it. Under another screen it stands still, so a tick costs it nothing. */
const seenAtom = atom<{ tallyOf: TallyOf } | undefined>(undefined);
const shownAtom = atom((get): TallyOf => get(seenAtom)?.tallyOf ?? get(liveAtom));

/** What each recipe has to buy, from the `needs` of its listing. */
export const useTally = (): TallyOf => useAtomValue(shownAtom);

const AFTER_FIRST_PAINT_MS = 300;
const SLICE_MS = 6;

/** Keeps the tallies current while the Library is in front, and works them out before they are asked for. */
export const useWarmTallies = (listings: readonly { needs: string }[]): void => {
  const tallyOf = useTally();
  useFocusEffect(
    useCallback(() => {
      appStore.set(seenAtom, undefined);
      return () => appStore.set(seenAtom, { tallyOf: appStore.get(liveAtom) });
    }, []),
  );

  useEffect(() => {
    const waiting = [...listings];
    const work = (): void => {
      const until = performance.now() + SLICE_MS;
      for (let next = waiting.pop(); next; next = waiting.pop()) {
        tallyOf(next.needs);
        if (performance.now() > until) break;
      }
      if (waiting.length > 0) timer = setTimeout(work);
    };
    let timer = setTimeout(work, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [listings, tallyOf]);
};
