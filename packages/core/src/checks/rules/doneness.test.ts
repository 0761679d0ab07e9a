import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { allFoods, riskOf } from "../../foods";
import { mendBody } from "..";
import { faultsOf, mend, recipe, written } from "../testing";

const cued = (list: string, ...steps: string[]) => mend(recipe(list, ...steps));
const stepsOf = (list: string, ...steps: string[]) =>
  cued(list, ...steps).steps.map(({ text }) => text);

test("the safe temperature follows the sentence that last cooks the meat", () => {
  expect(
    stepsOf(
      "4 chicken thighs; 200 g rice",
      "Fry the chicken for 6 minutes.",
      "Turn and cook for 5 minutes. Slice it.",
      "Boil the rice for 40 minutes.",
    ),
  ).toEqual([
    "Fry the chicken for 6 minutes.",
    "Turn and cook for 5 minutes. Check that the chicken is cooked through, 74°C (165°F) inside, and cook it longer if not. Slice it.",
    "Boil the rice for 40 minutes.",
  ]);
});

test.each([
  ["4 chicken thighs, fat trimmed", "Fry the chicken until golden and serve", "74°C"],
  ["4 chicken thighs", "Fry the chicken for 2 minutes, until cooked through.", "74°C"],
  ["4 chicken thighs", "Fry the thighs until almost cooked through.", "74°C"],
  ["4 drumsticks", "Roast the drumsticks at 200°C for 15 minutes.", "74°C"],
  ["1 whole chicken", "Roast the bird for 30 minutes, until the juices run clear.", "74°C"],
  ["4 chicken thighs", "Put everything in a pot. Boil for 5 minutes.", "74°C"],
  [
    "2 duck legs; 2 chicken thighs",
    "Braise the duck 2 hours. Fry the chicken 2 minutes.",
    "the chicken is.*74°C",
  ],
  ["200 g ground beef; 200 g ground pork", "Fry the beef and pork.", "^[^°]*71°C[^C]*$"],
  ["4 chicken thighs", "Heat the water until it reaches 80°C and poach the chicken.", "74°C"],
  ["12 wings", "Bake the wings for 10 minutes.", "74°C"],
  ["2 turkey breasts", "Marinate the turkey for 4 hours, then grill it for 3 minutes.", "74°C"],
  [
    "400 g chicken; 1 l stock",
    "Sear the chicken. Add stock and simmer 1 hour. Top with the chicken.",
    "74°C",
  ],
  ["1 whole turkey", "Roast the turkey for 3 hours.", "74°C"],
  ["300 g ground turkey", "Shape the turkey into patties. Grill 3 minutes a side.", "74°C"],
  ["300 g chicken or tofu", "Stir-fry the chicken for 2 minutes.", "74°C"],
  [
    "2 chicken breasts; 2 potatoes",
    "Sear the chicken. Boil the potatoes until cooked through.",
    "74°C",
  ],
  [
    "2 chicken breasts; 1 l stock",
    "Sear the chicken and set aside. Add the stock and simmer 1 hour.",
    "74°C",
  ],
  ["300 g ground beef (20% fat)", "Shape the meat into burgers. Grill for 2 minutes.", "71°C"],
  ["300 g beef, minced", "Fry the beef for 2 minutes.", "71°C"],
  ["4 sausages", "Fry the sausages until brown.", "71°C"],
  ["2 pork chops", "Sear the chops for 1 minute a side.", "63°C"],
  ["2 pork chops; 200 g pork mince", "Fry the chops and the mince.", "71°C"],
  ["2 chicken thighs; 2 sausages", "Roast the chicken and the sausages.", "74°C.*71°C|71°C.*74°C"],
])("with %s, %j gets a cue, once", (list, step, heat) => {
  const body = cued(list, step);
  expect(body.steps[0].text).toMatch(new RegExp(heat));
  expect(faultsOf("undercooked_meat", body)).toEqual([]);
  expect(faultsOf("unsafe_temperature", body)).toEqual([]);
});

