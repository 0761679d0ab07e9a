import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { classes } from "../theme/classes";
import type { Tone } from "../theme/tones";
import { type Glyph, Icon } from "./icon";
import { Spinner } from "./spinner";
import { allowSecondTap } from "./tap-guard";
import { Text } from "./text";

const INKS = {
  primary: "onPrimary",
  soft: "accent",
  outline: "default",
  ghost: "accent",
  danger: "danger",
} satisfies Record<string, Tone>;

const surface = cva("flex-row items-center justify-center gap-2 rounded-lg active:opacity-70", {
  variants: {
    variant: {
      primary: "bg-primary",
      soft: "bg-accent",
      outline: "border border-border bg-card web:hover:bg-muted",
      ghost: "web:hover:bg-muted",
      danger: "bg-danger",
    },
    size: { regular: "min-h-12 px-4 py-2", small: "min-h-11 px-3 py-1", icon: "h-11 w-11" },
  },
});

type SharedProps = Omit<PressableProps, "children"> & {
  label: string;
  variant?: keyof typeof INKS;
  /** A quick second tap counts too. Only for a button that stays put and keeps its meaning. */
  repeats?: boolean;
};

const repeating =
  (onPress: PressableProps["onPress"]): PressableProps["onPress"] =>
  (event) => {
    allowSecondTap();
    onPress?.(event);
  };

type ButtonProps = SharedProps & { icon?: Glyph; size?: "regular" | "small"; busy?: boolean };

export const Button = ({
  label,
  icon,
  variant = "primary",
  size = "regular",
  busy = false,
  disabled,
  className,
  repeats,
  onPress,
  ...props
}: ButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-busy={busy}
    disabled={busy || disabled}
    className={classes(surface({ variant, size }), disabled && "opacity-50", className)}
    onPress={repeats ? repeating(onPress) : onPress}
    {...props}
  >
    {busy && (
      <View aria-hidden>
        <Spinner label={label} tone={INKS[variant]} />
      </View>
    )}
    {icon && !busy && <Icon as={icon} tone={INKS[variant]} size={18} />}
    <Text
      variant="label"
      tone={INKS[variant]}
      className={classes("shrink text-center", size === "small" && "text-sm")}
    >
      {label}
    </Text>
  </Pressable>
);

type IconButtonProps = SharedProps & { icon: Glyph; tone?: Tone };

export const IconButton = ({
  label,
  icon,
  variant = "ghost",
  tone,
  disabled,
  className,
  repeats,
  onPress,
  ...props
}: IconButtonProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={classes(surface({ variant, size: "icon" }), disabled && "opacity-50", className)}
    onPress={repeats ? repeating(onPress) : onPress}
    {...props}
  >
    <Icon as={icon} tone={tone ?? (variant === "ghost" ? "default" : INKS[variant])} size={22} />
  </Pressable>
);
