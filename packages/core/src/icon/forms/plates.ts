import { around, place, sprinkling, strew, times, topping } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Dish, Form } from "../dish";
import { ball, leaf } from "../pieces/cuts";
import { penne } from "../pieces/savoury";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { grains } from "./bowls";
import { plate } from "./ware";

/** An uneven round of sauce, some 36 units from its centre. */
const puddle = (colour: Colour, size = 1): Shape =>
  at(
    { x: 0, y: 0, size },
    disc(0, 0, 31, colour),
    around(4, disc(3, -19, 17, colour) + disc(16, -15, 13, colour)),
  );

/** What lies along the lower edge of a plate, beside the main thing. */
const sides = (dish: Dish): Shape =>
  layers(
    place(
      [leaf(PAINT.leaf), leaf(PAINT.lime)],
      [
        { x: -8, y: 29, turn: 170, size: 1.2 },
        { x: 29, y: 10, turn: -60, size: 1.2 },
      ],
    ),
    place(dish.sides, [
      { x: 19, y: 22, turn: -15, size: 1.3 },
      { x: 3, y: 28, turn: 20, size: 1.1 },
      { x: 29, y: 8, turn: 10, size: 1 },
    ]),
  );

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

/** A plate with one main thing laid across it. */
const mainCourse =
  (main: (colour: Colour) => Shape): Form =>
  (dish) =>
    plate(
      dish,
      at({ x: -5, y: -8, turn: -28 }, main(dish.colour)),
      sides(dish),
      sprinkling(dish, { x: -5, y: -8, rx: 18, ry: 10, count: 1, size: 1.25 }),
    );

export const fillet = mainCourse((colour) =>
  layers(
    soft("M-29-8q30-9 58-1v22q-30 4-58-1z", darker(colour, 0.2), 7),
    soft("M-29-11q30-9 58-1v20q-30 4-58-1z", colour, 7),
    times(6, (index) =>
      at({ x: index * 10 - 27, y: -2 }, line("M0-11q7 10 0 20", lighter(colour, 0.55), 1.7)),
    ),
  ),
);

export const steak = mainCourse((colour) => {
  const cut = "M-32-2c0-16 18-20 34-17s31 5 31 19-14 15-26 15-39 9-39-17z";
  return layers(
    at({ x: 0, y: 3 }, soft(cut, darker(colour, 0.3), 3)),
    soft(cut, PAINT.dough, 3),
    at({ x: 0, y: 1, size: 0.97 }, fill(cut, colour)),
    line("M-23-4l8 14M-14-11l12 21M-2-12l12 21M11-10l10 17", darker(colour, 0.34), 2.8),
  );
});

export const wholeFish = mainCourse(() =>
  at(
    { x: 0, y: 2 },
    soft("M22 0l15-12-3 12 3 12zM-8-13l14-7 5 10z", "#5f87a3"),
    fill("M-38 0c12-22 44-20 64 0-20 20-52 22-64 0z", "#86abc4"),
    fill("M-38 0q30 8 64 0c-20 20-52 22-64 0z", "#cfe0e8"),
    line("M-21-10q6 10 0 20M-8-8l3 10M1-7l3 9M10-5l2 6", "#5f87a3", 1.8),
    disc(-28, -2.5, 2, PAINT.iron),
  ),
);

export const sausages = mainCourse((colour) =>
  times(3, (index) =>
    at(
      { x: index * 2 - 2, y: index * 13 - 9 },
      line("M-23 1q23-11 46 0", darker(colour, 0.2), 12.5),
      line("M-23 0q23-11 46 0", colour, 10),
      line("M-12-6l2 4M-1-7.5l2 4M10-6.5l2 4", darker(colour, 0.3), 1.7),
    ),
  ),
);

export const ribs = mainCourse((colour) =>
  layers(
    times(5, (index) => at({ x: index * 12 - 24, y: 0 }, line("M0-20v39", PAINT.cream, 4.5))),
    times(5, (index) =>
      at(
        { x: index * 12 - 24, y: 0 },
        box(-6.5, -15, 13, 30, 5, darker(colour, 0.24)),
        box(-5.5, -15, 10, 27, 5, colour),
        line("M-2-10v9", lighter(colour, 0.3), 1.6),
      ),
    ),
  ),
);

export const drumstick = (colour: Colour): Shape =>
  layers(
    line("M6 0h14", PAINT.cream, 5),
    line("M22-2.6h0M22 2.6h0", PAINT.cream, 6),
    fill("M12-3.5c-8-4-12-10-21-10-17 0-17 27 0 27 9 0 13-6 21-10z", darker(colour, 0.16)),
    fill("M12-3.5c-8-4-12-10-21-10-16 0-16 22 0 22 9 0 13-4 21-8z", colour),
    line("M-16-3q2-6 8-6", lighter(colour, 0.4), 2.2),
  );

export const chicken = mainCourse((colour) =>
  place(
    [drumstick(colour)],
    [
      { x: 9, y: -12, turn: 4, size: 1.1 },
      { x: -8, y: 12, turn: 184, size: 1.1 },
    ],
  ),
);

export const meatballs: Form = (dish) =>
  plate(
    dish,
    puddle(dish.colour),
    around(6, at({ x: 0, y: -22, size: 1.35 }, ball(PAINT.beef))),
    at({ x: 0, y: 0, size: 1.4 }, ball(PAINT.beef)),
    sprinkling(dish, { rx: 28, count: 5 }),
  );

export const patties: Form = (dish) =>
  plate(
    dish,
    place(
      [
        oval(0, 2.5, 16, 15, darker(dish.colour, 0.24)) +
          oval(0, 0, 16, 14.5, dish.colour) +
          grains(dish, dish.colour, { rx: 11, count: 12 }),
      ],
      [
        { x: 10, y: -20 },
        { x: -19, y: -13 },
        { x: -15, y: 14 },
      ],
    ),
    sides(dish),
    sprinkling(dish, { x: -7, y: -7, rx: 20, count: 3 }),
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
