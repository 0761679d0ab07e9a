import type { ComponentType, ReactElement, ReactNode, Ref } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { classes } from "../theme/classes";
import { usePalette } from "../theme/use-palette";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

export type FieldProps = TextInputProps & {
  label: string;
  /** Leaves the label to screen readers, where the placeholder and the icon say enough. */
  hideLabel?: boolean;
  error?: string;
  icon?: Glyph;
  /** A button beside the input, such as Send. */
  trailing?: ReactNode;
  /** Takes the place of TextInput, as inside a bottom sheet. */
  input?: ComponentType<TextInputProps>;
  ref?: Ref<TextInput>;
};

export const Field = ({
  label,
  hideLabel = false,
  error,
  icon,
  trailing,
  input: Input = TextInput,
  className,
  ...props
}: FieldProps): ReactElement => (
  <View className={classes("gap-1.5", className)}>
    {!hideLabel && (
      <Text variant="small" className="font-semibold" aria-hidden>
        {label}
      </Text>
    )}
    <View className="flex-row items-center gap-2">
      <View className="flex-1 justify-center">
        <Input
          aria-label={label}
          placeholderTextColor={usePalette()["muted-foreground"]}
          textAlignVertical={props.multiline ? "top" : "center"}
          className={classes(
            "min-h-12 rounded-lg border border-input bg-card px-3 py-3 web:py-3.5 text-[16px] text-foreground",
            icon && "pl-10",
            error && "border-danger-foreground",
          )}
          {...props}
        />
        {icon && (
          <View className="pointer-events-none absolute left-3">
            <Icon as={icon} tone="muted" size={18} />
          </View>
        )}
      </View>
      {trailing}
    </View>
    {error ? (
      <Text role="alert" variant="small" tone="danger">
        {error}
      </Text>
    ) : null}
  </View>
);
