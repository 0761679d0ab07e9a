import type { Setting } from "./headings";

/** The words of a list that are about one thing, not yet read. */
export type ListItem = {
  text: string;
  setting: Setting;
  /** Remarks that are known to be no part of its name. */
  notes?: string[];
  /** From a tick box, or a column of ticks. */
  ticked?: boolean;
};
