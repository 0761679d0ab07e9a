import { listedFood } from "../describe";
import {
  cookingTimeOf,
  cutOf,
  essentialsOf,
  gesturesAt,
  leastGramsOf,
  mostGramsOf,
  mostMinutesOf,
  usualAmountOf,
} from ".";
import { ALL_PARTS, playsPart } from "./parts";
import { phraseFinder } from "./phrases";

test("every name in the tables is a known food", () => {
  const oven = listedFood("oven");
  expect(ALL_PARTS.filter((part) => playsPart(oven, part))).toEqual(["cooker", "oven"]);
  for (const attribute of [
    cookingTimeOf,
    cutOf,
    mostMinutesOf,
    usualAmountOf,
    mostGramsOf,
    leastGramsOf,
  ])
    expect(attribute(oven)).toBeUndefined();
  const everyGesture =
    "remaining ingredients, juice, crumbs, the chops, herbs, add the sauce, eggs, dry mix, wet mix, aromatics, spears, spices, the fish, fruit, nuts, sweeten, season, fry";
  expect(gesturesAt(everyGesture, oven)).toBe(false);
});

test("a kind inherits its part, unless it is left out", () => {
  expect(playsPart(listedFood("cannellini"), "toxicBean")).toBe(true);
  expect(playsPart(listedFood("mung beans"), "toxicBean")).toBe(false);
});

test("a dish's needs go by the name that ends its title", () => {
  expect(essentialsOf("Prawn jambalaya")[0][0].name).toBe("rice");
  expect(essentialsOf("Jambalaya crackers")).toEqual([]);
});

test("a phrase is found whatever its case, plural or hyphens, and never across a comma", () => {
  const find = phraseFinder("no longer? pink/red, juice run clear");
  const text = "Juices run clear: no-longer pink, NO RED, no, pink";
  expect(find(text).map((phrase) => phrase.text)).toEqual([
    "Juices run clear",
    "no-longer pink",
    "NO RED",
  ]);
});
