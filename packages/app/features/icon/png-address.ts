/** Base64 that opens with the PNG signature. */
const PNG = /^iVBORw0KGg[A-Za-z0-9+/]+={0,2}$/;

/** A received file may hold anything in `iconPng`, so only a PNG gets an address. */
export const pngAddress = (iconPng: string | undefined): string | undefined =>
  iconPng && PNG.test(iconPng) ? `data:image/png;base64,${iconPng}` : undefined;
