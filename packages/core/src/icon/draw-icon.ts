import type { IconRequest } from "../protocol";
import { disc, fill, oval, picture } from "./svg";

const ICON_PIXELS = 320;

/** A picture of the dish, as SVG. No word of the request is ever part of the markup. */
export const drawIcon = ({ garnishes }: IconRequest): string =>
  picture(
    ICON_PIXELS,
    "#fbe9c9",
    fill("M-46-8a46 44 0 0 0 92 0z", "#2a8ba3"),
    oval(0, -8, 46, 22, "#fffdf8"),
    oval(0, -7, 41, 18, "#e2553a"),
    ...garnishes.slice(0, 5).map((_, index) => disc(index * 12 - 24, -7, 4, "#4f9d4a")),
  );
