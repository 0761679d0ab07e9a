import { place, sprinkling, times } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Dish, Form } from "../dish";
import { leaf } from "../pieces/cuts";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { drumstick, grains } from "./parts";
import { plate } from "./ware";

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

export const chicken = mainCourse((colour) =>
  place(
    [drumstick(colour)],
    [
      { x: 9, y: -12, turn: 4, size: 1.1 },
      { x: -8, y: 12, turn: 184, size: 1.1 },
    ],
  ),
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
