import { around } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";

// Pieces are drawn about the origin, some 16 units across. These ones come in any colour.

export const cube = (colour: Colour): Shape =>
  box(-5.5, -5.5, 11, 11.5, 2.4, darker(colour)) + box(-5.5, -5.5, 11, 8.6, 2.4, colour);

export const chunk = (colour: Colour): Shape =>
  layers(
    soft("M-6-2l4-3.5 7 1 1.5 6-4 4-7-1z", darker(colour, 0.2), 4),
    soft("M-5.5-2.5l3.5-3 7 1 1 4-4 3-6.5-1z", colour, 3.4),
    line("M-3-2.5l2 2.5M1-3l2 2.5", darker(colour, 0.26), 1.2),
  );

export const ball = (colour: Colour): Shape =>
  layers(
    disc(0, 0, 7.5, darker(colour, 0.2)),
    disc(-0.7, -0.9, 6.3, colour),
    line("M-4-2.5q1-2 3-2.4", lighter(colour, 0.35), 1.4),
  );

export const beads = (colour: Colour): Shape =>
  around(3, disc(0, -4.2, 3.2, darker(colour)) + disc(-0.3, -4.5, 2.6, colour));

export const beans = (colour: Colour): Shape =>
  around(2, line("M-4-2.5q3-3 6-1", colour, 5) + line("M-3-4q2-1.5 4-1", lighter(colour), 1));

export const seeds = (colour: Colour): Shape =>
  around(3, line("M-1-4.5l2 .8", colour, 1.7), 20) + line("M5 6l1.5-1.4", colour, 1.7);

export const leaf = (colour: Colour): Shape =>
  fill("M-9 0c3-8 12-7 18 0-6 7-15 8-18 0z", colour) + line("M-10 0h14", lighter(colour, 0.35), 1);

export const strip = (colour: Colour): Shape =>
  line("M-7 3q6-9 14-2", colour, 4.2) + line("M-4-.5q4-3.5 8-1.5", lighter(colour, 0.3), 1.1);

export const round = (skin: Colour, flesh: Colour): Shape =>
  disc(0, 0, 7.5, skin) +
  disc(0, 0, 6, flesh) +
  around(5, oval(0, -2.6, 0.7, 1.2, darker(flesh, 0.2)));

export const citrus = (colour: Colour): Shape =>
  layers(
    disc(0, 0, 8.5, darker(colour, 0.06)),
    disc(0, 0, 7.1, PAINT.china),
    around(6, soft("M0-1.8l-2-3.5q2-.8 4 0z", colour, 1.1)),
  );

export const wedge = (skin: Colour, flesh: Colour): Shape =>
  soft("M-8-2a8 7.5 0 0 0 16 0z", skin, 1.6) + soft("M-7-2.4a7 5.6 0 0 0 14 0z", flesh, 1);

/** A whole round fruit or root, with its stalk and a leaf. */
export const fruit = (colour: Colour): Shape =>
  layers(
    line("M0-4q0-3-1.5-5", PAINT.beef, 1.3),
    fill("M0-4.5c5-3.5 9 0 8 5s-4 9-8 7.5c-4 1.5-7-2.5-8-7.5s3-8.5 8-5z", colour),
    line("M-5.3 .5q-.3-2.5 1.7-3", lighter(colour, 0.45), 1.4),
    at({ x: 4, y: -7.5, turn: -25, size: 0.42 }, leaf(PAINT.leaf)),
  );
