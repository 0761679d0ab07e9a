import { settle } from "../checks";
import { breachesInBody, ruleNamed } from "../diets";
import { CLASSICS } from "../foods/pairing/classics";
import { DISH_NAMES } from "../foods/pairing/dish-names";
import { buildBody, layOutRecipe, sortText } from "../sorting";
import { BASES, baseFor, exampleOf, GENERAL, keepsRules, namesOwnFood } from ".";
import { linesOf } from "./groundwork";

const newId = () => crypto.randomUUID();
const bodyOf = (base, { servings = base.serves, rules = [] } = {}) =>
  buildBody(
    sortText(layOutRecipe(exampleOf(base, { servings, units: "metric", rules }))),
    base,
    newId,
  );

test.each([...BASES, GENERAL].map((base) => [base.title, base]))(
  "%s passes the checks with nothing to mend",
  (title, base) => {
    const body = bodyOf(base);
    const settled = settle(body, { title }, newId);
    expect(settled.faults).toEqual([]);
    expect(settled.body.ingredients.map(({ name }) => name)).toEqual(
      body.ingredients.map(({ name }) => name),
    );
    for (const food of base.own)
      expect(linesOf(base).some((line) => namesOwnFood({ own: [food] }, line))).toBe(true);
  },
);

test("every technique has both a name and a base", () => {
  const named = [...DISH_NAMES.match(/^\S.*?(?=: )/gm), ...CLASSICS.match(/(?<=^# ).*/gm)].flatMap(
    (heading) => heading.split(", "),
  );
  expect(new Set(named)).toEqual(new Set([...BASES.map(({ technique }) => technique), "none"]));
});

test.each([
  ["Lemon drizzle cake", "Grapefruit syrup cake"],
  ["Air fryer salmon", "Air fryer hake with marjoram"],
  ["Air fryer salmon with courgettes", "Air fryer hake with fennel"],
  ["Jollof rice", "Fennel pilaf"],
  ["Chicken and chorizo pilau", "Turkey pilaf"],
  ["Chicken soup with dumplings", "Turkey and turnip soup"],
  ["Curry noodles", "Mangetout noodles"],
  ["Prawn curry", "Coconut hake curry"],
  ["Roast parsnips", "Roast swede with marjoram"],
  ["Penne with sausage", "Pasta with lamb ragu"],
  ["Air fryer pork chops", "Air fryer turkey with marjoram"],
  ["Banana bread", "Parsnip loaf cake"],
  ["Khachapuri", undefined],
])("%s is shown %s", (title, example) => {
  expect(baseFor({ title })?.title).toBe(example);
});

test("an example is at the cook's servings, with stand-ins for what is ruled out", () => {
  const rules = ["gluten", "dairy"].map(ruleNamed);
  const body = bodyOf(baseFor({ title: "Plum crumble" }), { servings: 2, rules });
  expect(body.ingredients.map(({ quantity, name }) => `${quantity} ${name}`)).toContain(
    "80 gluten-free flour",
  );
  expect(breachesInBody(rules, { ...body, title: "" })).toEqual([]);
});

test("a technique that cannot keep a rule gives way to one that can", () => {
  const suits = (base) => keepsRules(base, [ruleNamed("vegan")]);
  expect(baseFor({ title: "Orange cake" }, suits).technique).toBe("eggless cake");
});
