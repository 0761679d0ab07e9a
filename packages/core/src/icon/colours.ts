import type { Colour } from "./svg";

/** Every icon is painted from this one box, which is what makes them a set. */
export const PAINT = {
  china: "#fffdf8",
  milk: "#fff6e3",
  cream: "#f7e3b5",
  dough: "#f3cd8a",
  toast: "#e3a454",
  crust: "#c97c35",
  roast: "#a9552b",
  beef: "#7d3f26",
  cocoa: "#55301f",
  iron: "#3a3f4b",
  steel: "#aeb9c4",
  butter: "#fbdc74",
  yolk: "#f8b92e",
  curry: "#eb9a2c",
  orange: "#f2812c",
  salmon: "#f68a64",
  tomato: "#e04a32",
  cherry: "#bf2a3e",
  pink: "#f5a0ac",
  beet: "#9a2f5c",
  plum: "#63407f",
  berry: "#46549e",
  sprout: "#cfe292",
  lime: "#9cc64f",
  leaf: "#55a047",
  herb: "#2f7a42",
} as const;

type Setting = { ground: Colour; shadow: Colour; ware: Colour };

/** Grounds are deep enough to stand out on a white page, and each has crockery to suit it. */
export const SETTINGS: [Setting, ...Setting[]] = [
  { ground: "#fcdfc0", shadow: "#f3c79f", ware: "#1f8ba3" },
  { ground: "#cfeadb", shadow: "#b0d6c1", ware: "#dc6b4f" },
  { ground: "#cfe4f6", shadow: "#b0cdeb", ware: "#3b62a8" },
  { ground: "#fad6d2", shadow: "#efbbb7", ware: "#368a78" },
  { ground: "#faeab0", shadow: "#eed58a", ware: "#4d84c6" },
  { ground: "#e1daf4", shadow: "#c9bfe8", ware: "#735bab" },
  { ground: "#c8eaec", shadow: "#a6d6db", ware: "#1b7689" },
  { ground: "#e0eabf", shadow: "#c8d69d", ware: "#c9566a" },
];

const channels = (colour: Colour): number[] =>
  [1, 3, 5].map((start) => Number.parseInt(colour.slice(start, start + 2), 16));

const recolour = (colour: Colour, change: (value: number, channel: number) => number): Colour =>
  `#${channels(colour)
    .map((value, channel) => Math.round(change(value, channel)).toString(16).padStart(2, "0"))
    .join("")}`;

/** Red fades least, so that food in shadow stays warm instead of turning grey. */
export const darker = (colour: Colour, amount = 0.14): Colour =>
  recolour(colour, (value, channel) => value * (1 - amount * (0.7 + channel * 0.3)));

export const lighter = (colour: Colour, amount = 0.25): Colour =>
  recolour(colour, (value, channel) => value + (255 - channel * 12 - value) * amount);
