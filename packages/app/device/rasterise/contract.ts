import type { ReactNode } from "react";

/** Gives base64, at the size in the SVG's own `width` and `height`. */
export type SvgToPng = (svg: string) => Promise<string>;

/** A phone can draw only what is mounted, so this sits once at the root. It shows nothing. */
export type RasteriseHostComponent = () => ReactNode;
