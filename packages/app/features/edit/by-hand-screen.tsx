import { zodResolver } from "@hookform/resolvers/zod";
import { LIMITS, servingsSchema } from "@recipe-writer/core/schemas";
import { Button, showError, Text } from "@recipe-writer/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { addRecipe } from "../../library";
import { FormField } from "../form-field";
import { Page } from "../page";

const startSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, "Give the recipe a title")
    .max(LIMITS.titleChars, `Keep it under ${LIMITS.titleChars} characters`),
  servings: z
    .string()
    .transform(Number)
    .refine(
      (servings) => servingsSchema.safeParse(servings).success,
      `A whole number from ${LIMITS.minServings} to ${LIMITS.maxServings}`,
    ),
});

const FIELDS = [
  { name: "title", label: "Title", placeholder: "Grandma's apple cake", autoFocus: true },
  { name: "servings", label: "Servings", inputMode: "numeric" },
] as const;

export const ByHandScreen = (): ReactElement => {
  const form = useForm({
    resolver: zodResolver(startSchema),
    defaultValues: { title: "", servings: "2" },
  });
  const submit = form.handleSubmit(async (start) => {
    const body = { ...start, summary: "", ingredients: [], tools: [], steps: [] };
    const { id } = await addRecipe(body, { source: "manual" });
    router.dismissTo("/");
    router.push(`/recipe/${id}`);
  });
  const start = (): Promise<void> => submit().catch(showError);

  return (
    <Page
      title="Write by hand"
      footer={<Button label="Start" busy={form.formState.isSubmitting} onPress={start} />}
    >
      {FIELDS.map(({ name, ...input }) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          {...input}
          onSubmitEditing={start}
        />
      ))}
      <Text variant="small" tone="muted">
        Next you add the ingredients, tools and steps.
      </Text>
    </Page>
  );
};
