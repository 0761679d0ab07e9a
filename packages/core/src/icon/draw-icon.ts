import type { IconRequest } from "../protocol";
import { chanceFrom, pick } from "./chance";
import { SETTINGS } from "./colours";
import { readDish } from "./read-dish";
import { picture } from "./svg";

const ICON_PIXELS = 320;

/** A picture of the dish, as SVG. No word of the request is ever part of the markup. */
export const drawIcon = (request: IconRequest): string => {
  const { kind, ...food } = readDish(request);
  const chance = chanceFrom(request.title.toLowerCase());
  const { ground, ...setting } = pick(SETTINGS, chance);
  return picture(ICON_PIXELS, ground, kind.form({ ...food, ...setting, chance }));
};
