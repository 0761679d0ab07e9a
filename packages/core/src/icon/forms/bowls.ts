import { emblem, place, sprinkling, strew, times, topping } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { leaf } from "../pieces/cuts";
import { at, box, type Colour, fill, layers, line, oval, type Shape, soft } from "../svg";
import { grains } from "./parts";
import { bowl, pool, shadow, steam } from "./ware";

const swirl = (colour: Colour): Shape =>
  line("M-2 2c6 3 12-3 3-5-13-2-20 7-6 10 14 2 29-3 24-11", colour, 2.8);

const spoon = (): Shape =>
  line("M22-2l22-36", PAINT.crust, 5) + line("M39-30l5-8", PAINT.crust, 7.5);

export const smoothSoup: Form = (dish) =>
  layers(
    bowl(
      dish,
      pool(dish.colour),
      swirl(lighter(dish.colour, 0.75)),
      sprinkling(dish, { y: 1, rx: 38, ry: 14, count: 4 }),
    ),
    steam(-33),
    emblem(dish),
  );

export const chunkySoup: Form = (dish) =>
  bowl(dish, pool(dish.colour), topping(dish, { rx: 31, ry: 12, count: 8, size: 0.95 })) +
  steam(-33);

/** Nobody blends a soup that has meat or noodles in it. */
export const soup: Form = (dish) =>
  (dish.pieces.every((piece) => dish.sides.includes(piece)) ? smoothSoup : chunkySoup)(dish);

export const curry: Form = (dish) =>
  bowl(
    dish,
    pool(dish.colour),
    fill(
      "M-43 0c-4-12 2-20 9-22 2-8 12-11 19-8 8-3 17 2 17 10 5 6 2 13-4 15-6 8-24 14-41 5z",
      PAINT.china,
    ),
    grains(dish, PAINT.china, { x: -20, y: -13, rx: 17, ry: 11, count: 24 }),
    topping(dish, { x: 13, y: 4, rx: 21, ry: 11, count: 5 }),
  ) + at({ x: 18, y: 0 }, steam(-33));

export const noodles: Form = (dish) => {
  const strands = (course: string): Shape =>
    line(course, darker(PAINT.butter, 0.16), 4.2) + line(course, lighter(PAINT.butter, 0.2), 2.6);
  return layers(
    bowl(
      dish,
      pool(dish.colour),
      times(4, (row) =>
        at({ x: (row % 2) * 4, y: row * 5 - 7 }, strands("M-30 2q7-7 14-1t14 0 14 0 14 0")),
      ),
      line("M-14-41l66-11", PAINT.roast, 2.8),
      times(4, (strand) =>
        at({ x: strand * 4.4 - 2, y: strand * -0.4 }, strands("M0-43c-2 14 3 24-1 42")),
      ),
      line("M-14-36l67-5", PAINT.beef, 2.8),
      place(dish.pieces, [
        { x: -27, y: -4, turn: -25, size: 1.3 },
        { x: 28, y: -1, turn: 20, size: 1.3 },
        { x: -15, y: 10, turn: 15, size: 1.2 },
        { x: 15, y: 11, turn: -15, size: 1.1 },
      ]),
      sprinkling(dish, { y: 5, rx: 22, ry: 10, count: 3 }),
    ),
  );
};

export const riceBowl: Form = (dish) =>
  bowl(
    dish,
    fill(
      "M-43 2c-1-9 3-15 8-18 2-9 9-14 16-15 9-9 28-9 38 0 7 1 14 6 16 15 5 3 9 9 8 18-10 26-76 26-86 0z",
      dish.colour,
    ),
    grains(dish, dish.colour, { y: -7, rx: 37, ry: 26, count: 70 }),
    topping(dish, { y: -9, rx: 29, ry: 19, count: 8, size: 1.15 }),
  );

export const salad: Form = (dish) => {
  const greens = [PAINT.leaf, dish.colour, PAINT.herb, PAINT.lime].map(leaf);
  return bowl(
    dish,
    oval(0, -2, 42, 22, PAINT.herb),
    times(9, (index) =>
      at(
        { x: 0, y: 6, turn: -166 + index * 19 },
        at({ x: 33, y: 0, size: 1.9 }, greens[index % 4] ?? ""),
      ),
    ),
    strew(dish, greens, { y: 0, rx: 28, ry: 14, count: 9, size: 1.6 }),
    topping(dish, { y: -6, rx: 30, ry: 19, count: 9, size: 1.05 }),
  );
};

export const porridge: Form = (dish) =>
  bowl(
    dish,
    pool(dish.colour),
    grains(dish, dish.colour, { y: 2, rx: 36, ry: 15, count: 30, size: 1.2 }),
    spoon(),
    topping(dish, { x: -5, y: -2, rx: 23, ry: 11, count: 6, size: 1.15 }),
  );

export const dip: Form = (dish) => {
  const chip =
    soft("M-12 12l12-28 13 26z", PAINT.curry, 5) +
    soft("M-12 12l12-28 13 26z", PAINT.yolk, 2) +
    line("M0-4h0M-3 4h0M5 3h0", PAINT.crust, 1.6);
  return layers(
    bowl(
      dish,
      pool(dish.colour),
      place(
        [chip],
        [
          { x: 27, y: -22, turn: 28 },
          { x: 10, y: -28, turn: -6, size: 1.1 },
        ],
      ),
      fill("M-39 2q3-16 18-17 10-10 24-3 16-2 21 7 13 2 15 13-39 30-78 0z", dish.colour),
      swirl(darker(dish.colour, 0.14)),
      sprinkling(dish, { rx: 34, ry: 14, count: 5 }),
    ),
    emblem({ ...dish, emblem: dish.emblem ?? dish.sides[0] }),
  );
};

export const pot: Form = (dish) =>
  layers(
    shadow(dish, 44, 40),
    line("M-42 6h-7q-4 0-4 4t4 4h7M42 6h7q4 0 4 4t-4 4h-7", darker(dish.ware, 0.24), 4.5),
    fill("M-44-8v34c0 26 88 26 88 0v-34z", dish.ware),
    fill("M44-8v34c0 11-14 17-32 19q18-8 18-24v-29z", darker(dish.ware)),
    box(-36, 14, 3.5, 16, 1.7, lighter(dish.ware, 0.4)),
    oval(0, -8, 46, 23, lighter(dish.ware, 0.3)),
    at(
      { x: 0, y: -8, size: 0.95 },
      pool(dish.colour),
      topping(dish, { rx: 31, ry: 12, count: 9, size: 1.05 }),
    ),
    steam(-36),
  );
