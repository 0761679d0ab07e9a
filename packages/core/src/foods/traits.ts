import { type Bearing, descriptorNamed } from "./language/descriptors";
import {
  ANY_FLAVOUR,
  OFTEN_BORROWED,
  OPPOSITES,
  PIECES,
  PIECES_OF_UNLISTED,
  USUAL_STATES,
} from "./language/tables/traits";
import type { Shelf } from "./tables";
import { type Food, foodNamed } from "./vocabulary";

const ANY_PIECE = new Set(Object.values(PIECES).flatMap((pieces) => [...pieces]));

export const isPieceOf = (word: string, shelf: Shelf | undefined): boolean =>
  (shelf ? PIECES[shelf] : PIECES_OF_UNLISTED)?.has(word) ?? false;

export const isPiece = (word: string): boolean => ANY_PIECE.has(word);

export const isTrait = (word: string): boolean => descriptorNamed(word)?.bearing !== undefined;

const TOOL_SIZE = /^(\d|(cm|inch|quart|litre|liter|hole)$)/;

export const bearingOf = (trait: string, food: Food | undefined): Bearing => {
  const shelf = food?.shelf;
  const bearing = descriptorNamed(trait)?.bearing;
  if (bearing === "mild" || isPieceOf(trait, shelf)) return "mild";
  if (shelf === "tool") return TOOL_SIZE.test(trait) ? "mild" : "narrowing";
  if (shelf && USUAL_STATES[shelf]?.has(trait)) return "mild";
  if (shelf === "meat" && trait === "minced") return "changing";
  if (bearing) return bearing;
  if (OFTEN_BORROWED.has(food?.id ?? "")) return "changing";
  if (foodNamed([trait])) return ANY_FLAVOUR.has(food?.id ?? "") ? "narrowing" : "changing";
  // Any other word is something done to the food, or else a variety or a brand.
  return /^.{4,}(ed|ly)$/.test(trait) ? "mild" : "narrowing";
};

export const areOpposed = (some: string[], others: string[]): boolean =>
  OPPOSITES.some((groups) => {
    const groupOf = (traits: string[]): ReadonlySet<string> | undefined =>
      groups.find((group) => traits.some((trait) => group.has(trait)));
    const [one, other] = [groupOf(some), groupOf(others)];
    return one !== undefined && other !== undefined && one !== other;
  });
