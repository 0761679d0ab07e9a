import type { Config } from "tailwindcss";
import { themePreset } from "../../packages/ui/src/theme/tailwind-preset";

export default {
  content: [
    "./app/**/*.tsx",
    "../../packages/app/{ai,device,features,provider}/**/*.{ts,tsx}",
    "../../packages/ui/src/**/*.{ts,tsx}",
  ],
  presets: [require("nativewind/preset"), themePreset],
  // Otherwise every element in a browser carries fifty variables, which slows each change of style.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? "web") === "web" },
} satisfies Config;
