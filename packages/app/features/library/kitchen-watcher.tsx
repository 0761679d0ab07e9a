import { useAfterPaint } from "@recipe-writer/ui";
import { type ReactElement, useEffect } from "react";
import type { Listing } from "../../library/listing";
import { useTally, useWarmTallies } from "../to-buy/use-tally";
import type { TallyOf } from "./browsing";

type WatcherProps = { recipes: Listing[]; onChange: (kitchen: { tallyOf: TallyOf }) => void };

const Watcher = ({ recipes, onChange }: WatcherProps): null => {
  useWarmTallies(recipes);
  const tallyOf = useTally();
  useEffect(() => onChange({ tallyOf }), [onChange, tallyOf]);
  return null;
};

/** Reads the kitchen for the filter and the sort, but not before the Library has shown. */
export const KitchenWatcher = (props: WatcherProps): ReactElement | null =>
  useAfterPaint() ? <Watcher {...props} /> : null;
