import { addDonenessCues, findFaults } from ".";
import { faultsOf, mend, recipe } from "./testing";

const cued = (list: string, ...steps: string[]) => {
  const body = mend(recipe(list, ...steps));
  return addDonenessCues(body, findFaults(body));
};
const stepsOf = (list: string, ...steps: string[]) =>
  cued(list, ...steps).steps.map(({ text }) => text);

test("the safe temperature follows the sentence that last cooks the meat", () => {
  expect(
    stepsOf(
      "4 chicken thighs; 200 g rice",
      "Fry the chicken for 3 minutes.",
      "Turn and cook for 2 minutes. Slice it.",
      "Boil the rice for 40 minutes.",
    ),
  ).toEqual([
    "Fry the chicken for 3 minutes.",
    "Turn and cook for 2 minutes. Check that the chicken is cooked through, 74°C (165°F) inside, and cook it longer if not. Slice it.",
    "Boil the rice for 40 minutes.",
  ]);
});

test("meat that is added after the cooking is cooked first", () => {
  expect(stepsOf("200 g ground pork; 200 g rice", "Boil the rice.", "Stir in the pork.")).toEqual([
    "Boil the rice.",
    "Cook the pork through first, to 71°C (160°F) inside. Stir in the pork.",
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
  ["400 g chicken; 1 l stock", "Simmer the stock for 40 minutes, then add the chicken.", "74°C"],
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

test("only the faults that are passed in are mended", () => {
  const body = recipe("4 chicken thighs", "Fry the chicken for 5 minutes.");
  expect(addDonenessCues(body, [])).toBe(body);
});
