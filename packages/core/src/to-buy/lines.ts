import { DAY_MS, type Kitchen, type Tick } from "../inventory";
import { isOpen, type Row } from "./rows";

/** One line of a list as it is shown: a row, or a tick that can still be undone. */
export type Line =
  { id: string; row: Row; tick?: undefined } | { id: string; tick: Tick; row?: undefined };

/** Away from the shopping list nothing says that the shopping is done, so a tick lapses. */
const TICK_LASTS_MS = 2 * DAY_MS;

export const hasLapsed = (tick: Tick, now: number): boolean =>
  !tick.onList && now - Date.parse(tick.at) > TICK_LASTS_MS;

export const ticksFor = ({ ticks }: Kitchen, recipeId: string, now: number): Tick[] =>
  ticks.filter((tick) => tick.recipeIds.includes(recipeId) && !hasLapsed(tick, now));

/** The keys of rows that stay in sight though they are settled. */
export type Held = Pick<ReadonlySet<string>, "has">;

/**
 * The open rows and the ticks, each tick where its row stood. A row that is open again, as after
 * scaling up, follows its tick.
 */
export const linesOf = (rows: Row[], ticks: Tick[], held: Held = new Set()): Line[] => {
  const byKey = new Map<string, Tick[]>();
  for (const tick of ticks) byKey.set(tick.key, [...(byKey.get(tick.key) ?? []), tick]);
  // A line keeps its id as it is ticked, and so the focus.
  const ticked = (own: Tick[]): Line[] =>
    own.map((tick, at) => ({ id: `${tick.key} ${at}`, tick }));

  const lines = rows.flatMap((row): Line[] => {
    const own = byKey.get(row.key) ?? [];
    byKey.delete(row.key);
    const isShown = isOpen(row) || (own.length === 0 && held.has(row.key));
    return isShown ? [...ticked(own), { id: `${row.key} ${own.length}`, row }] : ticked(own);
  });
  return [...lines, ...[...byKey.values()].flatMap(ticked)];
};

/** The rows that the kitchen covers, and that no line shows. */
export const coveredRows = (rows: Row[], lines: Line[]): Row[] => {
  const shown = new Set(lines.map(({ row, tick }) => (row ?? tick).key));
  return rows.filter(({ key }) => !shown.has(key));
};

export type Section = { title?: string; lines: Line[] };

const SECTIONS = [undefined, "Running short", "Tools"] as const;

const titleFor = ({ row, tick }: Line): (typeof SECTIONS)[number] => {
  if ((row ?? tick).kind === "tool") return "Tools";
  // A No to "Is that enough?" must not move the row from under the thumb.
  return (row ? row.status === "short" && !row.isJudged : tick.wasShort)
    ? "Running short"
    : undefined;
};

/** One recipe's lines: what is missing, then what runs short, then tools. */
export const recipeSections = (lines: Line[]): Section[] =>
  SECTIONS.map((title) => ({
    title,
    lines: lines.filter((line) => titleFor(line) === title),
  })).filter((section) => section.lines.length > 0);