test.each([
  ["4 chicken thighs", "Fry the chicken for 6 minutes a side, until cooked through."],
  ["4 chicken thighs", "Roast the chicken at 200°C. It is done when the juices run clear."],
  ["4 chicken thighs", "Grill the chicken until a thermometer reads 165°F."],
  ["300 g chicken breast, sliced", "Stir-fry the chicken 4 minutes, until no longer pink."],
  ["4 chicken thighs; 1 l stock", "Brown the chicken. Add the stock and simmer for 45 minutes."],
  ["300 g minced beef; 400 g passata", "Brown the mince. Add the passata and simmer 20 min."],
  ["1 kg pork shoulder", "Put the pork in the slow cooker. Cook on low for 8 hours."],
  ["2 chicken thighs; 1 onion", "Remove the onion and add the chicken. Cook until no longer pink."],
  ["2 steaks", "Sear the steaks for 1 minute a side."],
  ["200 g cooked chicken", "Fry the chicken for 1 minute."],
  ["2 chicken breasts, cooked and shredded", "Stir in the chicken."],
  ["100 g sliced turkey", "Lay the turkey on a plate."],
  ["1 rotisserie chicken", "Shred the chicken."],
  ["100 g bacon; 100 g chorizo; 1 smoked sausage; 50 g turkey ham", "Fry the meat."],
  ["1 l chicken stock; 1 tbsp duck fat; 2 duck eggs; 1 tsp chicken seasoning", "Boil it all."],
  ["200 g soy mince; 2 vegan sausages; 2 burger buns", "Fry the mince and the sausages."],
  ["100 g hen of the woods; 2 eggs, for the chicken", "Fry it all."],
])("with %s, %j needs no cue", (list, step) => {
  expect(stepsOf(list, step)).toEqual([step]);
});

test("a dish that is eaten raw is left so", () => {
  const body = recipe("200 g minced steak", "Season the steak and shape it.");
  expect(faultsOf("undercooked_meat", body, "Steak tartare")).toEqual([]);
});

describe("temperatures", () => {
  test.each([
    ["2 chicken thighs", "Roast at 200°C until the chicken is 60°C inside.", "60°C", "74°C"],
    ["2 chicken thighs", "Cook until a thermometer reads 145°F.", "145°F", "165°F"],
    [
      "1 kg turkey breast",
      "Cook to an internal temperature of 150 degrees.",
      "150 degrees",
      "165°F",
    ],
    ["300 g ground chicken", "Grill the patties until they reach 71°C.", "71°C", "74°C"],
    ["300 g minced beef", "Grill the burgers to 130-135°F.", "130-135°F", "160°F"],
    ["300 g ground beef (20% fat)", "Grill the burgers to 55°C.", "55°C", "71°C"],
    ["2 pork chops", "Fry until the centre reads 50°C.", "50°C", "63°C"],
    ["300 g pork mince", "Fry in oil until the centre reads 63C.", "63C", "71°C"],
  ])("with %s, %j is unsafe, and mended", (list, step, low, safe) => {
    const body = recipe(list, step);
    expect(faultsOf("unsafe_temperature", body)).toMatchObject([{ subject: step, blocking: true }]);
    expect(mend(body).steps[0].text).toBe(step.replace(low, safe));
  });

  test("an oven that is too cool has no certain mend", () => {
    const body = mend(recipe("1 chicken", "Roast the chicken at 60°C for an hour."));
    expect(faultsOf("unsafe_temperature", body)).toHaveLength(1);
  });

  test.each([
    ["2 chicken thighs", "Cook until 74°C (165°F) inside."],
    ["300 g ground beef", "Cook until the centre reads 160°F."],
    ["2 steaks; 100 ml chicken stock", "Cook until the centre reads 54°C."],
    ["2 chicken thighs; 2 salmon fillets", "Cook the salmon until it reaches 55°C."],
    ["2 chicken thighs", "Warm the milk until it reaches 40°C."],
    ["2 chicken thighs", "Chill the chicken until it reaches 4°C."],
    ["2 chicken thighs", "Turn the chicken 90 degrees and cook until charred."],
  ])("with %s, %j is safe", (list, step) => {
    expect(faultsOf("unsafe_temperature", recipe(list, step))).toEqual([]);
  });
});

