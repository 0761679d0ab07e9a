import { SAMPLES, sampleBody } from "@recipe-writer/core/samples";
import { toBuyRows } from "@recipe-writer/core/to-buy";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { appStore } from "../atoms/store";
import { kitchenAtom } from "../features/inventory/kitchen-atom";

const AFTER_FIRST_PAINT_MS = 400;

/**
 * The food tables and the kitchen's index are built on first use. Using them once while the cook
 * looks at the first screen keeps that cost off their first tap.
 */
export const WarmUp = (): null => {
  useEffect(() => {
    const timer = setTimeout(
      () => toBuyRows(sampleBody(SAMPLES[0] ?? "", randomUUID), appStore.get(kitchenAtom)),
      AFTER_FIRST_PAINT_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return null;
};
