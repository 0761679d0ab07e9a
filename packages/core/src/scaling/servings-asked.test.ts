import { servingsAskedFor } from ".";

test.each([
  ["for two", 2],
  ["pad thai for 3, my son has a nut allergy", 3],
  ["make it for 2 adults and 2 kids", 4],
  ["2 adults, 1 teenager and a toddler", 4],
  ["two adults + three children", 5],
  ["2 adults 2 kids", 4],
  ["dinner for me and my wife", 2],
  ["curry for my husband and I", 2],
  ["lunch just for me", 1],
  ["something for one", 1],
  ["a stew for the six of us", 6],
  ["there are 5 of us", 5],
  ["chilli for a family of five", 5],
  ["Sunday roast for 6", 6],
  ["stir fry for 2 in under 20 minutes", 2],
  ["tacos for 4-6 people", 6],
  ["feeds twenty-four", 24],
  ["brunch for a dozen", 12],
  ["3 portions of dal", 3],
  ["dinner with 2 eggs for 3 people", 3],
  ["soup for 4 hungry adults and no onions", 4],
  ["risotto for 2 with mushrooms", 2],
  ["we are 5 tonight", 5],
  ["a couple and two kids", 4],
  ["for 2 couples", 4],
  ["cooking for myself", 1],
  ["instead of 4 people make it for 2", 2],
  ["me and 3 friends", 4],
  ["stew for 6, two of us are coeliac", 6],
])("%j asks for %i", (text, servings) => {
  expect(servingsAskedFor(text)).toBe(servings);
});

test.each([
  "lunch for my 3 year old",
  "make it milder for my son",
  "something for a toddler",
  "meal prep for 5 days",
  "dinner for £5",
  "bake for 20 minutes",
  "swap the egg for 2 bananas",
  "a cake for me to take to work",
  "5 ingredient pasta",
  "not for 4",
  "one of us is vegan",
  "a buffet for 200 people",
])("%j names no servings", (text) => {
  expect(servingsAskedFor(text)).toBeUndefined();
});
