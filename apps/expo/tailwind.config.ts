import type { Config } from "tailwindcss";
import { themePreset } from "../../packages/ui/src/theme/tailwind-preset";

export default {
  content: [
    "./app/**/*.tsx",
    "../../packages/app/{ai,device,features,provider}/**/*.{ts,tsx}",
    "../../packages/ui/src/**/*.{ts,tsx}",
  ],
  presets: [require("nativewind/preset"), themePreset],
  // Used or not, each of these puts variables on every element in a browser, which slows each
  // change of style. Take one out before using its classes.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    contain: false,
    filter: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
} satisfies Config;
