import type { RasteriseHostComponent, SvgToPng } from "./contract";

export declare const svgToPng: SvgToPng;
export declare const RasteriseHost: RasteriseHostComponent;
