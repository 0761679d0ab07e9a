import { zodResolver } from "@hookform/resolvers/zod";
import {
  editItem,
  formOf,
  type ItemEdit,
  type ItemForm,
  itemFormSchema,
  type KitchenItem,
  lotsText,
} from "@recipe-writer/core/inventory";
import {
  Button,
  ConfirmDialog,
  Dialog,
  type FieldProps,
  Notice,
  Segments,
  SwitchRow,
  Text,
} from "@recipe-writer/ui";
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { FormField } from "../form-field";
import { storeChange } from "./kitchen-atom";

const KINDS = [
  { value: "ingredient", label: "Ingredient" },
  { value: "tool", label: "Tool" },
] as const;

type ItemDialogProps = { item: KitchenItem; onClose: () => void };

type Edits = { areUnsaved: () => boolean };
type ItemFieldsProps = ItemDialogProps & { ref: Ref<Edits> };

const ItemFields = ({ item, onClose, ref }: ItemFieldsProps): ReactElement => {
  const { control, handleSubmit, setError, getValues, formState } = useForm<
    ItemForm,
    unknown,
    ItemEdit
  >({
    resolver: zodResolver(itemFormSchema),
    defaultValues: formOf(item),
  });
  // The form's own `isDirty` arrives a moment after the key press, too late for a quick close.
  useImperativeHandle(ref, () => ({
    areUnsaved: () => JSON.stringify(getValues()) !== JSON.stringify(formOf(item)),
  }));

  const save = handleSubmit((edit) => {
    try {
      storeChange((kitchen, { now }) => ({ kitchen: editItem(kitchen, item.id, edit, now) }));
      onClose();
    } catch (error) {
      setError("root", { message: (error as Error).message });
    }
  });

  const textField = (
    name: "name" | "quantity" | "unit" | "note",
    props: FieldProps,
  ): ReactElement => (
    <FormField
      control={control}
      name={name}
      autoCapitalize="none"
      onSubmitEditing={() => save()}
      {...props}
    />
  );

  return (
    <>
      {textField("name", { label: "Name" })}
      <View className="flex-row gap-3">
        {textField("quantity", { label: "Quantity", inputMode: "decimal", className: "flex-1" })}
        {textField("unit", {
          label: "Unit",
          placeholder: "g, ml, tins",
          autoCorrect: false,
          className: "flex-1",
        })}
      </View>
      {item.besides && (
        <Text variant="small" tone="muted">
          There is also {lotsText(item.besides)}. A new quantity replaces both.
        </Text>
      )}
      {textField("note", { label: "Note", placeholder: "use by 9 Feb" })}
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments label="Kind" options={KINDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="needed"
        render={({ field }) => (
          <SwitchRow
            label="Run out"
            hint="Recipes list it until you buy it"
            checked={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {formState.errors.root?.message ? (
        <Notice tone="danger" title={formState.errors.root.message} />
      ) : null}
      <Button label="Save" onPress={() => save()} />
    </>
  );
};

export const ItemDialog = ({ item, onClose }: ItemDialogProps): ReactElement => {
  const edits = useRef<Edits>(null);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => (edits.current?.areUnsaved() ? setIsAsking(true) : onClose());
  return (
    <>
      <Dialog title="Edit item" open onClose={close}>
        <ItemFields item={item} onClose={onClose} ref={edits} />
      </Dialog>
      <ConfirmDialog
        title="Close without saving?"
        detail="What you changed will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        open={isAsking}
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};
