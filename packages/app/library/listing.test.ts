import { judge, mark, note, recipeOf } from "../../core/src/recipe/testing/recipes";
import { dishesThatFailed, listingOf } from "./listing";
import { searchRecipes } from "./search";

const dish = (title, line = "200 g rice") =>
  recipeOf(`${title}\nServes 2\nIngredients:\n${line}\nSteps:\nCook it all.`);

describe("search", () => {
  const listings = [
    { ...dish("Pilaf", "1 onion"), summary: "A weeknight stand-by" },
    note(mark(dish("Tart", "2 pears")), "Add a lemon; soggy base"),
    dish("Jam", "300 g strawberries"),
    dish("Stew", "1 bay leaf"),
    dish("麻婆豆腐", "1 tomato"),
  ].map(listingOf);

  test.each([
    ["onions", "Pilaf"],
    ["ONI", "Pilaf"],
    ["weeknights", "Pilaf"],
    ["stand-by", "Pilaf"],
    ["lemons", "Tart"],
    ["soggy pear", "Tart"],
    ["strawberry", "Jam"],
    ["berries", "Jam"],
    ["bay leaves", "Stew"],
    ["tomatoes", "麻婆豆腐"],
    ["豆腐", "麻婆豆腐"],
    ["peas", ""],
    ["onions, pears", ""],
  ])("“%s” finds “%s”", (query, title) => {
    expect(
      searchRecipes(listings, query)
        .map((found) => found.title)
        .join(),
    ).toBe(title);
  });
});

test("a dish failed if it didn't work the last time that this cook made one of its name", () => {
  const tried = (title, verdict, day, fields = {}) =>
    listingOf({
      ...judge(mark(dish(title)), verdict),
      testedAt: new Date(2027, 0, day).toISOString(),
      ...fields,
    });
  const listings = [
    tried("Soufflé", "failed", 1),
    tried("Fish cakes", "failed", 2),
    tried("Fish Cake", "worked", 3),
    tried("Aspic", "failed", 4),
    tried("Dal", "needsChanges", 5),
    tried("Tripe", "failed", 6, { testedBySender: true }),
  ];
  expect(dishesThatFailed(listings)).toEqual(["Aspic", "Soufflé"]);
});
