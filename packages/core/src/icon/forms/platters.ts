import { around, emblem, place, sprinkling, strew, topping } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { block, drumstick } from "./parts";
import { shadow, stand, steam } from "./ware";

export const roastBird: Form = (dish) =>
  layers(
    stand(dish, 27),
    at({ x: 24, y: -12, turn: -48, size: 1.05 }, drumstick(darker(dish.colour))),
    fill("M-40 16c-4-30 20-44 42-40 20 3 32 22 30 40-4 20-68 20-72 0z", darker(dish.colour, 0.1)),
    fill("M-40 14c-3-29 20-42 42-38 16 3 26 14 28 28-14 20-58 24-70 10z", dish.colour),
    line("M-29-2q5-12 17-15", lighter(dish.colour, 0.45), 3.4),
    at({ x: 18, y: 5, turn: -34, size: 1.3 }, drumstick(lighter(dish.colour, 0.12))),
    line("M-28 13q6 10 16 3", darker(dish.colour, 0.2), 2.6),
    place(dish.sides, [
      { x: -33, y: 28, size: 1.1 },
      { x: 32, y: 29, size: 1.1 },
      { x: -17, y: 33 },
    ]),
    place(dish.sprinkles, [{ x: 10, y: 33, turn: -8, size: 1.3 }]),
    at({ x: -8, y: 0 }, steam(-33)),
  );

export const jacket: Form = (dish) =>
  layers(
    stand(dish, 28),
    oval(0, 8, 41, 26, darker(dish.colour, 0.16)),
    oval(-1, 4, 39.5, 23, dish.colour),
    line("M-28 14h0M-14 21h0M22 17h0", darker(dish.colour, 0.3), 2.2),
    soft("M-30-4q30-22 60 0-30 20-60 0z", PAINT.cream, 5),
    strew(dish, dish.pieces.slice(-2), { y: -11, rx: 19, ry: 7, count: 5, size: 1.1 }),
    sprinkling(dish, { y: -8, rx: 26, ry: 9, count: 2 }),
    steam(-32),
  );

export const stuffed: Form = (dish) => {
  const pepper = (colour: Colour): Shape =>
    layers(
      line("M-11-4v24M11-4v24", darker(colour), 22),
      line("M0-4v27", colour, 21),
      line("M-16 4v12", lighter(colour, 0.4), 2.6),
      oval(0, -10, 23, 11, colour),
      oval(0, -12, 19, 10, PAINT.cream),
      topping(
        { ...dish, pieces: dish.pieces.slice(-2) },
        { y: -14, rx: 11, ry: 5, count: 4, size: 0.8 },
      ),
    );
  return (
    stand(dish, 28) +
    at({ x: 21, y: -5 }, pepper(PAINT.yolk)) +
    at({ x: -18, y: 1, size: 1.05 }, pepper(dish.colour))
  );
};

export const layered: Form = (dish) =>
  layers(
    stand(dish, 29),
    at(
      { x: 0, y: -12, size: 1.12 },
      block(
        PAINT.butter,
        [
          PAINT.butter,
          dish.colour,
          PAINT.cream,
          dish.colour,
          PAINT.cream,
          dish.colour,
          PAINT.cream,
        ],
        31,
      ),
      line("M-24 4v6M-8 9v4M16 7v7", PAINT.butter, 5),
      strew(dish, [oval(0, 0, 4, 2, PAINT.toast), oval(0, 0, 3, 1.8, PAINT.tomato)], {
        rx: 21,
        ry: 7,
        count: 8,
      }),
      sprinkling(dish, { y: -3, rx: 8, ry: 3, count: 2, size: 1.1 }),
    ),
  );

export const sushi: Form = (dish) =>
  layers(
    shadow(dish, 41, 48),
    box(-51, 8, 102, 33, 7, PAINT.crust),
    box(-51, 6, 102, 29, 7, PAINT.dough),
    place(
      [
        layers(
          fill("M-20 0v18c0 17 40 17 40 0v-18z", "#26413a"),
          oval(0, 0, 20, 14.5, "#35574b"),
          oval(0, 0, 17.3, 12, PAINT.china),
          oval(-2, 0, 7, 5.5, dish.colour),
          oval(5.5, 1, 3.8, 3.8, PAINT.lime),
        ),
      ],
      [
        { x: 0, y: -23 },
        { x: -23, y: 0 },
        { x: 23, y: 0 },
      ],
    ),
  );

export const rolls: Form = (dish) =>
  layers(
    stand(dish, 28),
    place(
      [
        layers(
          box(-34, -10, 66, 20, 10, PAINT.crust),
          box(-34, -10, 66, 16, 8, PAINT.toast),
          line("M-20-6l5 8M-6-6l5 8M8-6l5 8", PAINT.dough, 2),
          oval(28, 0, 8, 10, PAINT.dough),
          oval(28, 0, 5.5, 7.4, dish.colour),
          at({ x: 28, y: 0 }, around(3, disc(0, -3, 1.6, PAINT.leaf))),
        ),
      ],
      [
        { x: -6, y: 3, turn: 6 },
        { x: 3, y: 22, turn: 4 },
        { x: 0, y: -15, turn: -12 },
      ],
    ),
    emblem(dish, -35, 35),
  );

export const cloche: Form = (dish) =>
  layers(
    stand(dish, 28),
    disc(0, -28, 6, darker(dish.ware)),
    fill("M-41 24c0-64 82-64 82 0q-41 16-82 0z", dish.ware),
    fill("M8-23c20 4 33 20 33 47q-10 4-20 6 3-34-13-53z", darker(dish.ware)),
    line("M-29 8q3-16 16-21", lighter(dish.ware, 0.6), 3.5),
    line("M-41 24q41 16 82 0", lighter(dish.ware, 0.35), 4.5),
  );
