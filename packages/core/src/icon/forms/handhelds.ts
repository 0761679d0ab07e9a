import { emblem, place, strew, times } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { leaf } from "../pieces/cuts";
import { at, box, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { shadow, stand } from "./ware";

const lettuce = (y: number): Shape =>
  at(
    { x: 0, y },
    line("M-41 0q5 6 10 1t10.5 0 10 0 10.5 0 10.5 0 10 0 10.5 0 10-1", PAINT.leaf, 6),
  );

export const burger: Form = (dish) =>
  layers(
    shadow(dish, 41, 42),
    soft("M-37 25h74q0 14-12 14h-50q-12 0-12-14z", PAINT.toast, 4),
    box(-43, 9, 86, 17, 8.5, dish.colour),
    line("M-31 19h5M-12 21h4M22 20h6", darker(dish.colour, 0.25), 2),
    soft("M-39 7h78l-3 4h-14l-12 9-14-9h-32z", PAINT.yolk, 2.5),
    box(-37, -1, 74, 8, 4, PAINT.tomato),
    lettuce(-5),
    soft("M-38-9c0-40 76-40 76 0z", PAINT.toast, 5),
    fill("M14-38c16 4 27 15 26.5 29q0 2.5-2.5 2.5h-12q4-20-12-31.5z", darker(PAINT.toast, 0.08)),
    strew(dish, [oval(0, 0, 2.3, 1.2, PAINT.milk)], { x: -2, y: -23, rx: 23, ry: 9, count: 10 }),
    emblem(dish, 40, 38),
  );

export const sandwich: Form = (dish) => {
  const bread = (y: number): Shape =>
    at({ x: 0, y }, box(-43, -6, 86, 13, 5, PAINT.crust), box(-40, -3.5, 80, 8, 3, PAINT.cream));
  return layers(
    stand(dish, 30),
    bread(27),
    line("M-38 17q10-3 19 0t19 0 19 0 19 0", dish.colour, 8),
    soft("M-40 8h80l-2 3h-38l-11 8-12-8h-15z", PAINT.yolk, 2.5),
    box(-37, 0, 36, 7, 3.5, PAINT.tomato),
    box(1, 0, 36, 7, 3.5, PAINT.tomato),
    lettuce(-3),
    soft("M-40-15l44-20 36 20z", PAINT.dough, 6),
    line("M-14-19l16-8M0-19l9-4.5M14-19l3-1.5", PAINT.toast, 2.4),
    bread(-11),
    emblem(dish, 39, 37),
  );
};

export const taco: Form = (dish) =>
  shadow(dish, 38, 44) +
  at(
    { x: 0, y: 27, turn: -6 },
    soft("M-38 4c-4-66 84-70 86-4z", PAINT.curry, 4),
    times(9, (index) =>
      at(
        { x: 0, y: 0, turn: -152 + index * 16.5 },
        at({ x: 47, y: 0, turn: 50, size: 1.15 }, leaf(index % 2 ? PAINT.lime : PAINT.leaf)),
      ),
    ),
    fill("M-38 2c-2-62 80-66 82-2z", dish.colour),
    place(
      dish.pieces,
      [-140, -120, -100, -80, -60, -40, -20].map((degrees) => ({
        x: Math.cos((degrees * Math.PI) / 180) * 41 + 1,
        y: Math.sin((degrees * Math.PI) / 180) * 47,
        turn: degrees + 90,
        size: 1.05,
      })),
    ),
    soft("M-46 6c-2-58 78-60 82 0z", "#f9cd5a", 5),
    strew(dish, [disc(0, 0, 1.5, PAINT.curry), disc(0, 0, 1, PAINT.crust)], {
      x: -5,
      y: -12,
      rx: 28,
      ry: 14,
      count: 12,
    }),
  );

export const wrap: Form = (dish) => {
  const half = (): Shape =>
    layers(
      fill("M-20-24v50c0 16 40 16 40 0v-50z", PAINT.dough),
      fill("M20-16v42c0 16-40 16-40 0q26-12 40-42z", PAINT.toast),
      line("M-12 2l5-3M-10 12l4-3M6 22l5-3", PAINT.crust, 2.2),
      oval(0, -24, 20, 15, PAINT.milk),
      oval(0, -24, 17, 12, dish.colour),
      strew(dish, [leaf(PAINT.leaf), ...dish.pieces], {
        y: -25,
        rx: 11,
        ry: 7,
        count: 6,
        size: 0.8,
      }),
    );
  return (
    shadow(dish, 42, 42) +
    at({ x: 19, y: 3, turn: 16 }, half()) +
    at({ x: -18, y: 4, turn: -14, size: 1.05 }, half())
  );
};

export const fries: Form = (dish) =>
  layers(
    shadow(dish, 46, 30),
    times(9, (index) => {
      const lean = ((index * 4) % 9) - 4;
      const colour = lighter(dish.colour, (index % 3) * 0.18);
      return at(
        { x: lean * 4.2, y: 20, turn: lean * 4.5 },
        box(-4.5, index * 2.6 - 68, 9, 56, 2, colour),
      );
    }),
    soft("M-32-6q32 22 64 0l-9 50h-46z", dish.ware, 4),
    line("M-27 22q27 12 54 0", PAINT.china, 4),
    emblem(dish),
  );
