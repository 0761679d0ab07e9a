import { around, emblem, place, sprinkling, strew, times, topping } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { at, box, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { shadow, stand } from "./ware";

export const pizza: Form = (dish) =>
  layers(
    disc(2, 3.5, 50, dish.shadow),
    disc(0, 0, 50, PAINT.toast),
    disc(-0.6, -0.8, 48, PAINT.dough),
    disc(0, 0, 42, PAINT.tomato),
    around(9, disc(0, -27, 11.5, lighter(PAINT.butter, 0.3))),
    disc(0, 0, 27, lighter(PAINT.butter, 0.3)),
    around(3, line("M0-48v96", PAINT.toast, 1.2), 15),
    topping(dish, { rx: 29, count: 10, size: 1.05 }),
  );

const pastryCase: Form = (dish) =>
  layers(
    disc(2, 3.5, 50, dish.shadow),
    around(20, disc(0, -43, 7.5, PAINT.toast)),
    disc(0, 0, 44, PAINT.dough),
    disc(0, 0, 39, darker(dish.colour)),
    disc(0.5, 1, 37.5, dish.colour),
  );

export const tart: Form = (dish) =>
  pastryCase(dish) + topping(dish, { rx: 27, count: 10, size: 1.1 });

export const pie: Form = (dish) => {
  const lattice = "M-31-25h62M-39-8.5h78M-39 8.5h78M-31 25h62";
  return layers(
    pastryCase(dish),
    around(1, line(lattice, PAINT.toast, 8.5), 30),
    around(1, line(lattice, PAINT.dough, 8.5), 120),
    emblem(dish),
  );
};

export const flatbread: Form = (dish) => {
  const bread = layers(
    soft("M-36 4c0-24 26-30 46-26s30 14 28 26-22 22-44 22-30-8-30-22z", PAINT.toast, 4),
    soft("M-36 2c0-23 26-29 46-25s29 13 27 24-21 21-43 21-30-7-30-20z", PAINT.cream, 2),
    strew(dish, [oval(0, 0, 4, 2.6, PAINT.toast), disc(0, 0, 1.8, PAINT.crust)], {
      rx: 27,
      ry: 16,
      count: 12,
    }),
  );
  return layers(
    disc(2, 3.5, 50, dish.shadow),
    disc(0, 0, 50, dish.ware),
    at({ x: 0, y: -13, turn: -8 }, bread),
    at(
      { x: 0, y: 11, turn: -20, size: 1.08 },
      bread,
      sprinkling(dish, { rx: 28, ry: 17, count: 5 }),
    ),
    emblem(dish),
  );
};

export const loaf: Form = (dish) => {
  const face = "M-19 24v-27c-9-7-4-21 9-21h20c13 0 18 14 9 21v27z";
  const slice = (): Shape =>
    soft(face, PAINT.roast, 6) +
    fill(face, dish.colour) +
    strew(dish, [oval(0, 0, 1.8, 1.2, darker(dish.colour, 0.25))], { rx: 14, ry: 18, count: 12 });
  return layers(
    shadow(dish, 39, 48),
    times(9, (step) => at({ x: 24 - step * 3.5, y: step * 1.4 - 9 }, soft(face, PAINT.crust, 6))),
    line("M8-29l19-5", PAINT.dough, 3),
    at({ x: -6, y: 4 }, slice()),
    at({ x: -24, y: 12, turn: -8 }, slice()),
    emblem(dish, 33, 32),
  );
};

export const roundLoaf: Form = (dish) =>
  layers(
    shadow(dish, 35, 50),
    box(-52, 24, 104, 11, 5, dish.ware),
    fill("M-45 14c0-60 90-60 90 0 0 20-90 20-90 0z", PAINT.crust),
    fill("M-45 12c1-57 84-58 88-4-6 18-82 20-88 4z", PAINT.toast),
    place(
      [soft("M0-14q7 14 0 28-4-14 0-28z", PAINT.milk, 2)],
      [
        { x: -22, y: -6, turn: 24, size: 0.9 },
        { x: -2, y: -10, turn: 22, size: 1.15 },
        { x: 19, y: -5, turn: 20 },
      ],
    ),
    emblem(dish),
  );

export const buns: Form = (dish) =>
  layers(
    stand(dish, 29),
    place(
      [
        layers(
          box(-22, -2, 44, 24, 10, PAINT.dough),
          line("M-16 10q8 3 14 1t17-1", PAINT.toast, 1.8),
          oval(0, -2, 22.5, 13, PAINT.crust),
          oval(-1, -3.5, 20.5, 11, PAINT.toast),
          line("M-13-5q3-5 10-5", PAINT.cream, 2.4),
        ),
      ],
      [
        { x: -21, y: 11 },
        { x: 22, y: 11 },
        { x: 0, y: -17, turn: -5 },
      ],
    ),
    emblem(dish, 38, 37),
  );

export const spiral: Form = (dish) =>
  layers(
    stand(dish, 30),
    fill("M-39-6v24c0 24 78 24 78 0v-24z", PAINT.toast),
    fill("M39-6v24c0 10-12 16-28 17q16-10 16-41z", PAINT.crust),
    oval(0, -6, 39, 25, PAINT.dough),
    line(
      "M1-7c6 2 2 7-4 6-11-3-7-14 5-14 19 1 20 19 0 22-30 2-34-27-4-30 18-1 31 7 33 17",
      PAINT.roast,
      3.6,
    ),
    line("M-26-14l14 26M-10-24l16 36M10-24l13 30", PAINT.china, 2.6),
    emblem(dish, 38, 37),
  );
