import { useAfterPaint } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import type { Listing } from "../../library/listing";
import { useWarmTallies } from "../to-buy/use-tally";

type WatcherProps = { recipes: Listing[] };

const Watcher = ({ recipes }: WatcherProps): null => {
  useWarmTallies(recipes);
  return null;
};

/** Reads the kitchen for the tiles' counts, but not before the Library has shown. */
export const KitchenWatcher = (props: WatcherProps): ReactElement | null =>
  useAfterPaint() ? <Watcher {...props} /> : null;
