import { jest } from "@jest/globals";
import { remember } from ".";

test("reads a recent text once, and forgets beyond its size", () => {
  const read = jest.fn((text: string) => text.toUpperCase());
  const shout = remember(2, read);
  expect(["a", "b", "a", "c", "a"].map(shout)).toEqual(["A", "B", "A", "C", "A"]);
  expect(read.mock.calls.flat()).toEqual(["a", "b", "c", "a"]);
});
