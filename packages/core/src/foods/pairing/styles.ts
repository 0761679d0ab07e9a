import { findFoods } from "../mentions";
import { wordSet } from "../word-set";
import { wordsOf } from "../words";
import { namedDish } from "./dishes";

/** Words that season a dish without changing how it is built, and what they call for in a dish for four. */
const STYLES: [words: string, foods: string][] = [
  ["moroccan, tunisian", "2 tsp ground cumin; 1/2 tsp cinnamon"],
  ["lebanese, turkish, persian", "2 tsp ground cumin; 2 tbsp parsley"],
  ["greek, mediterranean", "2 tsp oregano; 2 tbsp lemon juice"],
  ["italian, tuscan", "2 tsp italian seasoning"],
  ["spanish, smoky", "2 tsp smoked paprika"],
  ["french, provencal", "1 tsp thyme"],
  ["mexican, tex mex, southwest", "2 tsp ground cumin; 1 tsp chilli powder"],
  ["cajun, creole, blackened", "1 tbsp cajun seasoning"],
  ["jamaican, caribbean, jerk", "2 tbsp jerk seasoning"],
  ["indian, curried, coronation", "1 tbsp curry powder"],
  ["thai, vietnamese", "1 tbsp fish sauce; 2 tbsp lime juice"],
  ["chinese, asian, japanese", "2 tbsp soy sauce; 1 tbsp grated ginger"],
  ["korean", "2 tbsp gochujang; 2 tsp sesame oil"],
  ["peri peri, piri piri", "2 tsp smoked paprika; 1 tsp chilli flakes; 2 tbsp lemon juice"],
  ["spicy, fiery", "1/2 tsp chilli flakes"],
  ["herby, herbed, herb", "2 tbsp parsley"],
  ["teriyaki", "2 tbsp mirin"],
  ["shawarma, fajita, taco", "2 tsp ground cumin; 2 tsp paprika"],
  ["masala, tikka, tandoori", "2 tsp garam masala; 1/2 tsp chilli powder"],
  ["souvlaki, gyro", "2 tsp oregano"],
  ["buffalo", "4 tbsp hot sauce"],
  ["sichuan, szechuan", "2 tbsp chilli bean paste"],
  ["cheesy", "100 g cheddar"],
  ["bbq, barbecue", "5 tbsp barbecue sauce"],
];

/** Words of a title that praise a dish or say how it is served, and change nothing in it. */
const FLOURISHES =
  wordSet(`classic traditional authentic homemade home basic plain perfect ultimate favourite favorite famous
  rustic homely homestyle fashioned everyday crispy crisp crunchy creamy fluffy chewy gooey fudgy moist juicy tender golden rich
  silky smooth zesty zingy tangy savoury savory fragrant aromatic spiced seasoned marinated loaded mixed mini bite bowl pot pan
  skillet oven sauce sauced dressing glaze topping infused flavoured flavored inspired twist delight medley veggie veg
  american english british irish scottish welsh cornish dorset devon somerset southern texas california australian german dutch
  swedish danish polish hungarian russian portuguese sicilian roman neapolitan cuban brazilian peruvian nigerian african
  ethiopian egyptian syrian punjabi bengali pakistani filipino malaysian indonesian cantonese middle eastern
  grandma nana salad tarka tadka`);

export const isStyleWord = (word: string): boolean =>
  FLOURISHES.has(word) || STYLES.some(([words]) => wordsOf(words).includes(word));

/** What a title's style is seasoned with. A word of a name is no style: French toast, Greek yoghurt. */
export const styleFoods = (title: string): string[] => {
  const { isPlain, words = [] } = namedDish(title) ?? {};
  const named = [
    ...(isPlain ? [] : words),
    ...findFoods(title).flatMap(({ name }) => (name.includes(" ") ? wordsOf(name) : [])),
  ];
  const said = ` ${wordsOf(title)
    .filter((word) => !named.includes(word))
    .join(" ")} `;
  return STYLES.filter(([words]) =>
    words.split(", ").some((word) => said.includes(` ${word} `)),
  ).flatMap(([, foods]) => foods.split("; "));
};
