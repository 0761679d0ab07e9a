import { SHELVES } from "../tables";

/** Every name that the tables spell out in full. */
export const FOOD_NAMES: string[] = [
  ...new Set(
    SHELVES.flatMap(([, table]) => table.replace(/^.*: /gm, "").split(/\n|,| > | => |\//))
      .map((name) => name.replace("*", "").trim())
      .filter((name) => name !== "" && !name.includes("_")),
  ),
];
