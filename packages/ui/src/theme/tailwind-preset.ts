import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { PALETTES, type Palette } from "./palette";

const asVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

export const themePreset: Partial<Config> = {
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": asVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": asVariables(PALETTES.dark) },
      }),
    ),
  ],
};
