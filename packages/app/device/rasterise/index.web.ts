import type { RasteriseHostComponent, SvgToPng } from "./contract";

export const svgToPng = (async (svg) => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  return canvas.toDataURL("image/png").replace("data:image/png;base64,", "");
}) satisfies SvgToPng;

export const RasteriseHost = (() => null) satisfies RasteriseHostComponent;
