import type { ExpoConfig } from "expo/config";

export default {
  name: "Recipe Writer",
  slug: "recipe-writer",
  scheme: "recipewriter",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
} satisfies ExpoConfig;
