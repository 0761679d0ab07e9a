import { findFaults } from "..";
import { faultsOf, recipe } from "../testing";

test.each([
  ["Beef jerky", "500 g beef", false],
  ["Beef jerky", "500 g rice", true],
  ["Meatballs in tomato sauce", "500 g pork and beef mince; 700 g passata", false],
  ["Spaghetti and meatballs", "400 g spaghetti; 500 g ground beef", false],
  ["Spaghetti and meatballs", "400 g spaghetti; 700 g passata", true],
  ["Fishcakes", "300 g cod; 3 potatoes", false],
  ["Chicken nuggets and chips", "2 chicken breasts; 3 potatoes", false],
  ["Chicken nuggets", "300 g cod", true],
  ["Pulled pork", "1 kg pork shoulder", false],
  ["Turkey brine", "1 cup salt", false],
  ["Turkey stew", "1 tsp salt; 500 g leeks", true],
  ["Orange marmalade", "1 kg oranges; 2 kg sugar", false],
])("%s from %s is refused: %s", (title, list, refused) => {
  const body = recipe(list, "Combine all the ingredients.");
  expect(faultsOf("wrong_dish", body, title).some(({ blocking }) => blocking)).toBe(refused);
});

describe("the dish on the card", () => {
  test.each([
    ["Chicken fried rice", "200 g rice; 2 eggs; 1 l chicken stock"],
    ["Baked salmon with lemon", "2 cod fillets; 1 lemon"],
    ["Tomato soup", "2 leeks; 1 l stock"],
    ["Tiramisu", "3 eggs; 10 g butter; 30 g cheddar"],
    ["Cacio e pepe", "50 g pecorino; 1 tsp pepper"],
    ["Guacamole", "2 tomatoes; 1 lime"],
    ["Spaghetti carbonara", "200 g rice; 100 g bacon"],
  ])("%s is not made of %s", (title, list) => {
    expect(faultsOf("wrong_dish", recipe(list), title)[0]).toMatchObject({ blocking: true });
  });

  test.each([
    ["Beef chilli", "300 g beef mince; 1 can kidney beans"],
    ["Tomato soup", "500 g passata"],
    ["Chocolate mug cake", "2 tbsp cocoa; 4 tbsp flour"],
    ["Vegan chicken curry", "200 g tofu; 1 tbsp curry powder"],
    ["Egg-free banana bread", "2 bananas; 200 g flour"],
    ["Cauliflower steak", "1 cauliflower"],
    ["Steak seasoning", "1 tbsp paprika"],
    ["Pulled pork", "1 kg pork shoulder"],
    ["Fish pie", "300 g haddock"],
    ["Tom kha gai", "300 g chicken thighs; 400 ml coconut milk"],
    ["Jackfruit pulled pork", "2 tins jackfruit"],
    ["Lentil meatballs", "200 g lentils"],
    ["Fish-fragrant aubergines", "2 aubergines"],
    ["Wiener schnitzel", "2 veal escalopes"],
    ["Mince pies", "400 g mincemeat; 300 g flour"],
    ["Toad in the hole", "4 sausages; 100 g flour; 2 eggs"],
    ['Chickpea "tuna" sandwich', "1 can chickpeas; 4 slices bread"],
    ["Caramel apple dip", "200 g cream cheese; 100 g brown sugar"],
    ["Cacio e pepe crackers", "200 g flour; 50 g pecorino"],
    ["Devilled egg pasta salad", "4 eggs; 200 g macaroni"],
  ])("%s can be made of %s", (title, list) => {
    expect(faultsOf("wrong_dish", recipe(list), title)).toEqual([]);
  });

  test("a recipe under another title is refused", () => {
    const body = { ...recipe("2 eggs", "Fry the eggs."), title: "Fried eggs" };
    expect(findFaults(body, { title: "Eton mess" })).toMatchObject([
      { kind: "wrong_dish", blocking: true },
    ]);
  });
});
