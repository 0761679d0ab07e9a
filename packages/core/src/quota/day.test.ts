import * as fc from "fast-check";
import { DAY_MS, dayKeyAt, nextReset } from "./day";

test.each([
  ["2027-01-06T23:30:00Z", 0, "2027-01-06", "2027-01-07T00:00:00.000Z"],
  ["2027-01-06T23:30:00Z", 345, "2027-01-07", "2027-01-07T18:15:00.000Z"],
  ["2027-01-01T03:00:00Z", -480, "2026-12-31", "2027-01-01T08:00:00.000Z"],
  ["2028-02-28T10:00:00Z", 840, "2028-02-29", "2028-02-29T10:00:00.000Z"],
])("at %s and %i minutes east it is %s, until %s", (moment, offset, dayKey, reset) => {
  expect(dayKeyAt(new Date(moment), offset)).toBe(dayKey);
  expect(nextReset(new Date(moment), offset).toISOString()).toBe(reset);
});

test("the reset is the first moment with a new day key, and at most a day away", () => {
  const dates = fc.date({ min: new Date(2000, 0), max: new Date(2100, 0), noInvalidDate: true });
  fc.assert(
    fc.property(dates, fc.integer({ min: -720, max: 840 }), (date, offset) => {
      const reset = nextReset(date, offset);
      expect(dayKeyAt(new Date(reset.getTime() - 1), offset)).toBe(dayKeyAt(date, offset));
      expect(dayKeyAt(reset, offset) > dayKeyAt(date, offset)).toBe(true);
      expect(reset.getTime() - date.getTime()).toBeLessThanOrEqual(DAY_MS);
    }),
    { seed: 1 },
  );
});
