import { type Food, foodNamed, keyOf } from "../vocabulary";

/** A value, and who has it: names from the tables, or "@dairy" for the rest of a shelf. */
export type AttributeRow<Value> = readonly [value: Value, names: string];

/** A food, then what it is a kind of or is had from, nearest first. */
export const lineageOf = (food: Food): Food[] => {
  const lineage = new Set([food]);
  for (const { parents, wholes } of lineage) {
    for (const above of [...parents, ...wholes]) lineage.add(above);
  }
  return [...lineage];
};

export const namesIn = (list: string): string[] => list.trim().split(/\s*,\s*/);

const ownerOf = (name: string): string => {
  const owner = name.startsWith("@") ? name : foodNamed([keyOf(name)])?.id;
  if (!owner) throw new Error(`"${name}" is not in the food tables`);
  return owner;
};

/**
 * An attribute that kinds inherit. A food has its own row's value, or else that of the nearest in
 * its lineage, or else its shelf's: with `[[3, "@meat"], [1, "mince"]]`, beef mince has 1.
 * The rows are read on first use.
 */
export const foodAttribute = <Value>(
  rows: readonly AttributeRow<Value>[],
): ((food: Food) => Value | undefined) => {
  let values: Map<string, Value> | undefined;
  const found = new Map<Food, Value | undefined>();

  const inherit = (food: Food): Value | undefined => {
    values ??= new Map(
      rows.flatMap(([value, list]) => namesIn(list).map((name) => [ownerOf(name), value] as const)),
    );
    const nearest = lineageOf(food).find(({ id }) => values?.has(id));
    return values.get(nearest?.id ?? `@${food.shelf}`);
  };

  return (food) => {
    if (!found.has(food)) found.set(food, inherit(food));
    return found.get(food);
  };
};
