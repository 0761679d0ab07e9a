import { findDishKinds } from "../foods";
import type { IconRequest } from "../protocol";
import type { Dish } from "./dish";
import { findLooks, garnishLook } from "./garnishes";
import { COVERED_DISH, KINDS, type Kind, PLATEFUL } from "./kinds";
import type { Look } from "./looks";
import type { Shape } from "./svg";

const MOST_PIECES = 4;
const MOST_SPRINKLES = 2;

/** In English the dish is the last noun before its trimmings: "taco salad with rice" is a salad. */
const kindOf = (title: string): Kind | undefined => {
  for (const part of title.split(/\b(?:with|in|over)\b|[(:]/i)) {
    const kinds = findDishKinds(part).map((id) => KINDS[id]);
    const kind =
      kinds.findLast(({ rank }) => rank === "dish") ??
      kinds.find(({ rank }) => rank === "main food") ??
      kinds.at(-1);
    // "Tofu with peanut sauce" is no jar of sauce.
    if (kind || findLooks(part).some(({ shape }) => shape)) return kind;
  }
};

const shapesOf = (looks: Look[]): Shape[] => [
  ...new Set(looks.flatMap(({ shape }) => shape ?? [])),
];

export type Reading = { kind: Kind } & Omit<Dish, "ware" | "shadow" | "chance">;

/** Works out what to draw: the title's foods lead, then the garnishes, then what is usual. */
export const readDish = ({ title, garnishes }: IconRequest): Reading => {
  const named = findLooks(title);
  const garnished = garnishes.flatMap((name) => garnishLook(name) ?? []);
  const hasPieces = [...named, ...garnished].some(
    ({ shape, role }) => shape && role !== "sprinkle",
  );
  const kind = kindOf(title) ?? (hasPieces ? PLATEFUL : COVERED_DISH);
  const taste = kind.taste ?? named.find((look) => look.taste)?.taste;
  const suits = (look: Look): boolean => !taste || !look.taste || look.taste === taste;
  const given = [...named, ...garnished.filter(suits)];
  const usual = findLooks(kind.usual).filter(suits);

  // What is usual fills in below this many foods. One fruit is enough for a sweet.
  const variety = taste === "savoury" ? 2 : 1;

  const choose = (roles: Look["role"][], enough: number, most: number): Shape[] => {
    const wanted = (looks: Look[]): Shape[] =>
      shapesOf(looks.filter(({ role }) => roles.includes(role)));
    const own = wanted(given);
    return own.length >= enough ? own.slice(0, most) : wanted([...given, ...usual]).slice(0, most);
  };
  const leading =
    named.find(({ shape, role }) => shape && role === "piece") ?? named.find(({ whole }) => whole);

  return {
    kind,
    colour: (kind.tinted && named.find(({ tint }) => tint)?.tint) || kind.colour,
    emblem: leading?.whole ?? leading?.shape,
    pieces: choose(["piece", "meat", "hidden"], variety, MOST_PIECES),
    sides: choose(["piece"], variety, MOST_PIECES),
    sprinkles: choose(["sprinkle"], 1, MOST_SPRINKLES),
  };
};
