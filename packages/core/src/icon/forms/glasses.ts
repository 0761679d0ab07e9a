import { emblem, place } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Form } from "../dish";
import {
  at,
  box,
  type Colour,
  disc,
  faint,
  fill,
  layers,
  line,
  oval,
  type Shape,
  soft,
} from "../svg";
import { bowl, glint, shadow, stand, steam } from "./ware";

export const glass: Form = (dish) =>
  layers(
    shadow(dish, 47, 27),
    soft("M-26-31h52l-6 76h-40z", PAINT.china, 5),
    line("M3-10l8-34 14-7", dish.ware, 5),
    soft("M-22.5-20h45l-5 60h-35z", dish.colour, 3),
    fill("M24-21l-5 62.5h-9l3-62.5z", darker(dish.colour, 0.08)),
    box(-24, -23, 48, 7, 3, lighter(dish.colour, 0.4)),
    glint("M-15-7l3 36"),
    place(dish.pieces, [
      { x: -26, y: -31, turn: -15, size: 1.6 },
      { x: 33, y: 37, turn: 15, size: 1.45 },
    ]),
  );

export const mug: Form = (dish) =>
  layers(
    shadow(dish, 43, 36),
    line("M26-4c28-4 28 32 0 30", darker(dish.ware), 8),
    fill("M-38-14v40c0 24 68 24 68 0v-40z", dish.ware),
    fill("M30-14v40c0 10-10 16-24 17.5q12-8 12-20v-37z", darker(dish.ware)),
    glint("M-29 8v18"),
    oval(-4, -14, 34, 14, PAINT.china),
    oval(-4, -13.5, 30, 11, dish.colour),
    line("M-17-14q6-5 14-3t10 5", lighter(dish.colour, 0.5), 2.4),
    at({ x: -4, y: 0 }, steam(-34)),
    emblem(dish, -36, 37),
  );

export const jar: Form = (dish) =>
  layers(
    shadow(dish, 45, 34),
    box(-25, -32, 50, 16, 2, PAINT.china),
    box(-33, -24, 66, 70, 14, PAINT.china),
    box(-29.5, -17, 59, 59, 11, dish.colour),
    glint("M-23-8v38"),
    box(-29, -42, 58, 14, 4, dish.ware),
    line("M-20-38v6M-10-38v6M0-38v6M10-38v6M20-38v6", darker(dish.ware), 2),
    box(-16, -4, 36, 33, 6, PAINT.milk),
    place(dish.pieces, [{ x: 2, y: 13, size: 1.45 }]),
  );

export const coupe: Form = (dish) =>
  layers(
    shadow(dish, 47, 25),
    line("M0 22v21M-17 45h34", PAINT.china, 6),
    fill("M-39-16c0 58 78 58 78 0z", PAINT.china),
    fill("M-35-14c1 50 69 50 70 0z", darker(dish.colour, 0.08)),
    faint(0.8, fill("M-32 1q32 12 64 0l-4 8q-28 10-56 0z", PAINT.milk)),
    oval(0, -16, 39, 11, PAINT.china),
    oval(0, -15, 35, 8.5, dish.colour),
    line("M-10-20h20M-5-27h10M0-32h0", PAINT.milk, 11),
    place(dish.pieces, [
      { x: 1, y: -35, turn: 12, size: 1.25 },
      { x: 22, y: -19, turn: 30 },
    ]),
  );

export const moulded: Form = (dish) =>
  layers(
    stand(dish, 28),
    oval(0, 28, 39, 9.5, dish.colour),
    fill("M-24-16l-9 40c4 14 62 14 66 0l-9-40z", lighter(PAINT.butter, 0.35)),
    fill("M24-16l9 40c-2 6-12 9-22 10q8-20 3-50z", PAINT.butter),
    oval(0, -16, 25, 9.5, dish.colour),
    line("M-20-13l-2 12M-9-10v5M8-10l1 16", dish.colour, 6),
    place(dish.pieces, [{ x: 0, y: -25, size: 1.4 }]),
  );

export const scoops: Form = (dish) => {
  const scoop = (x: number, y: number, colour: Colour): Shape =>
    at(
      { x, y },
      disc(0, 0, 20, colour),
      line("M-17 12h0M-9 17h0M1 18h0M11 16h0M18 10h0", colour, 10),
      line("M-13-4q2-8 10-10", lighter(colour, 0.55), 3),
    );
  return bowl(
    dish,
    line("M16-14l20-32", PAINT.toast, 7),
    scoop(0, -23, lighter(dish.colour, 0.3)),
    scoop(19, -1, darker(dish.colour, 0.06)),
    scoop(-18, 0, dish.colour),
    place(dish.pieces, [
      { x: -1, y: -44, size: 1.15 },
      { x: 3, y: 10, turn: 20, size: 1.15 },
    ]),
  );
};
