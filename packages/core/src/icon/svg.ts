/** SVG markup, in the plain subset that browsers, resvg and react-native-svg all draw alike. */
export type Shape = string;

/** A `#rrggbb` colour. */
export type Colour = string;

export type Spot = { x: number; y: number; turn?: number; size?: number };

const short = (value: number): number => Math.round(value * 100) / 100;

export const disc = (x: number, y: number, radius: number, fill: Colour): Shape =>
  `<circle cx="${short(x)}" cy="${short(y)}" r="${short(radius)}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: Colour): Shape =>
  `<ellipse cx="${short(x)}" cy="${short(y)}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  corner: number,
  fill: Colour,
): Shape =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const fill = (outline: string, colour: Colour): Shape =>
  `<path d="${outline}" fill="${colour}"/>`;

const pen = (colour: Colour, width: number): string =>
  `stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;

export const line = (course: string, colour: Colour, width: number): Shape =>
  `<path d="${course}" fill="none" ${pen(colour, width)}/>`;

/** A filled outline, grown by half of `width`, which rounds its corners. */
export const soft = (outline: string, colour: Colour, width = 3): Shape =>
  `<path d="${outline}" fill="${colour}" ${pen(colour, width)}/>`;

export const layers = (...shapes: (Shape | Shape[])[]): Shape => shapes.flat().join("");

export const at = ({ x, y, turn = 0, size = 1 }: Spot, ...shapes: (Shape | Shape[])[]): Shape =>
  `<g transform="translate(${short(x)} ${short(y)}) rotate(${short(turn)}) scale(${short(size)})">${layers(...shapes)}</g>`;

export const faint = (opacity: number, ...shapes: (Shape | Shape[])[]): Shape =>
  `<g opacity="${opacity}">${layers(...shapes)}</g>`;

/** A square picture, 120 units across, with the origin at its centre. */
export const picture = (pixels: number, ground: Colour, ...shapes: Shape[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 120 120">${box(0, 0, 120, 120, 0, ground)}${at({ x: 60, y: 60 }, ...shapes)}</svg>`;