test("the cue follows the frying of meatballs, not their mixing", () => {
  const steps = [
    "Mix the turkey and breadcrumbs.",
    "Shape into balls.",
    "Fry for 12 minutes, turning.",
  ];
  const got = written("Turkey meatballs", "300 g ground turkey; 40 g breadcrumbs", ...steps).steps;
  expect(got.slice(0, 2)).toEqual(steps.slice(0, 2));
  expect(got[2]).toMatch(/^Fry for 12 minutes, turning\. Check that the turkey .*74°C/);
});

test.each([
  [
    "2 chicken breasts",
    "Sear the chicken for 1 minute a side, until still pink in the middle.",
    "Sear the chicken in the oil for 7 minutes a side. Check",
  ],
  [
    "2 chicken breasts",
    "Sear the chicken for 1 minute a side; it should be still pink in the middle.",
    "Sear the chicken in the oil for 7 minutes a side. Check",
  ],
  [
    "2 chicken breasts",
    "Sear the chicken for 1 minute a side. It should still be pink in the middle.",
    "Sear the chicken in the oil for 7 minutes a side. Check",
  ],
  [
    "2 duck breasts",
    "Fry the duck for 12 minutes, to 54°C for medium-rare.",
    "Fry the duck for 12 minutes, to 74°C.",
  ],
  [
    "2 duck breasts",
    "Fry the duck until it reads 54°C (medium-rare), then rest.",
    "Fry the duck until it reads 74°C, then rest.",
  ],
  [
    "2 beef burgers",
    "Grill the burgers for 4 minutes a side for medium-rare.",
    "Grill the burgers for 4 minutes a side. Check",
  ],
])("with %s, %j becomes one safe instruction", (list, step, start) => {
  const { steps, faults } = written("Dish", list, step);
  expect(steps.join(" ").slice(0, start.length)).toBe(start);
  expect(steps.join(" ")).not.toMatch(/pink|rare/);
  expect(faults).toEqual([]);
});

test.each([
  ["2 chicken breasts", "Fry the chicken for 12 minutes, until no longer pink."],
  [
    "2 chicken breasts; 1 tsp pink peppercorns",
    "Fry the chicken with the pink peppercorns until it reads 74°C.",
  ],
  [
    "2 chicken breasts; 100 g prawns",
    "Fry the chicken until it reads 74°C. Fry the prawns until pink.",
  ],
  ["2 steaks", "Sear the steaks for 2 minutes a side for medium-rare."],
])("with %s, %j contradicts nothing", (list, step) => {
  expect(stepsOf(list, step)).toEqual([step]);
});

test("only the faults that are asked for are mended", () => {
  const body = recipe("4 chicken thighs", "Fry the chicken for 5 minutes.");
  expect(mendBody(body, randomUUID, { only: () => false }).steps[0].text).toBe(body.steps[0].text);
});

test("every bird, mince and raw sausage in the table gets its safe temperature", () => {
  const safe = { poultry: "74°C", mince: "71°C" };
  const meats = allFoods().flatMap((food) =>
    riskOf(food) in safe ? food.names.map((name) => [name, safe[riskOf(food)]]) : [],
  );
  expect(meats.length).toBeGreaterThan(100);
  const ways = fc.record({
    verb: fc.constantFrom("Fry", "Grill", "Sear", "Roast", "Poach", "Cook"),
    minutes: fc.integer({ min: 1, max: 2 }),
    end: fc.constantFrom("", ", until golden", ", until still pink", ", until it is 55°C inside"),
  });
  for (const [name, heat] of meats) {
    fc.assert(
      fc.property(ways, ({ verb, minutes, end }) => {
        const { steps, refusals } = written(
          "Dish",
          `300 g ${name}`,
          `${verb} the ${name} for ${minutes} minutes${end}.`,
        );
        if (refusals.length === 0) expect(steps.join(" ")).toContain(heat);
        else expect(refusals).toEqual(["too_short"]);
        expect(steps.join(" ")).not.toMatch(/pink|55°C/);
      }),
      { seed: name.length, numRuns: 3 },
    );
  }
});
