import { formatRoughTime, totalMinutes } from ".";

const minutesOf = (...steps) =>
  totalMinutes({ ingredients: [], steps: steps.map((text) => ({ text })) });

test.each([
  ["Fry for 5 minutes, then simmer for 1 hour 10 minutes.", 75],
  ["Bake for 20 to 30 minutes.", 25],
  ["Grill for 4 minutes per side.", 8],
  ["Sear each side for 3 minutes.", 6],
  ["Simmer for 40 minutes, stirring every 10 minutes.", 40],
  ["Roast for 50 minutes, turning after 25 minutes.", 50],
  ["Roast for 50 minutes. Uncover for the last 10 minutes.", 50],
  ["Braise for 2 hours. Add the peas 5 minutes before the end.", 120],
  ["Rest for 10 minutes before slicing.", 10],
  ["Bake for 20 minutes, or grill for 8 minutes.", 20],
  ["Fry for 5 minutes or until soft, then simmer for 10 minutes.", 15],
  ["Chill for 30 minutes, or up to 2 days.", 30],
  ["Bake for 12 minutes. Store in a tin for up to 5 days.", 12],
  ["Simmer for 20 minutes. It keeps for a week in the fridge.", 20],
  ["Simmer for 20 minutes. The sauce can be made 4 hours ahead.", 20],
  ["Soak the beans overnight.", 480],
  ["Marinate for 1 hour or overnight.", 60],
  ["Leave to ferment for 5 days.", 7200],
])("%s takes %i minutes", (step, minutes) => {
  expect(minutesOf(step)).toBe(minutes);
});

test("a step done meanwhile adds only what outlasts the wait", () => {
  expect(minutesOf("Simmer for 20 minutes.", "Meanwhile, boil the pasta for 10 minutes.")).toBe(20);
  expect(minutesOf("Simmer for 5 minutes.", "While it simmers, bake for 12 minutes.")).toBe(12);
});

test("untimed work is allowed for", () => {
  const salad = { ingredients: [{}, {}, {}], steps: [{ text: "Toss it all together." }] };
  expect(totalMinutes(salad)).toBe(4);
  expect(minutesOf("Fry the onion until soft.", "Simmer for 10 minutes.")).toBe(14);
});

test("there is no figure for no steps, or for cooking with no time at all", () => {
  expect([minutesOf(), minutesOf("Roast the goose until done.")]).toEqual([undefined, undefined]);
});

test.each([
  [1, "About 5 min"],
  [33, "About 35 min"],
  [58, "About 1 h"],
  [82, "About 1 h 20 min"],
  [200, "About 3 h 15 min"],
  [530, "About 9 h"],
  [7230, "About 5 days"],
])("%i minutes reads %s", (minutes, words) => {
  expect(formatRoughTime(minutes)).toBe(words);
});
