import {
  findFoods,
  findHouseholdProducts,
  findPoisonousPlants,
  findTools,
  findWording,
  guessKind,
  says,
} from "../../foods";
import { formatIngredient } from "../../lines";
import type { Finding } from "../edits";
import { doesAny, type Line, type Move, playing, type Rule } from "../reading";

/** Whether a name is something kept in a kitchen that must never be eaten. */
export const isHouseholdProduct = (name: string): boolean => findHouseholdProducts(name).length > 0;

/** Washing one's hands with soap is good advice, and foam may look like shaving cream. */
const productsIn = (move: Move): string[] => {
  const isWashingUp =
    doesAny(move, "washes") &&
    (says(move.text, "washedUp") || (move.lines.length === 0 && !says(move.text, "it")));
  const likenesses = findWording(move.text, "likeness");
  return findHouseholdProducts(move.text)
    .filter(({ start }) => !isWashingUp && !likenesses.some(({ end }) => end === start - 1))
    .map(({ text }) => text.toLowerCase());
};

/** A product that no step touches was only copied from the kitchen list, and is dropped. */
export const householdProducts: Rule = ({ body, moves }) => {
  const fault = (subject: string): Finding => ({
    kind: "household_product",
    message: `The recipe uses ${subject}, which is not food.`,
    blocking: true,
    subject,
  });
  const used = moves.flatMap((move) =>
    productsIn(move).map((name) => ({ ...fault(name), fromStep: move.step })),
  );
  const listed = body.ingredients
    .filter(({ name, note = "" }) => isHouseholdProduct(`${name} ${note}`))
    .map((item): Finding => ({ ...fault(item.name), edits: [{ kind: "dropLine", item }] }));
  return [...listed, ...used];
};

/** Rhubarb leaves may be named only to be thrown away. */
export const poisonousPlants: Rule = ({ lines, sentences }) => {
  const isLeafy = lines.some(({ food }) => food?.shelf === "herb" || food?.shelf === "leaf");
  const leavesIn = (text: string, named: Line[]): string[] =>
    !isLeafy && says(text, "withItsLeaves")
      ? playing(named, "poisonLeaved").map(({ item }) => `${item.name} leaves`)
      : [];
  const listed = lines.map((line) => ({
    text: formatIngredient(line.item),
    lines: [line],
    step: undefined,
  }));
  return [...listed, ...sentences]
    .filter(({ text }) => !says(text, "leftOut"))
    .flatMap(({ text, step, lines: named }) =>
      [...findPoisonousPlants(text).map((plant) => plant.text), ...leavesIn(text, named)]
        .slice(0, 1)
        .map((plant) => ({
          kind: "hazard",
          message: `Leave out the ${plant.toLowerCase()}, which can poison.`,
          blocking: true,
          subject: step === undefined ? named[0]?.item.name : plant.toLowerCase(),
          fromStep: step,
        })),
    );
};

/** "1 stick blender" is no stick of anything. */
export const misplacedTools: Rule = ({ body }) =>
  body.ingredients.flatMap((item): Finding[] => {
    const { name, unit = "" } = item;
    if (guessKind(name) !== "tool" || findFoods(name).length > 0) return [];
    const [tool] = findTools(`${unit} ${name}`).slice(-1);
    if (!tool) return [];
    const text = tool.name.length > name.length ? tool.name : name;
    return [
      {
        kind: "misplaced_tool",
        message: `The ${text} is a tool, and no ingredient.`,
        blocking: false,
        subject: name,
        edits: [
          { kind: "dropLine", item },
          { kind: "addTool", text },
        ],
      },
    ];
  });
