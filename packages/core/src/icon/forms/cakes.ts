import { emblem, place, strew, times } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import { cube } from "../pieces/cuts";
import { at, box, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { block } from "./parts";
import { shadow, stand } from "./ware";

export const pancakes: Form = (dish) =>
  layers(
    stand(dish, 30),
    times(4, (level) =>
      at(
        { x: level % 2 ? 1.5 : -1.5, y: 22 - level * 10 },
        box(-38, -3, 76, 10, 5, PAINT.cream),
        oval(0, 3.5, 37.5, 11.5, PAINT.cream),
        oval(0, -2, 37, 11, PAINT.toast),
      ),
    ),
    oval(1, -11, 26, 7.5, PAINT.roast),
    line("M-14-8v14M-6-6v5M15-8v22", PAINT.roast, 6),
    place(dish.pieces.length > 0 ? dish.pieces : [cube(PAINT.butter)], [
      { x: -11, y: -16, turn: -15, size: 1.2 },
      { x: 12, y: -16, turn: 20, size: 1.2 },
      { x: 0, y: -24, size: 1.25 },
      { x: -35, y: 32, size: 1.1 },
    ]),
  );

export const cakeSlice: Form = (dish) => {
  const icing = lighter(dish.colour, 0.2);
  return layers(
    stand(dish, 30),
    soft("M-39 1l76-9v34l-76 10z", dish.colour),
    line("M-39 13l76-9M-39 25l76-9.5", PAINT.milk, 4),
    line("M37-8v34", darker(icing, 0.1), 6),
    soft("M-39 0l50-28q22 4 27 20z", darker(icing, 0.1), 5),
    soft("M-39-2l50-27q22 4 27 19z", icing, 4),
    line("M4-20h0M12-22h0M20-19h0M12-17h0", PAINT.china, 11),
    place(dish.pieces, [
      { x: 12, y: -31, size: 1.45 },
      { x: 33, y: 33, turn: 20, size: 1.2 },
    ]),
  );
};

export const cheesecake: Form = (dish) =>
  layers(
    stand(dish, 30),
    soft("M-39 1l77-9v34l-77 10z", lighter(PAINT.cream, 0.3)),
    soft("M-39 30l77-10v6l-77 10z", PAINT.crust),
    soft("M-39-1l50-27q22 4 27 19z", dish.colour, 5),
    line("M-20-2v8M-12-3v3M14-7v11M30-9v5", dish.colour, 5.5),
    place(dish.pieces, [
      { x: 10, y: -26, size: 1.3 },
      { x: 22, y: -18, turn: 25, size: 1.1 },
      { x: -4, y: -15, turn: -20, size: 1.1 },
    ]),
  );

export const muffin: Form = (dish) =>
  layers(
    shadow(dish, 45, 30),
    soft("M-31 4h62l-8 39h-46z", dish.ware, 4),
    line("M-20 12l4 28M-7 12l1.5 28M7 12l-1.5 28M20 12l-4 28", darker(dish.ware), 3),
    fill(
      "M-32 12c-14-2-12-18-4-22 2-36 70-36 72 0 8 4 10 20-4 22q-32 6-64 0z",
      darker(dish.colour),
    ),
    fill("M-32 7c-11-2-11-13-4-17 2-36 70-36 72 0 3 6 1 14-8 16q-30 7-60 1z", dish.colour),
    strew(dish, dish.pieces, { y: -13, rx: 25, ry: 13, count: 6, size: 0.85 }),
  );

export const cupcake: Form = (dish) => {
  const icing = lighter(dish.colour, 0.4);
  return layers(
    shadow(dish, 47, 28),
    box(-32, 0, 64, 18, 9, PAINT.toast),
    soft("M-29 14h58l-7 31h-44z", dish.ware, 4),
    line("M-18 19l3 23M-6 19l1 23M6 19l-1 23M18 19l-3 23", darker(dish.ware), 3),
    times(3, (tier) =>
      layers(
        box(tier * 9 - 34, -9 - tier * 12, 68 - tier * 18, 17, 8.5, darker(icing, 0.1)),
        box(tier * 9 - 34, -9 - tier * 12, 66 - tier * 18, 13.5, 6.7, icing),
      ),
    ),
    place(dish.pieces, [{ x: 0, y: -39, size: 1.35 }]),
  );
};

export const cookies: Form = (dish) => {
  const cookie = (): Shape =>
    layers(
      disc(2, 3, 29, dish.shadow),
      disc(0, 0, 29, darker(dish.colour)),
      disc(-1, -1.4, 27, dish.colour),
      strew(dish, [line("M-3 0q3-2 6 0", darker(dish.colour), 1.4)], { rx: 20, count: 6 }),
      strew(dish, dish.pieces, { x: -1, y: -1, rx: 18, count: 7, size: 0.52 }),
    );
  return (
    at({ x: 19, y: -18 }, cookie()) +
    at({ x: -15, y: 14, size: 1.14 }, cookie()) +
    emblem(dish, 36, 34)
  );
};

export const squares: Form = (dish) => {
  const square =
    block(lighter(dish.colour, 0.14), [dish.colour], 19) +
    line("M-18-1l8-3 7 2M4-7l8 3M2 5l9-3 7-1", lighter(dish.colour, 0.36), 1.4) +
    line("M-25 13h0M-14 20h0M-6 18h0M14 18h0M25 10h0", darker(dish.colour, 0.36), 3.2);
  return layers(
    stand(dish, 30),
    at({ x: -2, y: 5 }, square),
    at({ x: 2, y: -20, turn: -5, size: 0.92 }, square),
    place(dish.pieces, [
      { x: 1, y: -26, turn: 15 },
      { x: 36, y: 31, turn: -15, size: 1.1 },
    ]),
  );
};

export const tiramisu: Form = (dish) =>
  stand(dish, 29) +
  at(
    { x: 0, y: -12, size: 1.12 },
    block(dish.colour, [PAINT.milk, PAINT.milk, PAINT.crust, PAINT.milk, PAINT.crust], 31),
    place(dish.pieces, [
      { x: -6, y: -3, turn: -20 },
      { x: 8, y: -2, turn: 25, size: 0.9 },
    ]),
  );

export const ring: Form = (dish) =>
  layers(
    disc(2, 3.5, 45, dish.shadow),
    disc(0, 0, 45, PAINT.toast),
    times(9, (lobe) =>
      at({ x: 0, y: -1, turn: lobe * 40 }, disc(0, -25, 13.5 + (lobe % 3), dish.colour)),
    ),
    disc(0, 0, 16, PAINT.toast),
    disc(0, 0.5, 11, dish.shadow),
    times(14, (index) =>
      at(
        { x: 0, y: 0, turn: index * 25.7 },
        line(index % 2 ? "M-2-33l4 2" : "M0-21l1.5-4", index % 3 ? PAINT.china : dish.ware, 2.4),
      ),
    ),
  );
