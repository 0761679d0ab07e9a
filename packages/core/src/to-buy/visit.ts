import { type Addition, type Kitchen, type Stamp, takeBack } from "../inventory";
import { buy } from "./buy";
import type { NeedSource } from "./needs";
import { isOpen, type Row, toBuyRows } from "./rows";
import { type Section, sectionOf } from "./sections";

/** A row as it stood when it was ticked, and what the tick added. */
export type Tick = { row: Row; addition: Addition };

/** What one look at the list remembers, so that no row moves under the thumb. */
export type Visit = { places: Record<string, Section>; ticks: Record<string, Tick> };

export const NEW_VISIT: Visit = { places: {}, ticks: {} };

type PlacedRow = { row: Row; section: Section; tick?: Tick };

/** A row that was settled during the visit stays where it was. One that is open again is unticked. */
export const placeRows = (rows: Row[], { places, ticks }: Visit): PlacedRow[] =>
  rows.map((row) =>
    isOpen(row)
      ? { row, section: sectionOf(row) }
      : { row, section: places[row.key] ?? "kitchen", tick: ticks[row.key] },
  );

/** Holds every open row in its place, since settling one can settle another. */
export const holdRows = (visit: Visit, rows: Row[]): Visit => {
  const places = Object.fromEntries(rows.filter(isOpen).map((row) => [row.key, sectionOf(row)]));
  return { ...visit, places: { ...visit.places, ...places } };
};

export type Shopping = { kitchen: Kitchen; visit: Visit };

/** Ticks those of the rows that are still open, so that ticking twice adds once. */
export const tickRows = (
  { kitchen, visit }: Shopping,
  recipe: NeedSource,
  keys: string[],
  stamp: Stamp,
): Shopping & { ticks: Tick[] } => {
  const rows = toBuyRows(recipe, kitchen);
  const chosen = rows.filter((row) => isOpen(row) && keys.includes(row.key));
  const bought = buy(kitchen, chosen, stamp);
  const ticks = chosen.flatMap((row, at) => {
    const addition = bought.additions[at];
    return addition ? { row, addition } : [];
  });
  const byKey = Object.fromEntries(ticks.map((tick) => [tick.row.key, tick]));
  return {
    kitchen: bought.kitchen,
    visit: { ...holdRows(visit, rows), ticks: { ...visit.ticks, ...byKey } },
    ticks,
  };
};

/** Takes back those of the ticks that still stand, so that nothing is taken back twice. */
export const untickRows = ({ kitchen, visit }: Shopping, ticks: Tick[]): Shopping => {
  const standing = ticks.filter((tick) => visit.ticks[tick.row.key] === tick);
  const kept = Object.entries(visit.ticks).filter(([, tick]) => !standing.includes(tick));
  return {
    kitchen: takeBack(
      kitchen,
      standing.map(({ addition }) => addition),
    ),
    visit: { ...visit, ticks: Object.fromEntries(kept) },
  };
};
