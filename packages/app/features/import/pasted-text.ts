import { atom } from "jotai";

/** Outlives the screen, so that going back by mistake loses nothing. A save clears it. */
export const pastedTextAtom = atom("");
