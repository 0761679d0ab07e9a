import { describeName } from "@recipe-writer/core/foods";
import { createTally, type Tally } from "@recipe-writer/core/to-buy";
import { useFocusEffect } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";
import { appStore } from "../../atoms/store";
import { kitchenAtom } from "../inventory/kitchen-atom";
import { runInSlices } from "../run-in-slices";
import { kitchenNowAtom } from "./use-to-buy";

type TallyOf = (needs: string) => Tally;

const liveAtom = atom((get): TallyOf => {
  const { kitchen, now } = get(kitchenNowAtom);
  return createTally(kitchen, now);
});

/** The tally as the Library last saw it. Under another screen it stands still, so a tick costs it nothing. */
const seenAtom = atom<{ tallyOf: TallyOf } | undefined>(undefined);
const shownAtom = atom((get): TallyOf => get(seenAtom)?.tallyOf ?? get(liveAtom));

const noTallyAtom = atom(undefined);
const isKitchenReadAtom = atom(false);

/** What each recipe has to buy, from the `needs` of its listing. Reads the kitchen only if wanted. */
export const useTally = (isWanted: boolean): TallyOf | undefined =>
  useAtomValue<TallyOf | undefined>(isWanted ? shownAtom : noTallyAtom);

/** The same, once `useWarmTallies` has read the kitchen. */
export const useLateTally = (): TallyOf | undefined => useTally(useAtomValue(isKitchenReadAtom));

/** As one job, these would leave a Library that has just shown deaf to taps. */
const KITCHEN_READING: (() => unknown)[] = [
  // Any name builds the food tables.
  () => describeName("salt"),
  () => appStore.get(kitchenAtom),
  () => appStore.set(isKitchenReadAtom, true),
];

const AFTER_FIRST_PAINT_MS = 300;

/** Keeps the tallies current while the Library is in front, and works them out before they are asked for. */
export const useWarmTallies = (listings: readonly { needs: string }[]): void => {
  const tallyOf = useLateTally();
  useFocusEffect(
    useCallback(() => {
      appStore.set(seenAtom, undefined);
      return () => appStore.set(seenAtom, { tallyOf: appStore.get(liveAtom) });
    }, []),
  );

  useEffect(() => {
    if (!tallyOf) return runInSlices(KITCHEN_READING);
    const tallies = listings.map((listing) => () => tallyOf(listing.needs));
    return runInSlices(tallies, AFTER_FIRST_PAINT_MS);
  }, [listings, tallyOf]);
};
