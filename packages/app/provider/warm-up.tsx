import { SAMPLES, sampleBody } from "@recipe-writer/core/samples";
import { toBuyRows } from "@recipe-writer/core/to-buy";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { appStore } from "../atoms/store";
import { kitchenAtom } from "../features/inventory/kitchen-atom";
import { shownLines } from "../features/recipe-lines/shown-lines";

const AFTER_FIRST_PAINT_MS = 400;

/** Code and the stored kitchen are loaded, and the food tables built, on first use. */
const warmUp = (): void => {
  require("../features/recipe/screen");
  const sample = sampleBody(SAMPLES[0] ?? "", randomUUID);
  shownLines(sample, "metric");
  toBuyRows(sample, appStore.get(kitchenAtom));
};

/** Pays for opening a first recipe while the cook still looks at the first screen. */
export const WarmUp = (): null => {
  useEffect(() => {
    const timer = setTimeout(warmUp, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
};
