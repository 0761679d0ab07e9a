import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { classes } from "../theme/classes";
import { TONES, type Tone } from "../theme/tones";

// Without a minimum of 0, a browser lets one long word push a row off the screen.
const typeScale = cva("min-w-0", {
  variants: {
    variant: {
      title: "font-bold text-2xl tracking-tight",
      heading: "font-semibold text-lg",
      body: "text-base",
      label: "font-semibold text-base",
      small: "text-sm",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = NativeTextProps & VariantProps<typeof typeScale> & { tone?: Tone };

export const Text = ({
  variant,
  tone = "default",
  className,
  ...props
}: TextProps): ReactElement => (
  <NativeText
    {...(variant === "title" || variant === "heading" ? { role: "heading", "aria-level": 2 } : {})}
    className={classes(typeScale({ variant }), TONES[tone].text, className)}
    {...props}
  />
);
