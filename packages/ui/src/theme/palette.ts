const light = {
  background: "#ffffff",
  foreground: "#14191c",
  card: "#ffffff",
  muted: "#f2f5f6",
  "muted-foreground": "#55616a",
  border: "#dfe5e8",
  input: "#7f8c95",
  primary: "#1a7b93",
  "primary-foreground": "#ffffff",
  accent: "#e3f2f9",
  "accent-foreground": "#115a6d",
  success: "#e2f4e7",
  "success-foreground": "#17623a",
  warning: "#fdf1d8",
  "warning-foreground": "#7a4a00",
  danger: "#fdeae7",
  "danger-foreground": "#a8281a",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: "#282b30",
  foreground: "#f6f8f9",
  card: "#1e2124",
  muted: "#353a40",
  "muted-foreground": "#b0b9c0",
  border: "#41474e",
  input: "#86919a",
  primary: "#1a7b93",
  "primary-foreground": "#ffffff",
  accent: "#1f3e49",
  "accent-foreground": "#93d5ee",
  success: "#1c3b2a",
  "success-foreground": "#8fdfae",
  warning: "#42341a",
  "warning-foreground": "#f5cd82",
  danger: "#482622",
  "danger-foreground": "#ffb1a6",
};

export const PALETTES: Record<"light" | "dark", Palette> = { light, dark };
