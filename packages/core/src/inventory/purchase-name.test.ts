import { normName } from "../foods";
import { FOOD_NAMES } from "../foods/testing";
import { purchaseName } from ".";

test.each(["tin", "jar", "tsp", "ml", undefined])(
  "what a tick stores by the %s is still what the line asked for",
  (unit) => {
    const drifting = [...FOOD_NAMES, "peppers", "extra peaches"].flatMap((name) =>
      [undefined, "chopped", "from a jar", "smoked", "red", "soaked overnight"].flatMap((note) => {
        const bought = purchaseName({ name, quantity: 1, unit, note });
        const stored = purchaseName({ name: bought, quantity: 1, unit });
        return normName(stored) === normName(bought) ? [] : `${name}, ${note}: ${stored}`;
      }),
    );
    expect(drifting).toEqual([]);
  },
);
