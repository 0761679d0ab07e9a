import { Button, Dialog, Field, Text } from "@recipe-writer/ui";
import { Trash2 } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { type UseFormReturn, useController, useForm } from "react-hook-form";
import { View } from "react-native";

type TextDialogProps = {
  title: string;
  label: string;
  hint?: string;
  placeholder?: string;
  initial: string;
  maxChars: number;
  /** The height of the field. With one line, Enter saves. */
  lines: number;
  required?: boolean;
  onSave: (text: string) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
  onClose: () => void;
};

type Form = UseFormReturn<{ text: string }>;

const TextForm = ({ form, ...props }: TextDialogProps & { form: Form }): ReactElement => {
  const { label, hint, maxChars, lines, onDelete } = props;
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: "text",
    rules: {
      maxLength: { value: maxChars, message: `Keep it under ${maxChars} characters` },
      validate: (text) => !props.required || text.trim() !== "" || "This can't be empty",
    },
  });

  // A failed save leaves the dialog open, with the text still in it.
  const attempt = (work: Promise<unknown>): Promise<void> =>
    work.then(props.onClose, ({ message }: Error) => form.setError("text", { message }));
  const save = form.handleSubmit(({ text }) => attempt(props.onSave(text)));

  return (
    <>
      <Field
        label={label}
        hideLabel
        autoFocus
        placeholder={props.placeholder}
        multiline={lines > 1}
        rows={lines}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={lines > 1 ? undefined : () => save()}
      />
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {onDelete && (
          <Button
            label="Delete"
            icon={Trash2}
            variant="danger"
            onPress={() => attempt(onDelete())}
          />
        )}
        <Button
          label="Save"
          className="grow"
          busy={formState.isSubmitting}
          onPress={() => save()}
        />
      </View>
    </>
  );
};

/** One field and Save. Closing it with unsaved text asks first. */
export const TextDialog = (props: TextDialogProps): ReactElement => {
  const form = useForm({ defaultValues: { text: props.initial } });
  const [asking, setAsking] = useState(false);
  const leave = (): void =>
    form.getValues("text") === props.initial ? props.onClose() : setAsking(true);

  return (
    <Dialog open title={asking ? "Discard what you typed?" : props.title} onClose={leave}>
      {asking ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Keep editing"
            variant="outline"
            className="grow"
            onPress={() => setAsking(false)}
          />
          <Button label="Discard" variant="danger" className="grow" onPress={props.onClose} />
        </View>
      ) : (
        <TextForm form={form} {...props} />
      )}
    </Dialog>
  );
};
