import { SAMPLES, sampleBody } from "@recipe-writer/core/samples";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { toBuyRows } from "@recipe-writer/core/to-buy";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { appStore } from "../atoms/store";
import { kitchenAtom } from "../features/inventory/kitchen-atom";
import { shownLines } from "../features/recipe-lines/shown-lines";
import { runInSlices } from "../features/run-in-slices";

const AFTER_FIRST_PAINT_MS = 400;

const readSample = (): RecipeBody => sampleBody(SAMPLES[0] ?? "", randomUUID);

/** Code and the stored kitchen are loaded, and the food tables built, on first use. */
const FIRST_USES: (() => unknown)[] = [
  () => require("../features/recipe/screen"),
  () => shownLines(readSample(), "metric"),
  () => toBuyRows(readSample(), appStore.get(kitchenAtom)),
];

/** Pays for opening a first recipe while the cook still looks at the first screen. */
export const WarmUp = (): null => {
  useEffect(() => runInSlices(FIRST_USES, AFTER_FIRST_PAINT_MS), []);
  return null;
};
