import type { Dish } from "./dish";
import { at, layers, type Shape, type Spot } from "./svg";

/** An oval patch of a dish, and how many things of what size go on it. */
export type Patch = {
  x?: number;
  y?: number;
  rx: number;
  ry?: number;
  count: number;
  size?: number;
};

const FULL_TURN = Math.PI * 2;
const GOLDEN_ANGLE = 2.39996;

export const times = (count: number, draw: (index: number) => Shape): Shape =>
  layers(Array.from({ length: count }, (_, index) => draw(index)));

/** Copies of a shape, turned evenly about the origin. */
export const around = (count: number, shape: Shape, from = 0): Shape =>
  times(count, (index) => at({ x: 0, y: 0, turn: from + (index * 360) / count }, shape));

/** Puts the shapes, in turn, on the given spots. */
export const place = (shapes: Shape[], spots: Spot[]): Shape =>
  layers(spots.map((spot, index) => at(spot, shapes[index % shapes.length] ?? "")));

/** Spreads shapes as a sunflower packs its seeds: evenly, but with no rows to see. */
export const strew = ({ chance }: Dish, shapes: Shape[], patch: Patch): Shape => {
  const { x = 0, y = 0, rx, ry = rx, count, size = 1 } = patch;
  const start = chance() * FULL_TURN;
  const spots = Array.from({ length: count }, (_, index) => ({
    reach: Math.sqrt(index / Math.max(count - 1, 1)),
    angle: (start + index * GOLDEN_ANGLE) % FULL_TURN,
  }))
    // Dealing the shapes out by angle keeps those of one kind apart.
    .sort((a, b) => a.angle - b.angle)
    .map(({ reach, angle }) => ({
      x: x + Math.cos(angle) * reach * rx,
      y: y + Math.sin(angle) * reach * ry,
      turn: chance() * 100 - 50,
      size,
    }));
  return place(shapes, spots);
};

export const sprinkling = (dish: Dish, patch: Patch): Shape =>
  strew(dish, dish.sprinkles, {
    ...patch,
    rx: patch.rx * 0.8,
    ry: (patch.ry ?? patch.rx) * 0.8,
  });

/** The pieces, with a few sprinkles over them. */
export const topping = (dish: Dish, patch: Patch): Shape =>
  strew(dish, dish.pieces, patch) +
  sprinkling(dish, { ...patch, count: Math.ceil(patch.count / 3), size: 0.8 });

/** The leading ingredient, set down in front of the dish. */
export const emblem = ({ emblem: shape }: Dish, x = 37, y = 35): Shape =>
  shape ? at({ x, y, turn: 10, size: 1.65 }, shape) : "";
