import type { ColorName } from "./palette";

/** What a text or an icon means, and the colour that says so. */
export const TONES = {
  default: { color: "foreground", text: "text-foreground" },
  muted: { color: "muted-foreground", text: "text-muted-foreground" },
  accent: { color: "accent-foreground", text: "text-accent-foreground" },
  success: { color: "success-foreground", text: "text-success-foreground" },
  warning: { color: "warning-foreground", text: "text-warning-foreground" },
  danger: { color: "danger-foreground", text: "text-danger-foreground" },
  onPrimary: { color: "primary-foreground", text: "text-primary-foreground" },
} satisfies Record<string, { color: ColorName; text: string }>;

export type Tone = keyof typeof TONES;

/** The tinted ground that goes under each tone. */
export const GROUNDS = {
  muted: "bg-muted",
  accent: "bg-accent",
  success: "bg-success",
  warning: "bg-warning",
  danger: "bg-danger",
} satisfies Partial<Record<Tone, string>>;

export type GroundTone = keyof typeof GROUNDS;
