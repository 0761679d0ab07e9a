import { inMetric } from ".";

test.each([
  ["2 cups flour", "250 g flour"],
  ["1 cup milk", "240 ml milk"],
  ["1/2 cup packed brown sugar", "105 g packed brown sugar"],
  ["6 cups water", "1.45 l water"],
  ["¼ cup olive oil", "60 ml olive oil"],
  ["1 lb ground beef", "450 g ground beef"],
  ["3 pounds potatoes", "1.35 kg potatoes"],
  ["8 oz cream cheese", "225 g cream cheese"],
  ["1 (14 oz) can tomatoes", "1 (400 g) can tomatoes"],
  ["1 15-ounce can black beans", "1 × 425 g can black beans"],
  ["2 oz vodka", "60 ml vodka"],
  ["1 stick butter", "115 g butter"],
  ["1 cup (250 ml) stock", "250 ml stock"],
  ["Add a cup of rice and 2 tbsp oil.", "Add 190 g of rice and 2 tbsp oil."],
  ["Bake at 350°F in a 9x13-inch pan.", "Bake at 180°C in a 23x33 cm pan."],
  ["Cut into 1 inch cubes, 1/4 inch thick.", "Cut into 2.5 cm cubes, 6 mm thick."],
])("%s is %s", (text, metric) => {
  expect(inMetric(text)).toBe(metric);
});

test.each([
  "200 g rice",
  "2 tsp salt",
  "2 sticks celery",
  "Mix in a cup, and pound until smooth.",
  "Fill 12 muffin cups.",
  "Divide between 4 cups.",
  "Put 2 in a bowl, and 1 in each glass.",
])("%s stays", (text) => {
  expect(inMetric(text)).toBe(text);
});
