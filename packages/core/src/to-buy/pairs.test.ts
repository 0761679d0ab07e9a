import { readFileSync } from "node:fs";
import { verdictOn } from "./testing";

type Pair = { kind: string; need: string; have: string[]; buy: boolean };

/** Names alone must settle these kinds; any other may be listed with a question. */
const NEVER_ASKED = ["plural", "case-space-accent", "descriptor", "identity-word"];

const isRight = ({ kind, need, have, buy }: Pair) => {
  const verdict = verdictOn(need, have);
  if (buy) return verdict === "buy";
  return verdict === "have" || (verdict === "ask" && !NEVER_ASKED.includes(kind));
};

// Both files are model-labelled.
describe.each(["pairs.jsonl", "more-pairs.jsonl"])("%s", (file) => {
  const pairs: Pair[] = readFileSync(new URL(`fixtures/${file}`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

  test("nothing that the cook lacks is hidden", () => {
    expect(pairs.filter(({ need, have, buy }) => buy && verdictOn(need, have) === "have")).toEqual(
      [],
    );
  });

  test("at most one pair in a hundred is wrong", () => {
    const wrong = pairs.filter((pair) => !isRight(pair));
    expect(wrong.slice(Math.floor(pairs.length / 100))).toEqual([]);
  });
});
