// Copying from a web page gives each box a line: a step's number, an amount, a unit, a name.
import { describeName, isPlural } from "../../foods";
import { measureAtStart, unitAtStart } from "../../units";
import { isFact } from "../headings";
import { describeLine, isProse, type Line, namesFood, soundsLikeAction } from "../line";
import { isHeading, isOnlyAmount, joined } from "./join";

/** "1" above "Whisk the eggs." numbers a step, where "1" above "lemon" counts it. */
export const readStepNumbers = (lines: Line[]): Line[] => {
  let count = 0;
  const numbers = new Set<number>();
  lines.forEach(({ text }, at) => {
    const next = lines[at + 1];
    const inTurn = text === "1" || text === String(count + 1);
    if (!inTurn || !next || (/^\p{Ll}/u.test(next.text) && next.shape !== "instruction")) return;
    if (!isProse(next) && !soundsLikeAction(next.text) && (text === "1" || namesFood(next.text)))
      return;
    count = Number(text);
    numbers.add(at);
  });
  return lines.flatMap((line, at) => {
    const number = numbers.has(at - 1) ? lines[at - 1] : undefined;
    if (number) return describeLine({ ...joined(number, [line], line.text), marker: "number" });
    return numbers.has(at) ? [] : line;
  });
};

/** A meal kit's "1 unit(s)" is a count. */
const COUNT_OF_UNITS = / (?:unit|piece)\(s\)$/;

const isAmount = (line: Line | undefined): boolean =>
  line !== undefined && isOnlyAmount(line.text.replace(COUNT_OF_UNITS, ""));

const isName = (line: Line | undefined): boolean =>
  line !== undefined &&
  (line.shape === "phrase" ||
    (line.shape !== "label" &&
      line.shape !== "measured" &&
      namesFood(line.text.slice(0, 30)) &&
      !/[.!]$/.test(line.text))) &&
  !isAmount(line) &&
  !isHeading(line) &&
  !isFact(line.text);

/** "200", then "g". "Cloves" is a unit only where a name follows. */
const joinUnits = (lines: Line[]): Line[] => {
  const isUnitAt = (at: number): boolean => {
    const { text = "" } = lines[at] ?? {};
    const follows = isAmount(lines[at - 1]) && !/\p{L}/u.test(lines[at - 1]?.text ?? "");
    const isUnit =
      follows &&
      (unitAtStart(text)?.text === text || (/^[\d¼-¾/]{1,3}$/.test(text) && /[¼-¾/]/.test(text)));
    return isUnit && (!namesFood(text) || isName(lines[at + 1]));
  };
  const result: Line[] = [];
  lines.forEach((line, at) => {
    const number = isUnitAt(at) ? result.pop() : undefined;
    const both = number && joined(number, [line], `${number.text} ${line.text}`);
    result.push(both ?? line);
  });
  return result;
};

/** How well an amount suits a name: three suits eggs, and 200 g suits flour. */
const suits = (amount: Line, name: Line | undefined): number => {
  if (!name || !isName(name)) return -3;
  const { quantity = 1, unit } = measureAtStart(amount.text) ?? {};
  const [food = ""] = name.text.split(/[,(]/);
  if (!describeName(food).food && !namesFood(food)) return -1;
  return unit || quantity > 1 === isPlural(food) ? 1 : -1;
};

/** In one list, every amount stands on the same side of its name. */
const pairRun = (run: Line[]): Line[] => {
  const fit = (side: number): number =>
    run.reduce((sum, line, at) => sum + (isAmount(line) ? suits(line, run[at + side]) : 0), 0);
  const side =
    fit(-1) > fit(1) ||
    (fit(-1) === fit(1) && run.every((line) => isAmount(line) || /^\p{Lu}/u.test(line.text)))
      ? -1
      : 1;
  const amountOf = (at: number): Line | undefined =>
    isName(run[at]) && isAmount(run[at - side]) ? run[at - side] : undefined;
  return run.flatMap((line, at) => {
    const amount = amountOf(at);
    if (!amount) return amountOf(at + side) === line ? [] : line;
    const [first, second] = side > 0 ? [amount, line] : [line, amount];
    return joined(
      first,
      [second],
      `${amount.text.replace(/^[x×] ?/i, "").replace(COUNT_OF_UNITS, "")} ${line.text.replace(/:$/, "")}`,
    );
  });
};

export const pairAmounts = (all: Line[]): Line[] => {
  if (!all.some(isAmount)) return all;
  const runs: Line[][] = [];
  let isOpen = false;
  for (const line of joinUnits(all)) {
    const belongs = isAmount(line) || isName(line);
    if (belongs && isOpen) runs.at(-1)?.push(line);
    else runs.push([line]);
    isOpen = belongs;
  }
  return runs.flatMap((run) =>
    run.some(isAmount) && run.some(({ text }) => namesFood(text)) ? pairRun(run) : run,
  );
};
