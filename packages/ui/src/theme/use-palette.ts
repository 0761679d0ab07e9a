import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "./palette";

/** The current colours, for the few things that take no class name. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
