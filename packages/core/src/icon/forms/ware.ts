import { around } from "../arrange";
import { pick } from "../chance";
import { darker, lighter, PAINT } from "../colours";
import type { Dish } from "../dish";
import { at, box, type Colour, disc, faint, fill, layers, line, oval, type Shape } from "../svg";

export const shadow = (dish: Dish, y: number, reach: number): Shape =>
  oval(0, y, reach, 5, dish.shadow);

export const steam = (y: number): Shape =>
  at({ x: 0, y }, line("M-13 1q-4-4 0-8t0-7M0-1q-4-4 0-8t0-8M13 1q-4-4 0-8t0-7", PAINT.china, 3));

const bowlPattern = ({ chance, ware }: Dish): Shape => {
  const glaze = lighter(ware, 0.55);
  return pick(
    [
      line("M-36 22q36 22 72 0", glaze, 2.4),
      line("M-33 24h0M-21 29.5h0M-7 32.5h0M7 32.5h0M21 29.5h0M33 24h0", glaze, 4),
      line(
        "M-32 22l2 5M-20 27l1.5 6M-7 29.5l.5 6M7 29.5l-.5 6M20 27l-1.5 6M32 22l-2 5",
        glaze,
        2.2,
      ),
    ],
    chance,
  );
};

/** A bowl seen from a seat at the table. What it holds lies about (0, 0), and may rise above it. */
export const bowl = (dish: Dish, ...contents: Shape[]): Shape =>
  layers(
    shadow(dish, 46, 33),
    box(-17, 37, 34, 10, 3, darker(dish.ware, 0.24)),
    oval(0, -2, 47, 25, PAINT.china),
    oval(0, -2, 43.5, 22, darker(PAINT.milk, 0.08)),
    ...contents,
    fill("M-47-2a47 25 0 0 0 94 0 47 45 0 0 1-94 0z", dish.ware),
    fill("M47-2a47 45 0 0 1-55 44.3q34-4 45-28.8 10-7 10-15.5z", darker(dish.ware)),
    line("M-45.3-2a45.3 23.5 0 0 0 90.6 0", PAINT.china, 3.4),
    bowlPattern(dish),
  );

/** The level surface of whatever is poured into a bowl. */
export const pool = (colour: Colour): Shape =>
  oval(0, 0, 42.5, 21, darker(colour, 0.1)) + oval(0, 2, 41, 19.5, colour);

/** A plate seen from above, with room for food 38 units from its centre. */
export const plate = (dish: Dish, ...contents: Shape[]): Shape =>
  layers(
    disc(2, 3.5, 51, dish.shadow),
    pick(
      [
        disc(0, 0, 51, dish.ware) + disc(0, 0, 48, PAINT.china),
        disc(0, 0, 51, dish.ware) + around(24, disc(0, -47, 1.2, lighter(dish.ware, 0.6))),
      ],
      dish.chance,
    ),
    disc(0, 0, 43, "#f1ebe0"),
    disc(0.7, 1, 41.8, PAINT.china),
    ...contents,
  );

/** A plate seen from the side, under food that stands on `y`. */
export const stand = (dish: Dish, y: number): Shape =>
  layers(
    oval(1, y + 5, 50, 14, dish.shadow),
    oval(0, y + 2.5, 51, 14, dish.ware),
    oval(0, y, 51, 13.5, PAINT.china),
    oval(0, y, 40, 9.5, "#f1ebe0"),
  );

/** A frying pan seen from above, with room for food 39 units from the origin. */
export const pan = (dish: Dish, ...contents: Shape[]): Shape =>
  at(
    { x: -4, y: 4 },
    disc(2, 3.5, 47, dish.shadow),
    line("M30-30l22-22", PAINT.iron, 8),
    line("M42-42l12-12", dish.ware, 11),
    disc(0, 0, 47, lighter(PAINT.iron, 0.1)),
    disc(0, 0, 43, darker(PAINT.iron, 0.2)),
    ...contents,
  );

/** An oven dish seen from above, with room for food 80 by 60 units. */
export const ovenDish = (dish: Dish, colour: Colour, ...contents: Shape[]): Shape =>
  at(
    { x: 0, y: 0, turn: -10 },
    box(-44, -32, 92, 73, 13, dish.shadow),
    box(-54, -14, 108, 28, 7, darker(colour)),
    box(-46, -36, 92, 72, 12, colour),
    box(-41.5, -31.5, 83, 63, 8.5, darker(colour, 0.25)),
    ...contents,
  );

/** The shine that makes a shape read as glass. */
export const glint = (course: string): Shape => faint(0.55, line(course, PAINT.china, 3));
