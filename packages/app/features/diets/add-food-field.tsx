import { zodResolver } from "@hookform/resolvers/zod";
import { rulesListedIn } from "@recipe-writer/core/diets";
import { LIMITS } from "@recipe-writer/core/schemas";
import { IconButton } from "@recipe-writer/ui";
import { Plus } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { changeRules } from "../../atoms/settings";
import { FormField } from "../form-field";

const resolver = zodResolver(
  z.object({
    foods: z.string().refine((text) => rulesListedIn(text).length > 0, "Type the name of a food"),
  }),
);

export const AddFoodField = (): ReactElement => {
  const form = useForm({ defaultValues: { foods: "" }, resolver });
  const submit = form.handleSubmit(({ foods }) => {
    try {
      changeRules((names) => [...names, ...rulesListedIn(foods).map(({ name }) => name)]);
      form.reset();
    } catch (error) {
      form.setError("foods", { message: (error as Error).message });
    }
  });
  const add = (): void => void submit();

  return (
    <FormField
      control={form.control}
      name="foods"
      label="Any other food"
      placeholder="Mushrooms, pork"
      autoCapitalize="none"
      enterKeyHint="done"
      submitBehavior="submit"
      maxLength={LIMITS.nameChars}
      onSubmitEditing={add}
      trailing={
        <IconButton
          label="Add food"
          icon={Plus}
          variant="soft"
          className="h-12 w-12"
          onPress={add}
        />
      }
    />
  );
};
