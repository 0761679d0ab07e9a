import { Button, Field, IconButton, Text } from "@recipe-writer/ui";
import { Trash2 } from "@recipe-writer/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { LeaveGuard } from "./leave-guard";

type TextFormProps = {
  label: string;
  hint?: string;
  placeholder?: string;
  initial: string;
  maxChars: number;
  /** The height of the field. With one row, Enter saves. */
  rows: number;
  required?: boolean;
  onSave: (text: string) => Promise<unknown>;
  deletion?: { label: string; onPress: () => Promise<unknown> };
  onClose: () => void;
  /** Icon buttons, beside the one that deletes. */
  children?: ReactNode;
};

const ROW_HEIGHT = 24;

/** One field with Save and Cancel, shown in place of the text that it edits. */
export const TextForm = (props: TextFormProps): ReactElement => {
  const { label, hint, maxChars, rows, deletion, onClose, children } = props;
  const form = useForm({ defaultValues: { text: props.initial } });
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: "text",
    rules: {
      maxLength: { value: maxChars, message: `Keep it under ${maxChars} characters` },
      validate: (text) => !props.required || text.trim() !== "" || "This can't be empty",
    },
  });

  // A failed save leaves the form open, with the text still in it.
  const attempt = (work: Promise<unknown>): Promise<void> =>
    work.then(onClose, ({ message }: Error) => form.setError("text", { message }));
  const save = form.handleSubmit(({ text }) => attempt(props.onSave(text)));

  return (
    <View className="w-full gap-2 py-2">
      <Field
        label={label}
        hideLabel
        autoFocus
        placeholder={props.placeholder}
        multiline={rows > 1}
        style={{ minHeight: (rows + 1) * ROW_HEIGHT }}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={rows > 1 ? undefined : () => save()}
      />
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {deletion && (
          <IconButton
            label={deletion.label}
            icon={Trash2}
            variant="danger"
            onPress={() => attempt(deletion.onPress())}
          />
        )}
        {children}
        <View className="grow flex-row flex-wrap gap-2">
          <Button
            label="Cancel"
            size="small"
            variant="outline"
            className="grow"
            onPress={onClose}
          />
          <Button
            label="Save"
            size="small"
            className="grow"
            busy={formState.isSubmitting}
            onPress={() => save()}
          />
        </View>
      </View>
      <LeaveGuard active={fieldState.isDirty} />
    </View>
  );
};
