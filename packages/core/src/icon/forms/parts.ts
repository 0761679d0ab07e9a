import { around, type Patch, strew } from "../arrange";
import { darker, lighter, PAINT } from "../colours";
import type { Dish } from "../dish";
import { at, type Colour, disc, fill, layers, line, type Shape, soft } from "../svg";

export const grains = (dish: Dish, colour: Colour, patch: Patch): Shape =>
  strew(
    dish,
    [darker(colour, 0.12), lighter(colour, 0.6)].map((tone) => line("M-1.4 0h2.8", tone, 1.7)),
    patch,
  );

/** An uneven round of sauce, some 36 units from its centre. */
export const puddle = (colour: Colour, size = 1): Shape =>
  at(
    { x: 0, y: 0, size },
    disc(0, 0, 31, colour),
    around(4, disc(3, -19, 17, colour) + disc(16, -15, 13, colour)),
  );

export const drumstick = (colour: Colour): Shape =>
  layers(
    line("M6 0h14", PAINT.cream, 5),
    line("M22-2.6h0M22 2.6h0", PAINT.cream, 6),
    fill("M12-3.5c-8-4-12-10-21-10-17 0-17 27 0 27 9 0 13-6 21-10z", darker(colour, 0.16)),
    fill("M12-3.5c-8-4-12-10-21-10-16 0-16 22 0 22 9 0 13-4 21-8z", colour),
    line("M-16-3q2-6 8-6", lighter(colour, 0.4), 2.2),
  );

/** A square cut from a tray, seen corner on. Its sides show `strata`, from the top down. */
export const block = (top: Colour, strata: Colour[], depth: number): Shape =>
  layers(
    strata.map((colour, index) => {
      const thickness = depth / strata.length;
      return at(
        { x: 0, y: index * thickness },
        soft(`M4 13l30-15v${thickness}l-30 15z`, darker(colour, 0.16), 2),
        soft(`M-34 0l38 13v${thickness}l-38-13z`, colour, 2),
      );
    }),
    soft("M-34 0l30-14 38 12-30 15z", top, 3.5),
  );
