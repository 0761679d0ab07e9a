// Draws the app's icons and splash from mark.svg: node apps/expo/assets/render.mjs
import { readFileSync, writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const TEAL = "hsl(192, 70%, 34%)";
const mark = readFileSync(new URL("mark.svg", import.meta.url)).toString("base64");

/** `corner` and `share` are percentages of the side. With no `corner` there is no ground. */
const PICTURES = {
  "icon.png": { pixels: 1024, corner: 0, share: 92 },
  // Android crops this to its middle 61%, over a ground of its own.
  "adaptive-icon.png": { pixels: 1024, share: 60 },
  "splash.png": { pixels: 512, corner: 50, share: 84 },
  // Android keeps only this one's outline.
  "notification-icon.png": { pixels: 96, share: 124 },
  "favicon.png": { pixels: 64, corner: 22, share: 108 },
};

for (const [name, { pixels, corner, share }] of Object.entries(PICTURES)) {
  const inset = (100 - share) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${corner === undefined ? "" : `<rect width="100" height="100" rx="${corner}" fill="${TEAL}"/>`}
    <image x="${inset}" y="${inset}" width="${share}" height="${share}" href="data:image/svg+xml;base64,${mark}"/>
  </svg>`;
  writeFileSync(new URL(name, import.meta.url), new Resvg(svg).render().asPng());
}
