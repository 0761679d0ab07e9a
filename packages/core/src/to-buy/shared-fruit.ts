import { normName, onlyPartTaken } from "../foods";
import type { Ingredient } from "../schemas";
import { withoutDust } from "../units";

const takesOnly = ({ unit, note }: Ingredient, part: "zest" | "juice"): boolean =>
  !unit && note !== undefined && onlyPartTaken(note) === part;

/** A lemon that is juiced can be zested first, so it comes off the count of those to zest. */
export const withFruitShared = (lines: Ingredient[]): Ingredient[] => {
  const juiced = new Map<string, number>();
  for (const { name, quantity = 0 } of lines.filter((line) => takesOnly(line, "juice"))) {
    juiced.set(normName(name), (juiced.get(normName(name)) ?? 0) + quantity);
  }
  return lines.map((line) => {
    if (!line.quantity || line.quantityMax || !takesOnly(line, "zest")) return line;
    const spare = juiced.get(normName(line.name)) ?? 0;
    const shared = Math.min(spare, line.quantity);
    juiced.set(normName(line.name), spare - shared);
    return { ...line, quantity: withoutDust(line.quantity - shared) };
  });
};
