import { zodResolver } from "@hookform/resolvers/zod";
import { changeRequestSchema } from "@recipe-writer/core/protocol";
import type { Recipe } from "@recipe-writer/core/schemas";
import { Button, Notice, Sheet, showToast, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { BodyDiff } from "../diff/body-diff";
import { RequestForm } from "./request-form";
import { useChange } from "./use-change";

const resolver = zodResolver(changeRequestSchema.pick({ request: true }));

type ChangeSheetProps = { recipe: Recipe; open: boolean; onClose: () => void };

export const ChangeSheet = ({ recipe, open, onClose }: ChangeSheetProps): ReactElement => {
  // Kept here, not in the sheet's content, so that closing it loses no typed words.
  const form = useForm({ defaultValues: { request: "" }, resolver });
  const change = useChange(recipe, {
    onProposed: () => {
      if (!open) showToast("Your change is ready. Tap Change to review it");
    },
    onAccepted: () => {
      form.reset();
      onClose();
      showToast("Recipe changed");
    },
  });
  const { proposal, isSaving, saveError } = change;

  const verdict = proposal && (
    <>
      {saveError && <Notice tone="danger" title={saveError.message} className="w-full" />}
      <Button
        label="Discard"
        variant="outline"
        className="grow"
        disabled={isSaving}
        onPress={change.discard}
      />
      <Button
        label="Accept"
        icon={Check}
        className="grow"
        busy={isSaving}
        onPress={() => change.accept(proposal)}
      />
    </>
  );

  return (
    <Sheet title="Change recipe" open={open} onClose={onClose} footer={verdict}>
      {proposal ? (
        <>
          <Text role="status" tone="muted">
            “{proposal.request}”
          </Text>
          <BodyDiff before={proposal.base} after={proposal.body} />
        </>
      ) : (
        <RequestForm form={form} change={change} />
      )}
    </Sheet>
  );
};
