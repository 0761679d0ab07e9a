import { suggestRequestSchema, writeRequestSchema } from "@recipe-writer/core/protocol";
import * as fc from "fast-check";
import { suggestRequestOf, writeRequestOf } from "./brief";
import { allIdeas, reduceIdeas } from "./reduce-ideas";

const briefFor = (query) => ({
  query,
  useInventory: true,
  kitchen: ["eggs", "spinach"],
  useSoon: ["spinach"],
  waivedRules: ["milk"],
});
const [soup, cake] = [briefFor("soup"), briefFor("cake")];
const cardsOf = (titles) => [...titles].map((title) => ({ title, description: "" }));
const asked = (brief) => ({ type: "asked", brief });
const arrived = (titles) => cardsOf(titles).map((card) => ({ type: "cardArrived", card }));
const answered = (titles) => ({ type: "answered", cards: cardsOf(titles) });
const failed = { type: "failed", failure: { code: "model_failed", message: "No" } };
const stopped = { type: "stopped" };

const after = (...events) => events.reduce(reduceIdeas, undefined);
const shown = (ideas) => allIdeas(ideas).map(({ card, brief }) => `${card.title} ${brief.query}`);
const FIVE = [asked(soup), answered("abcde")];

test("cards that came before a stop are kept, and with none there is nothing to go back to", () => {
  expect(shown(after(asked(soup), ...arrived("ab"), stopped))).toEqual(["a soup", "b soup"]);
  expect(after(asked(soup), stopped)).toBeUndefined();
});

test("a new wish that fails leaves the old cards, each with its own wish", () => {
  const ideas = after(...FIVE, asked(cake), ...arrived("x"), failed);
  expect(shown(ideas)).toEqual(["x cake", "a soup", "b soup", "c soup", "d soup", "e soup"]);
});

test("leaving a wish that brought nothing restores the one before", () => {
  expect(after(...FIVE, asked(cake), failed, stopped)).toEqual(after(...FIVE));
});

test("five new cards replace the old, and only the same brief remembers their titles", () => {
  const again = after(...FIVE, asked(soup), answered("fghij"));
  expect([shown(again).length, again.seenTitles.join("")]).toEqual([5, "abcdefghij"]);
  expect(after(...FIVE, asked(cake)).seenTitles).toEqual([]);
});

test("once there were five cards, there are never fewer", () => {
  const round = fc.tuple(
    fc.constantFrom(soup, cake),
    fc.shuffledSubarray([..."abcdefgh"], { maxLength: 4 }),
    fc.constantFrom([failed], [stopped], [failed, stopped]),
  );
  const property = fc.property(fc.array(round), (rounds) => {
    const events = rounds.flatMap(([brief, got, end]) => [asked(brief), ...arrived(got), ...end]);
    const titles = allIdeas(after(...FIVE, ...events)).map(({ card }) => card.title);
    expect(new Set(titles).size).toBe(titles.length);
    expect(titles.length).toBeGreaterThanOrEqual(5);
  });
  fc.assert(property, { seed: 12 });
});

describe("what is sent", () => {
  const settings = { units: "imperial", rules: ["nuts", "milk"], household: 3 };
  const cook = { rules: ["nuts", "milk"], waivedRules: ["milk"], units: "imperial", servings: 3 };

  test("suggest and write both carry the cook's rules, units, household and kitchen", () => {
    const common = { ...cook, query: "soup", inventory: soup.kitchen };
    const suggest = suggestRequestOf(soup, settings, { failed: [], seen: [] });
    expect(suggestRequestSchema.parse(suggest)).toMatchObject({ ...common, useSoon: ["spinach"] });
    const write = writeRequestOf(soup, settings, {
      title: "Soup",
      description: "",
      uses: ["eggs"],
    });
    expect(writeRequestSchema.parse(write)).toMatchObject({ ...common, uses: ["eggs"] });
  });

  test("the latest failed dishes and the latest cards are avoided, within the limit", () => {
    const many = (name) => Array.from({ length: 200 }, (_, at) => `${name} ${at}`);
    const request = suggestRequestOf(soup, settings, { failed: many("flop"), seen: many("card") });
    expect(suggestRequestSchema.parse(request).avoid).toEqual(
      expect.arrayContaining(["flop 0", "flop 24", "card 175", "card 199"]),
    );
  });
});
