import { around, place, sprinkling, strew, times, topping } from "../arrange";
import { darker, PAINT } from "../colours";
import type { Form } from "../dish";
import { ball } from "../pieces/cuts";
import { penne } from "../pieces/savoury";
import { at, box, disc, fill, layers, line, type Shape, soft } from "../svg";
import { grains, puddle } from "./parts";
import { plate } from "./ware";

export const spaghetti: Form = (dish) => {
  const strand = (course: string): Shape =>
    line(course, darker(PAINT.butter, 0.2), 4.6) + line(course, PAINT.butter, 2.8);
  return plate(
    dish,
    disc(0, 0, 33, darker(PAINT.butter, 0.2)),
    around(7, strand("M-22-18c4-22 40-22 46 2")),
    around(6, strand("M-20-12c4-20 34-20 40 2"), 20),
    around(5, strand("M-16-6c2-18 26-18 30 0"), 50),
    puddle(dish.colour, 0.5),
    topping(dish, { rx: 19, count: 5 }),
  );
};

export const shortPasta: Form = (dish) =>
  plate(
    dish,
    puddle(dish.colour),
    around(9, at({ x: 0, y: -27, turn: 28, size: 1.15 }, penne(PAINT.butter))),
    strew(dish, [penne(PAINT.butter)], { rx: 18, count: 8, size: 1.15 }),
    topping(dish, { rx: 23, count: 5, size: 0.9 }),
  );

export const risotto: Form = (dish) =>
  plate(
    dish,
    at({ x: 0.6, y: 1.2 }, puddle(darker(dish.colour))),
    puddle(dish.colour),
    grains(dish, dish.colour, { rx: 31, count: 80 }),
    topping(dish, { rx: 20, count: 6, size: 1.1 }),
  );

export const omelette: Form = (dish) =>
  plate(
    dish,
    at(
      { x: -2, y: 0, turn: -28 },
      soft("M-35 6a35 30 0 0 1 70 0q-35 20-70 0z", PAINT.curry, 5),
      strew(dish, dish.pieces, { y: 10, rx: 26, ry: 3, count: 5, size: 0.95 }),
      soft("M-35 2a35 28 0 0 1 70 0q-35 9-70 0z", "#fbcf4f", 5),
      line("M-22-9l5-3M6-19l7 1M19-6l4 2", PAINT.curry, 3),
      sprinkling(dish, { y: -9, rx: 22, ry: 10, count: 4 }),
    ),
    place(dish.pieces, [
      { x: 14, y: 27, size: 1.1 },
      { x: 27, y: 17, turn: -40 },
    ]),
  );

export const meatballs: Form = (dish) =>
  plate(
    dish,
    puddle(dish.colour),
    around(6, at({ x: 0, y: -22, size: 1.35 }, ball(PAINT.beef))),
    at({ x: 0, y: 0, size: 1.4 }, ball(PAINT.beef)),
    sprinkling(dish, { rx: 28, count: 5 }),
  );

export const dumplings: Form = (dish) =>
  plate(
    dish,
    place(
      [
        layers(
          soft("M-17 5c2-24 32-24 34 0q-17 8-34 0z", PAINT.crust),
          soft("M-17 3c2-22 32-22 34 0q-17 5-34 0z", PAINT.dough),
          fill("M-14 3c4-13 24-13 28 0q-14 4-28 0z", PAINT.cream),
          line("M-13-6l3 3M-7-11l2 5M0-13v5M7-11l-2 5M13-6l-3 3", PAINT.crust, 1.5),
        ),
      ],
      [
        { x: 12, y: -19, turn: 18 },
        { x: -20, y: -10, turn: -38 },
        { x: -12, y: 22, turn: -8 },
      ],
    ),
    disc(21, 13, 14, dish.ware),
    disc(21, 13, 11.3, PAINT.cocoa),
    sprinkling(dish, { x: 21, y: 13, rx: 0, count: 1 }),
  );

export const skewers: Form = (dish) =>
  plate(
    dish,
    times(3, (stick) =>
      at(
        { x: (stick - 1) * 14, y: (stick - 1) * 17, turn: -38 },
        line("M-47 0h88", PAINT.toast, 2.4),
        place(
          dish.pieces,
          [-24, -12, 0, 12, 24].map((x) => ({ x, y: 0, turn: 80, size: 1.12 })),
        ),
      ),
    ),
  );

/** For anything that is best told by what is in it. */
export const heap: Form = (dish) =>
  plate(dish, puddle(dish.colour), topping(dish, { rx: 25, count: 9, size: 1.35 }));

export const toast: Form = (dish) => {
  const slice = "M-25 29v-36c-12-8-6-23 10-23h30c16 0 22 15 10 23v36z";
  return plate(
    dish,
    at(
      { x: 0, y: 0, turn: -12 },
      soft(slice, PAINT.crust, 6),
      at({ x: 0, y: 0, size: 0.92 }, soft(slice, PAINT.dough, 2)),
      puddle(dish.colour, 0.66),
      topping(dish, { rx: 15, ry: 17, count: 5, size: 1.1 }),
    ),
  );
};

export const waffle: Form = (dish) =>
  plate(
    dish,
    at(
      { x: -2, y: -2, turn: 14 },
      box(-29, -27, 59, 59, 10, PAINT.crust),
      box(-29, -29, 58, 58, 10, PAINT.dough),
      times(16, (cell) =>
        box((cell % 4) * 13 - 24, Math.floor(cell / 4) * 13 - 24, 9, 9, 2, PAINT.toast),
      ),
    ),
    strew(dish, dish.pieces, { x: 10, y: 12, rx: 16, count: 4, size: 1.2 }),
  );
