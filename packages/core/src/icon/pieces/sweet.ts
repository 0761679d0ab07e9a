import { around } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import { at, box, type Colour, disc, fill, layers, line, oval, type Shape, soft } from "../svg";

export const strawberry = (): Shape =>
  layers(
    fill("M0-6c6-1.5 9 2 6.5 7q-3 6.5-6.5 7.5-3.5-1-6.5-7.5c-2.5-5 .5-8.5 6.5-7z", "#e23b48"),
    line("M-3.5-1v.5M0 0v.5M3.5-1v.5M-1.8 3.5v.5M1.8 3.5v.5", PAINT.cream, 1.1),
    line("M-4-5l4-1 4 1M0-3.8v-4.5", PAINT.leaf, 2.1),
  );

export const blueberries = (): Shape =>
  around(2, disc(3.9, 1.2, 4.2, PAINT.berry) + disc(4.4, 0.4, 1.3, darker(PAINT.berry, 0.4)));

export const bramble = (colour: Colour): Shape =>
  layers(
    around(6, disc(0, -3.9, 2.7, darker(colour, 0.1))),
    around(3, disc(0, -2, 1.9, lighter(colour, 0.18))),
  );

export const cherries = (): Shape =>
  layers(
    line("M-4 1q2-6 6-9 0 5 2.5 10", PAINT.herb, 1.2),
    disc(-4, 3, 4.3, PAINT.cherry),
    disc(4.5, 4, 4.3, darker(PAINT.cherry)),
    disc(-5.3, 1.7, 1, PAINT.pink),
  );

export const banana = (): Shape =>
  layers(
    soft("M6-7c3.5 10-5 16-14.5 11 8-.5 12-4 13-11z", PAINT.yolk, 2),
    line("M5.5-2q-2 7-10 7", PAINT.butter, 1.6),
    line("M5.2-7.5v-1", PAINT.beef, 2.2),
  );

export const pear = (): Shape =>
  layers(
    line("M0-6l1-3", PAINT.beef, 1.3),
    fill("M0-7c4 0 3 4 5.5 7 5 11-16 11-11 0 2.5-3 1.5-7 5.5-7z", "#bfcb55"),
    line("M-3.8 3.5q-.3-2 1-3.3", PAINT.milk, 1.2),
  );

export const nut = (colour: Colour): Shape =>
  around(
    2,
    at(
      { x: 0, y: 3.4 },
      fill("M-6 0c2-4.5 8-3.5 11 0-3 3.5-9 4.5-11 0z", colour),
      line("M-3 0h4.5", darker(colour, 0.24), 0.9),
    ),
  );

export const chocolate = (): Shape =>
  box(-6.5, -6.5, 13, 13, 1.6, darker(PAINT.cocoa, 0.2)) +
  around(4, box(0.8, 0.8, 4.4, 4.4, 0.8, "#7a4a30"));

export const coffeeBean = (): Shape =>
  oval(0, 0, 6.5, 4.8, PAINT.cocoa) + line("M-5 0q2.5-2 5 0t5 0", PAINT.crust, 1);

export const cinnamon = (): Shape =>
  line("M-8 2l14-7", PAINT.roast, 3.6) + line("M-6 5.5l14-6", darker(PAINT.roast, 0.2), 3.6);

export const coconut = (): Shape =>
  fill("M-8-2a8 9 0 0 0 16 0z", PAINT.beef) +
  oval(0, -2, 8, 3.6, PAINT.china) +
  oval(0, -2, 5.4, 2, PAINT.cream);
