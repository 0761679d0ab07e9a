import { sortText } from "@recipe-writer/core/sorting";
import * as fc from "fast-check";
import { sortSoFar, sortWhole } from "./sorted-lines";
import { LINES } from "./testing/jobs";

test("the same lines are not sorted again", () => {
  expect(sortSoFar([...LINES])).toBe(sortSoFar([...LINES]));
});

test("however lines grow, are taken back or end, the result is that of sorting them afresh", () => {
  const states = fc.array(fc.tuple(fc.nat(LINES.length), fc.boolean()));
  const afresh = (lines) => {
    sortSoFar(["Something else"]);
    return structuredClone(sortSoFar(lines));
  };
  const expected = Array.from({ length: LINES.length + 1 }, (_, n) => afresh(LINES.slice(0, n)));
  const property = fc.property(states, (steps) => {
    for (const [count, ends] of steps) {
      const lines = LINES.slice(0, count);
      if (ends) expect(sortWhole(lines)).toEqual(sortText(lines.join("\n")));
      expect(sortSoFar(lines)).toEqual(expected[count]);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 30 });
});
