import { around, emblem, place, sprinkling, strew, times, topping } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { beads } from "../pieces/cuts";
import { friedEgg } from "../pieces/savoury";
import { at, box, disc, layers, line, oval } from "../svg";
import { drumstick, grains } from "./parts";
import { ovenDish, pan } from "./ware";

export const eggsInSauce: Form = (dish) =>
  pan(
    dish,
    disc(0, 0, 40, dish.colour),
    strew(dish, [line("M-3 0q3-3 6 0", darker(dish.colour), 2.6)], { rx: 34, count: 20 }),
    around(3, at({ x: 0, y: -20, size: 1.75 }, friedEgg()), 20),
    around(3, at({ x: 0, y: -28, size: 0.7 }, dish.sides[0] ?? ""), 80),
    sprinkling(dish, { rx: 34, count: 5 }),
  );

export const fryUp: Form = (dish) =>
  pan(
    dish,
    place(
      [friedEgg()],
      [
        { x: -16, y: -4, size: 2.3 },
        { x: 13, y: -17, turn: 120, size: 2.1 },
      ],
    ),
    place(dish.pieces, [
      { x: -6, y: 27, size: 1.2 },
      { x: 14, y: 21, turn: -30, size: 1.35 },
      { x: 28, y: 8, turn: -50, size: 1.1 },
    ]),
    sprinkling(dish, { x: -3, y: -9, rx: 26, ry: 14, count: 3, size: 0.8 }),
  );

export const skillet: Form = (dish) =>
  pan(
    dish,
    disc(0, 0, 40, darker(dish.colour)),
    disc(0, 0, 36.5, dish.colour),
    grains(dish, dish.colour, { rx: 33, count: 40 }),
    topping(dish, { rx: 27, count: 9, size: 1.15 }),
  );

export const stirFry: Form = (dish) =>
  pan(dish, disc(0, 0, 37, PAINT.crust), topping(dish, { rx: 29, count: 16, size: 1.2 }));

export const tray: Form = (dish) =>
  ovenDish(
    dish,
    dish.ware,
    box(-40, -30, 80, 60, 7, PAINT.milk),
    topping(dish, { rx: 34, ry: 23, count: 14, size: 1.1 }),
  );

export const chickenTray: Form = (dish) =>
  ovenDish(
    dish,
    dish.ware,
    box(-40, -30, 80, 60, 7, PAINT.milk),
    place(dish.sides, [
      { x: -30, y: -20 },
      { x: 30, y: 20 },
      { x: 29, y: -19, turn: 30 },
      { x: -29, y: 19, turn: 40 },
      { x: 14, y: -21 },
      { x: -14, y: 21 },
      { x: 31, y: -3 },
      { x: -31, y: 3 },
      { x: 0, y: 0 },
    ]),
    place(
      [drumstick(PAINT.crust)],
      [
        { x: -6, y: -11, turn: 12 },
        { x: 7, y: 12, turn: 192 },
      ],
    ),
    sprinkling(dish, { rx: 32, ry: 22, count: 2, size: 1 }),
  );

export const gratin: Form = (dish) =>
  layers(
    ovenDish(
      dish,
      dish.ware,
      box(-40, -30, 80, 60, 7, dish.colour),
      times(18, (slice) =>
        at(
          { x: (slice % 6) * 11.5 - 29, y: Math.floor(slice / 6) * 18.5 - 18.5 },
          disc(0, 0, 9.6, slice % 4 === 1 ? PAINT.crust : PAINT.toast),
          disc(0.8, 0, 8, slice % 5 === 2 ? PAINT.butter : lighter(PAINT.butter, 0.4)),
        ),
      ),
      sprinkling(dish, { rx: 34, ry: 24, count: 4 }),
    ),
    emblem(dish),
  );

export const casserole: Form = (dish) =>
  ovenDish(
    dish,
    dish.ware,
    box(-40, -30, 80, 60, 7, darker(dish.colour, 0.1)),
    strew(dish, [disc(0, 0, 12, PAINT.butter)], { rx: 28, ry: 18, count: 22 }),
    strew(dish, [oval(0, 0, 4, 2.6, PAINT.toast), disc(0, 0, 1.8, PAINT.crust)], {
      rx: 31,
      ry: 21,
      count: 16,
    }),
    topping(dish, { rx: 25, ry: 16, count: 5 }),
  );

export const crumble: Form = (dish) =>
  layers(
    ovenDish(
      dish,
      dish.ware,
      box(-40, -30, 80, 60, 7, darker(dish.colour)),
      box(-35, -25, 70, 50, 12, PAINT.toast),
      strew(dish, [PAINT.dough, PAINT.toast, PAINT.cream].map(beads), {
        rx: 32,
        ry: 22,
        count: 36,
      }),
    ),
    emblem(dish),
  );
