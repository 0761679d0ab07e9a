import type { LineRef } from "@recipe-writer/core/recipe";
import { classes, Icon } from "@recipe-writer/ui";
import { Pencil } from "@recipe-writer/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

/** While `editing`, a plain tap opens a line. A long press always does. */
export type Editor = { editing: boolean; onEdit: (line: LineRef) => void };

type EditableLineProps = { line: LineRef; editor: Editor; className?: string; children: ReactNode };

export const EditableLine = ({
  line,
  editor,
  className,
  children,
}: EditableLineProps): ReactElement => {
  const edit = (): void => editor.onEdit(line);
  return (
    <Pressable
      role={editor.editing ? "button" : undefined}
      tabIndex={editor.editing ? 0 : -1}
      onPress={editor.editing ? edit : undefined}
      onLongPress={edit}
      className={classes(
        "flex-row items-start gap-3 active:opacity-70",
        editor.editing ? "min-h-11" : "web:cursor-default",
        className,
      )}
    >
      {children}
      {editor.editing && (
        <View className="pt-1">
          <Icon as={Pencil} tone="accent" size={16} />
        </View>
      )}
    </Pressable>
  );
};
