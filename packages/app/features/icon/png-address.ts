import { remember } from "@recipe-writer/core/remember";

/** Base64 that opens with the PNG signature. */
const PNG = /^iVBORw0KGg[A-Za-z0-9+/]+={0,2}$/;

/** A few screenfuls of tiles. */
const RECENT_ICONS = 32;

const addressOf = remember(RECENT_ICONS, (base64) =>
  PNG.test(base64) ? `data:image/png;base64,${base64}` : "",
);

/** A received file may hold anything in `iconPng`, so only a PNG gets an address. */
export const pngAddress = (iconPng: string | undefined): string | undefined =>
  addressOf(iconPng ?? "") || undefined;
