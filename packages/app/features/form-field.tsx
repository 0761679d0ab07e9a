import { Field, type FieldProps } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import {
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  useController,
} from "react-hook-form";

type FormFieldProps<Values extends FieldValues, Parsed> = FieldProps &
  Pick<UseControllerProps<Values, FieldPath<Values>, Parsed>, "control" | "name">;

/** A text field that holds one value of a form, with its error beside it. */
export const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...props}
    />
  );
};
