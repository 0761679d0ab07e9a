import { around, times } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";
import { ball, leaf } from "./cuts";

export const tomato = (): Shape =>
  ball(PAINT.tomato) + at({ x: 1, y: -3.5 }, around(5, line("M0 0v-2.6", PAINT.herb, 1.5)));

export const mushroom = (): Shape =>
  layers(
    soft("M-2-1h4l1 8h-6z", darker(PAINT.cream, 0.1), 2.6),
    soft("M-1.8-1h3.4l.8 7.4h-5z", PAINT.milk, 1.8),
    soft("M-7.5 0a7.5 7 0 0 1 15 0z", "#98633f", 2.4),
    line("M-4.5-2.5q1-2.5 3.5-3", "#c3946c", 1.4),
  );

export const floret = (colour: Colour): Shape =>
  layers(
    line("M0 7v-6M0 4l-3.5-4M0 4l3.5-4", PAINT.lime, 3.2),
    disc(-4.6, -1.5, 3.9, darker(colour)),
    disc(4.6, -1.5, 3.9, darker(colour)),
    disc(0, -4, 4.8, colour),
    disc(-1.4, -5.4, 1, lighter(colour)),
  );

export const carrot = (): Shape =>
  layers(
    line("M4-4l1-4.5M4-4l4.5-1M4-4l3.5-3.5", PAINT.leaf, 1.9),
    soft("M0-5q4 0 5 5l-12 7z", PAINT.orange, 2.6),
    line("M-1.5-1.5l1.7 1.7M-2.5 4l-1.2-1.2", darker(PAINT.orange, 0.2), 1),
  );

export const tuber = (colour: Colour): Shape =>
  fill("M-8.5 2c-1-6 5-6 8-7s8-2 9 3-4 8-9 8.5-7.5-.5-8-4.5z", colour) +
  line("M-4 1h.8M1-2h.8M2.5 2.5h.8", darker(colour, 0.3), 1.1);

export const pumpkin = (): Shape =>
  layers(
    line("M0-5q0-3 2-3.5", PAINT.herb, 2.2),
    oval(-3.6, 1, 5.2, 6.4, darker(PAINT.orange, 0.1)),
    oval(3.6, 1, 5.2, 6.4, darker(PAINT.orange, 0.1)),
    oval(0, 1, 4, 6.8, lighter(PAINT.orange, 0.12)),
  );

export const aubergine = (): Shape =>
  layers(
    fill("M2-6l4.5 4c-1 6-5 10.5-10 10-6-1-6-7.5-1.5-9.5 3-1 5-2 7-4.5z", PAINT.plum),
    line("M-5.5 3q.5-2 3-2.5", lighter(PAINT.plum, 0.4), 1.3),
    soft("M1-5.5l5-1.5 1.5-1.5-.5 2 0 5-2.5-2z", PAINT.leaf, 1.4),
  );

export const chilli = (): Shape =>
  line("M5-4q1-3 3.5-3.5", PAINT.herb, 1.8) +
  soft("M2.5-4.5q3.5-1 4 2.5-3 9-14.5 7.5 8-2.5 10.5-10z", PAINT.cherry, 1.6);

export const onion = (colour: Colour): Shape =>
  line("M-7 3a7 7 0 0 1 14 0", colour, 2.2) +
  line("M-3.5 3.5a3.5 3.5 0 0 1 7 0", lighter(colour, 0.4), 2);

export const bulb = (colour: Colour): Shape =>
  layers(
    soft("M0-8c1 5 7 4.5 7 10 0 6-14 6-14 0 0-5.5 6-5 7-10z", colour, 1.6),
    line("M-1-2q-4 4-1.5 8M1-2q4 4 1.5 8", darker(colour, 0.18), 1),
  );

export const rings = (colour: Colour): Shape =>
  around(2, disc(3.6, 1, 2.9, colour) + disc(3.6, 1, 1.4, lighter(colour, 0.7)));

export const olive = (): Shape =>
  oval(0, 0, 5.4, 4.4, "#3f3247") + oval(1.5, 0, 1.9, 1.6, "#8b7a8c");

