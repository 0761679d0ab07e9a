import type { LineRef } from "@recipe-writer/core/recipe";
import { classes, Icon } from "@recipe-writer/ui";
import { Pencil } from "@recipe-writer/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { LineForm } from "./line-form";

type EditableLineProps = {
  line: LineRef;
  /** While true, a plain tap opens the line. A long press always does. */
  editing: boolean;
  isHeading?: boolean;
  /** What a plain tap does otherwise. */
  onPress?: () => void;
  className?: string;
  children: ReactNode;
};

export const EditableLine = ({
  line,
  editing,
  isHeading,
  onPress,
  className,
  children,
}: EditableLineProps): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <LineForm line={line} isHeading={isHeading} onClose={() => setOpen(false)} />;

  const open = (): void => setOpen(true);
  const tap = editing ? open : onPress;
  return (
    <Pressable
      role={tap ? "button" : undefined}
      tabIndex={tap ? 0 : -1}
      onPress={tap}
      onLongPress={open}
      className={classes(
        "flex-row items-start gap-3 active:opacity-70",
        tap ? "min-h-11" : "web:cursor-default",
        className,
      )}
    >
      {children}
      {editing && (
        <View className="pt-1">
          <Icon as={Pencil} tone="accent" size={16} />
        </View>
      )}
    </Pressable>
  );
};