export const avocado = (): Shape =>
  layers(
    soft("M0-8c4 0 4 4 5.5 8 3 10-14 10-11 0 1.5-4 1.5-8 5.5-8z", PAINT.herb, 2.6),
    fill("M0-8c4 0 4 4 5.5 8 3 10-14 10-11 0 1.5-4 1.5-8 5.5-8z", PAINT.sprout),
    disc(0, 2, 3.1, PAINT.roast),
  );

export const spears = (): Shape =>
  times(2, (index) =>
    at(
      { x: index * 3 - 1.5, y: index * 4 - 2 },
      line("M-8 4l12-7", PAINT.leaf, 2.8),
      line("M4-3l3-1.8", PAINT.herb, 3.6),
    ),
  );

export const basil = (): Shape =>
  at({ x: -3.5, y: -2, turn: -130, size: 0.62 }, leaf(PAINT.herb)) +
  at({ x: 4.5, y: -1.5, turn: -35, size: 0.7 }, leaf(PAINT.leaf));

export const parsley = (): Shape =>
  around(3, disc(0, -2.3, 2.1, PAINT.herb)) + line("M5.5 4l1.4-1.2", PAINT.leaf, 2);

export const sprig = (): Shape =>
  line(
    "M-9 0h17M-5 0l3-3.5M-5 0l3 3.5M-.5 0l3-3.5M-.5 0l3 3.5M4 0l2.5-3M4 0l2.5 3",
    PAINT.herb,
    1.5,
  );

export const shavings = (colour: Colour): Shape =>
  line("M-5-2l3.5-1.5M2-4l2.5 2.5M-1 3.5l3.5-.5", colour, 2);

export const friedEgg = (): Shape =>
  layers(
    fill("M-8-2c0-6 6-7 10-6s8 4 6.5 9-6 6.5-10 5.5-6.5-4-6.5-8.5z", PAINT.china),
    disc(0, -0.5, 3.9, PAINT.yolk),
    disc(-1.2, -1.7, 1, lighter(PAINT.yolk, 0.6)),
  );

export const boiledEgg = (): Shape =>
  oval(0, 0.6, 6.8, 8.4, PAINT.cream) +
  oval(0, 0, 6.4, 8, PAINT.china) +
  disc(0, 1, 3.9, PAINT.yolk);

export const prawn = (): Shape =>
  layers(
    soft("M0 6l-5.5-3 .8 3-.8 3z", PAINT.tomato, 1.4),
    line("M4.5 0q1.5 5.5-4.5 6", PAINT.salmon, 4),
    line("M-4.5-3.5q7-4 9 3.5", PAINT.salmon, 6.4),
    line("M-1.5-7l.3 4.5M4.5-5.5l-2.7 3.5M7 1l-4.3-.2", PAINT.milk, 1),
  );

export const mussel = (): Shape =>
  fill("M-9 2c3-9 17-10 17-1s-12 6-17 1z", PAINT.iron) + oval(1.5, 0.5, 4.4, 3, PAINT.curry);

export const bacon = (): Shape =>
  line("M-6 1.5q3-4.5 6-1.5t6-1.5", "#b8433a", 6) + line("M-7 2q3.5-5 7-2t7-2", "#f6b9a6", 1.5);

export const salami = (): Shape =>
  disc(0, 0, 7, "#a92c28") + disc(0, 0, 5.8, "#c73f33") + around(3, disc(1, -2.8, 1, "#f3a68f"));

export const flake = (colour: Colour): Shape =>
  box(-7, -4.5, 14, 9, 3, colour) +
  line("M-4-3q2 3 0 6M0-3q2 3 0 6M4-3q2 3 0 6", lighter(colour, 0.55), 1);

export const penne = (colour: Colour): Shape =>
  layers(
    soft("M-9 3l4-6h14l-4 6z", darker(colour, 0.16), 3),
    soft("M-8.6 2.4l3.7-5.3h13.5l-3.7 5.3z", colour, 1.6),
    line("M-4-1h10M-6 1.3h10", darker(colour, 0.12), 0.7),
  );
